import { StyleSheet } from 'react-native';
import { radius, space } from '../styles/tokens';

export const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  emblem: { alignSelf: 'flex-start', padding: space.sm, borderRadius: radius.card },
});
