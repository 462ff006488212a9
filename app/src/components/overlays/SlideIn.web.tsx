import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { SLIDE_MS } from '../../styles/tokens';
import type * as native from './SlideIn';

const styles = StyleSheet.create({
  sliding: {
    animationKeyframes: {
      '0%': { transform: 'translateY(100%)' },
      '100%': { transform: 'translateY(0)' },
    },
    animationDuration: `${SLIDE_MS}ms`,
    animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
  } as ViewStyle,
});

// In CSS, which stays smooth while the sheet's content is being drawn.
export const SlideIn: typeof native.SlideIn = ({ style, ...props }) => {
  const isReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
  return <View {...props} style={[style, !isReduced && styles.sliding]} />;
};
