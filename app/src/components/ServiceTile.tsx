import { useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Emblem } from './Emblem';
import type { Look } from './Emblem';
import { Column } from './Layout';
import { Text } from './Text';
import type { Tone } from '../styles/palettes';
import { styles } from './ServiceTile.styles';

/** Large text gets one tile a row. */
const MIN_WIDTH = 120;

interface Props extends Look {
  title: string;
  /** One short line: what the service is for, or what waits in it. */
  note: string;
  /** Colours the note, when it needs attention. */
  noteTone?: Tone;
  onPress: () => void;
}

export function ServiceTile({ title, note, noteTone = 'muted', icon, tone, onPress }: Props) {
  const minWidth = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.tile, { minWidth }]}>
      <Card onPress={onPress}>
        <Emblem icon={icon} tone={tone} />
        <Column gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color={noteTone}>
            {note}
          </Text>
        </Column>
      </Card>
    </View>
  );
}
