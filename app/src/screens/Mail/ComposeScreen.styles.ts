import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  body: { minHeight: 180 },
  chips: { rowGap: 0 },
  chip: { maxWidth: '100%' },
});
