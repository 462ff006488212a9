import { themedStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.sm },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.infoFill },
  divider: { height: 1, marginLeft: space.lg, backgroundColor: colors.border },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  /** Where the text would be too narrow for its words, what follows it moves underneath. */
  rowBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  rowText: { flexBasis: 104, flexGrow: 1, flexShrink: 1 },
  rowAction: { paddingRight: space.sm },
  toggle: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  toggleOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
  callout: { padding: space.md, borderRadius: radius.control },
}));
