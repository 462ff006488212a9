import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
});
