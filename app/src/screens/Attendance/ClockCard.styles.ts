import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: 104,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  resting: { backgroundColor: colors.mutedFill },
}));
