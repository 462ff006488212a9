import { themedStyles } from '../../styles/theme';
import { radius, space, TOUCH_TARGET } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  dayTile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  /** A box that takes several lines and starts as one. */
  line: { minHeight: TOUCH_TARGET, maxHeight: 132, paddingTop: space.md },
  chips: { gap: space.xs },
  circleTarget: { width: 48, height: 48, alignItems: 'center' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  square: { borderRadius: space.xs + space.xxs },
  struck: { textDecorationLine: 'line-through' },
}));
