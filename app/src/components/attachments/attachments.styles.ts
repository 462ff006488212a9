import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.md },
  picture: {
    width: 220,
    maxWidth: '100%',
    height: 160,
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.mutedFill,
    overflow: 'hidden',
  },
  named: { minWidth: 220, maxWidth: '100%', flexGrow: 1 },
}));
