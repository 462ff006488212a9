import { View } from 'react-native';
import { formatCount } from '../i18n/format';
import { themedStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { Text } from './Text';

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="caption" color="onAttention" centered>
        {formatCount(count, 99)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
  },
}));
