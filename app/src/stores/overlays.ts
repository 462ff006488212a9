import { SECOND } from '@groupware/core/time';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

export interface Overlay {
  id: number;
  /** The host that was on top when it opened. */
  depth: number;
  element: ReactNode;
  /** It has been closed, and waits for iOS to take it off the screen. */
  isLeaving?: boolean;
  remove: () => void;
}

/**
 * iOS presents a modal only from inside the one below it. So the root and every open sheet is a
 * host, and an overlay is drawn by the host that was on top when it opened.
 */
export const useOverlays = create<{ hosts: string[]; overlays: Overlay[] }>(() => ({
  hosts: [],
  overlays: [],
}));

const change = (changed: (overlays: Overlay[]) => Overlay[]) =>
  useOverlays.setState(({ overlays }) => ({ overlays: changed(overlays) }));

/** iOS reports no dismissal for a modal that it never showed. */
const LONGEST_LEAVING_MS = SECOND;

let lastId = 0;
/** While iOS dismisses a modal it presents nothing else, be that a sheet or the photo picker. */
let leaving: Promise<unknown> | undefined;

/** Shows a sheet. Once it has gone, resolves to what it closed with, or to undefined. */
export async function present<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
) {
  if (leaving) await leaving;
  const id = ++lastId;
  const depth = useOverlays.getState().hosts.length - 1;
  let closing: { result?: Result; timer?: ReturnType<typeof setTimeout> } | undefined;

  const gone = new Promise<Result | undefined>((resolve) => {
    function remove() {
      closing ??= {};
      clearTimeout(closing.timer);
      change((overlays) => overlays.filter((open) => open.id !== id));
      // After the render that removes it, so that a sheet opened next gets a host that is there.
      setTimeout(() => {
        if (leaving === gone) leaving = undefined;
        resolve(closing?.result);
      });
    }

    function close(result?: Result) {
      if (closing) return;
      closing = { result };
      if (Platform.OS !== 'ios') return remove();
      leaving = gone;
      closing.timer = setTimeout(remove, LONGEST_LEAVING_MS);
      dismissOverlays(depth + 1);
      change((overlays) =>
        overlays.map((open) => (open.id === id ? { ...open, isLeaving: true } : open)),
      );
    }

    const element = render(close);
    change((overlays) => [...overlays, { id, depth, element, remove }]);
  });
  return gone;
}

export function dismissOverlays(fromDepth = 0) {
  for (const { depth, remove } of useOverlays.getState().overlays) if (depth >= fromDepth) remove();
}
