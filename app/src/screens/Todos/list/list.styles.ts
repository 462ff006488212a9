import { themedStyles } from '../../../styles/theme';
import { radius, space, TOUCH_TARGET } from '../../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  leaving: { opacity: 0.4 },
  body: {
    flex: 1,
    gap: space.sm,
    minHeight: 48,
    paddingVertical: space.md,
    paddingRight: space.md,
  },
  /** The actions button lies over the title's end, so that the chips get the whole width. */
  titleRow: { paddingRight: TOUCH_TARGET - space.md },
  actions: { position: 'absolute', top: space.xs, right: 0 },
  heading: { minHeight: 36, paddingTop: space.xs },
  headingAction: { marginVertical: -space.sm },
  filters: { paddingTop: space.md, paddingHorizontal: space.xl, backgroundColor: colors.card },
  filterChips: { gap: space.sm },
  bulkAction: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.xs },
}));
