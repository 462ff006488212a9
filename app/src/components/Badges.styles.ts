import { themedStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  bounded: { maxWidth: '100%' },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
  },
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  track: {
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  progress: { height: '100%', backgroundColor: colors.accent },
  emblem: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
}));
