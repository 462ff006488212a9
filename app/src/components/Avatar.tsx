import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { radius } from '../styles/tokens';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'info', 'warning', 'danger'];

/** Initials, in a colour that follows from the name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'accent';
  const initials = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  const shape = { width: size, height: size, backgroundColor: usePalette()[`${tone}Fill`] };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
