import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { TOUCH_TARGET } from '../../styles/tokens';

/**
 * Keeps a list's end in view when the keyboard or a growing draft takes room from it, and calls
 * `goToEnd` when a message is sent.
 */
export function useStayAtEnd<Item>(
  startsAtEnd: boolean,
  lastSentId: string | undefined,
  goToEnd: () => void,
) {
  const list = useRef<FlashListRef<Item>>(null);
  const wasAtEnd = useRef(startsAtEnd);
  const followedId = useRef(lastSentId);
  const onSent = useEffectEvent(goToEnd);
  useEffect(() => {
    if (lastSentId && lastSentId !== followedId.current) onSent();
    followedId.current = lastSentId;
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
