import { View } from 'react-native';
import { useStyles } from './Page.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line across the top of a screen. With `onPress`, it leads to what it asks for. */
export function Banner({ message, onPress }: { message: string; onPress?: () => unknown }) {
  const styles = useStyles();
  const text = (
    <Text variant="caption" color="warning" centered>
      {message}
    </Text>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.banner}>
      {text}
    </Touchable>
  ) : (
    <View role="status" style={styles.banner}>
      {text}
    </View>
  );
}
