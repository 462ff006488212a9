import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ body: { minHeight: 180 } });
