import { themedStyles } from '../styles/theme';
import { space } from '../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  dock: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
