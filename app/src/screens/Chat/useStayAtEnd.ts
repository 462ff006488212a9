import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { TOUCH_TARGET } from '../../styles/tokens';

/**
 * Keeps a list's end in view when the keyboard or a growing draft takes room from it, and goes
 * there from anywhere when a message is sent.
 */
export function useStayAtEnd<Item>(lastSentId: string | undefined) {
  const list = useRef<FlashListRef<Item>>(null);
  const wasAtEnd = useRef(true);
  useEffect(() => {
    if (lastSentId) void list.current?.scrollToEnd();
  }, [lastSentId]);

  return {
    list,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const { contentOffset, layoutMeasurement, contentSize } = nativeEvent;
      const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
      wasAtEnd.current = below < TOUCH_TARGET;
    },
    onLayout() {
      if (wasAtEnd.current) void list.current?.scrollToEnd({ animated: false });
    },
  };
}
