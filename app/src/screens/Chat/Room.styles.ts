import { themedStyles } from '../../styles/theme';
import { space, TOUCH_TARGET } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  noticeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.accentFill,
  },
  notice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  latest: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
  list: { paddingHorizontal: space.md, paddingTop: space.sm },
  // It keeps its height while empty, so that the messages stay put.
  typing: { flexShrink: 0, minHeight: space.xl, paddingHorizontal: space.lg },
  tray: { flexGrow: 0, maxHeight: 3 * TOUCH_TARGET },
}));
