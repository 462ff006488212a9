import { themedStyles } from '../../styles/theme';
import { foot, space } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  top: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  bar: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.xs },
  views: { paddingLeft: space.xl, paddingRight: space.xs, paddingBottom: space.xs },
  page: { flexGrow: 1 },
  // The hours fill the screen and scroll by themselves. On a short one the page scrolls too.
  hours: { flexGrow: 1, flexBasis: 240 },
  agenda: { padding: space.xl, paddingBottom: foot.room, gap: space.lg },
}));
