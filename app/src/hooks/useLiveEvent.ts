import { useEffect, useEffectEvent } from 'react';
import { socket } from '../api/socket';
import type { LiveEvents } from '../api/socket';

export function useLiveEvent<Name extends keyof LiveEvents>(
  event: Name,
  listener: (data: LiveEvents[Name]) => unknown,
) {
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket.on(event, (data) => onEvent(data)), [event]);
}
