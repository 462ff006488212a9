import { themedStyles } from '../../styles/theme';
import { space, TOUCH_TARGET } from '../../styles/tokens';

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
}));
