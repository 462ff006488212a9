import { StyleSheet } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export const useStyles = themedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  next: { borderWidth: 2, borderColor: colors.accent },
  // Not fully transparent: iOS offers neither paste nor autofill to a field that is.
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
}));
