import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import type { Tone } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { styles } from './ServiceTile.styles';

interface Props {
  title: string;
  /** One short line: what the service is for, or what waits in it. */
  note: string;
  /** Colours the note, when it needs attention. */
  noteTone?: Tone;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function ServiceTile({ title, note, noteTone = 'muted', icon, tone, onPress }: Props) {
  const backgroundColor = usePalette()[`${tone}Fill`];
  return (
    <View style={styles.tile}>
      <Card onPress={onPress}>
        <View style={[styles.emblem, { backgroundColor }]}>
          <Icon name={icon} size={24} color={tone} />
        </View>
        <Column gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color={noteTone} numberOfLines={1}>
            {note}
          </Text>
        </Column>
      </Card>
    </View>
  );
}
