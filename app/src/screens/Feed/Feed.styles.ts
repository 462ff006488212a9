import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

const CLIPPED_HEIGHT = 220;

export const useStyles = themedStyles((colors) => ({
  filterBar: {
    paddingRight: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  filters: { gap: space.sm, paddingLeft: space.xl, paddingVertical: space.xs },
  filter: { maxWidth: 200 },
  byline: { marginRight: -space.sm },
  clipped: { maxHeight: CLIPPED_HEIGHT, overflow: 'hidden' },
  reactions: { marginVertical: -space.sm },
  postInput: { minHeight: 120 },
  cover: {
    width: '100%',
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  thumbnail: { width: 40, height: 40, borderRadius: 20, backgroundColor: colors.accentFill },
}));
