import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

const DISC = 32;
const MARK = 5;

export const useStyles = themedStyles((colors) => ({
  // Seven thumb-sized days must fit in 320 points.
  grid: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  cell: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.xs },
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.card,
  },
  today: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  marks: { height: MARK },
  mark: { width: MARK, height: MARK, borderRadius: radius.pill },
}));
