import { StyleSheet } from 'react-native';
import { space } from '../../../styles/tokens';

export const styles = StyleSheet.create({
  /** Lines the circle up with the cards' edge, and its middle with the title's first line. */
  titleRow: { marginLeft: -space.md, marginTop: -space.sm },
  title: { paddingTop: space.md - 1 },
  stepTitle: { paddingVertical: space.sm },
  eventIcon: { width: 32, alignItems: 'center', paddingTop: space.xxs },
  /** Lines a plain button's words up with the cards' edge. */
  sectionHeading: { marginRight: -space.lg },
  cornerButton: { margin: -space.md },
});
