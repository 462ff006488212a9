import { use, useEffect, useRef } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Tone } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { PauseTabSwipe } from './TopTabs';

/** How far a row must travel to act: further than a scrolling thumb drifts. */
const THRESHOLD = 72;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  run: () => unknown;
}

interface Props extends PropsWithChildren {
  /** Runs on a swipe to the right. */
  start?: SwipeAction;
  /** Runs on a swipe to the left. */
  end?: SwipeAction;
}

/**
 * A row that acts on a swipe and springs back. Give it the item's id as `key`, since lists recycle
 * rows, and offer each action through a button too.
 */
export function SwipeRow({ start, end, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const pauseTabSwipe = use(PauseTabSwipe);
  const letGo = () => pauseTabSwipe(false);
  // A row that goes from under the finger hears no end of the touch.
  useEffect(() => () => pauseTabSwipe(false), [pauseTabSwipe]);
  return (
    <View onTouchStart={() => pauseTabSwipe(true)} onTouchEnd={letGo} onTouchCancel={letGo}>
      <Swipeable
        ref={row}
        enabled={Boolean(start ?? end)}
        leftThreshold={THRESHOLD}
        rightThreshold={THRESHOLD}
        renderLeftActions={start && (() => <Underlay {...start} />)}
        renderRightActions={end && (() => <Underlay {...end} />)}
        onSwipeableWillOpen={(direction) => {
          row.current?.close();
          (String(direction) === 'right' ? start : end)?.run();
        }}
      >
        {children}
      </Swipeable>
    </View>
  );
}

function Underlay({ label, icon, tone }: SwipeAction) {
  const backgroundColor = usePalette()[`${tone}Fill`];
  const look = {
    backgroundColor,
    minWidth: 96,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={look}>
      <Icon name={icon} color={tone} />
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </Column>
  );
}
