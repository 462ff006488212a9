import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Dimensions, Easing } from 'react-native';
import type { ViewProps } from 'react-native';
import { SLIDE_MS } from '../../styles/tokens';

/**
 * A view that comes up from the foot of the screen. `Modal`'s own slide would move the backdrop
 * too, and iOS opens no sheet while another is sliding out.
 */
export function SlideIn({ style, ...props }: ViewProps) {
  const [translateY] = useState(() => new Animated.Value(Dimensions.get('window').height));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : SLIDE_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [translateY]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
