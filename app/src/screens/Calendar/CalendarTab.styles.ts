import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

/** Lets the last entry scroll clear of the create button. */
const END_ROOM = 96;

export const useStyles = themedStyles((colors) => ({
  top: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  bar: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.xs },
  views: { paddingLeft: space.xl, paddingRight: space.xs, paddingBottom: space.xs },
  agenda: { padding: space.xl, paddingBottom: END_ROOM, gap: space.lg },
}));
