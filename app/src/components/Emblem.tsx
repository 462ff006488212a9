import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { radius } from '../styles/tokens';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export interface Look {
  icon: IconName;
  tone: Tone;
}

/** An icon on a tinted square. A child, such as a picture, is drawn over it. */
export function Emblem({ icon, tone, children }: PropsWithChildren<Look>) {
  return (
    <View style={[styles.emblem, { backgroundColor: usePalette()[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
