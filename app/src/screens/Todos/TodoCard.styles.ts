import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';

export const styles = StyleSheet.create({
  circle: { width: 52, height: 52, alignItems: 'center' },
  body: { flex: 1, gap: space.xs, paddingTop: 15, paddingBottom: space.md, paddingRight: space.lg },
});
