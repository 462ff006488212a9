import { brandPalette } from '../styles/palettes';
import { themedStyles } from '../styles/theme';
import { foot, radius, space } from '../styles/tokens';

const CREATE_BUTTON_SIZE = foot.createButton - space.xl;

export const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: colors === brandPalette ? radius.pill : radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
  plain: {},
  grow: { flex: 1 },
  iconOnly: { alignItems: 'center' },
  corner: { position: 'absolute', top: space.xxs, right: 0 },
  floating: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
}));
