import { MINUTE } from '@groupware/core/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const LONG_MS = 5 * MINUTE;

/** The first can be set back by hand, and the second may stand still while the phone sleeps. */
const readClocks = () => ({ wall: Date.now(), running: performance.now() });

function isLongAgo(then: ReturnType<typeof readClocks>) {
  const { wall, running } = readClocks();
  return wall < then.wall || Math.max(wall - then.wall, running - then.running) >= LONG_MS;
}

/** Whether the app is out of sight. `onLongAbsence` is called when it returns after five minutes. */
export function useAbsence(isWatching: boolean, onLongAbsence: () => void) {
  const [isAway, setIsAway] = useState(false);
  const cameBackLate = useEffectEvent(onLongAbsence);
  useEffect(() => {
    if (!isWatching) return;
    let leftAt: ReturnType<typeof readClocks> | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = state === 'active';
      if (isActive && leftAt && isLongAgo(leftAt)) cameBackLate();
      leftAt = isActive ? undefined : (leftAt ?? readClocks());
      setIsAway(!isActive);
    });
    return () => {
      subscription.remove();
      setIsAway(false);
    };
  }, [isWatching]);
  return isAway;
}
