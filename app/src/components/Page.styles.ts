import { themedStyles } from '../styles/theme';
import { radius, READABLE_WIDTH, space } from '../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readable: { maxWidth: READABLE_WIDTH },
  content: { flexGrow: 1, padding: space.xl, gap: space.xl },
  banner: {
    paddingVertical: space.xs,
    paddingHorizontal: space.xl,
    backgroundColor: colors.warningFill,
  },
  callBar: {
    paddingVertical: space.xs,
    paddingHorizontal: space.xl,
    backgroundColor: colors.successFill,
  },
  emblem: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.accentFill },
  bone: { borderRadius: radius.control, backgroundColor: colors.border },
}));
