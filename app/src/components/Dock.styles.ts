import { themedStyles } from '../styles/theme';
import { radius, space, TOUCH_TARGET, typography } from '../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  dock: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  box: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.mutedFill,
  },
  typed: {
    minHeight: TOUCH_TARGET,
    maxHeight: 6 * typography.body.lineHeight,
    paddingHorizontal: space.lg,
    paddingVertical: (TOUCH_TARGET - typography.body.lineHeight) / 2,
    ...typography.body,
    color: colors.text,
  },
  shadowText: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlignVertical: 'top',
  },
}));
