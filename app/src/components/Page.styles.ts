import { themedStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.xl, gap: space.xl },
  banner: {
    paddingVertical: space.xs,
    paddingHorizontal: space.xl,
    backgroundColor: colors.warningFill,
  },
  emblem: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.accentFill },
  bone: { borderRadius: radius.control, backgroundColor: colors.border },
}));
