import { themedStyles } from '../../styles/theme';
import { radius, space, TOUCH_TARGET, typography } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  noticeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accentFill,
  },
  list: { paddingHorizontal: space.md, paddingTop: space.sm },
  // It keeps its height while empty, so that the messages stay put.
  typing: { flexShrink: 0, minHeight: space.xl, paddingHorizontal: space.lg },
  tray: { flexGrow: 0, maxHeight: 3 * TOUCH_TARGET },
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
