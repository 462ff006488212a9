import { use, useId, useLayoutEffect } from 'react';
import { ListRowId } from '../context/listRow';
import { admitTap, controlLeft } from '../stores/tapGuard';

interface PressEvent {
  nativeEvent: { pageX?: number; pageY?: number };
}

interface Control {
  /** Meant for rapid taps, so its spot is guarded only once it has left. */
  repeatable: boolean;
  /** A button that takes another name has become another button. */
  name?: string;
}

/** Gives an `onPress` that ignores the second half of a double tap, whatever took the first. */
export function useGuardedPress<Press extends PressEvent>(
  onPress: ((event: Press) => unknown) | null | undefined,
  { repeatable, name }: Control,
) {
  const id = useId();
  const rowId = use(ListRowId);
  const meaning = repeatable ? undefined : name;
  useLayoutEffect(() => () => controlLeft(id), [id, rowId, meaning]);

  return (event: Press) => {
    // A press by keyboard or screen reader has no spot.
    const { pageX: x, pageY: y } = (event as Press | undefined)?.nativeEvent ?? {};
    if (!x || !y || admitTap(id, { x, y }, repeatable)) onPress?.(event);
  };
}
