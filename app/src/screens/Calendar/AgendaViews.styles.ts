import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  hour: { borderTopWidth: 1, borderColor: colors.border },
  hourLabel: { minWidth: 52, paddingTop: space.xs },
  busyHour: { paddingVertical: space.xs },
}));
