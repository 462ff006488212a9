import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Overlay {
  id: number;
  /** The host that was on top when it opened. */
  depth: number;
  element: ReactNode;
  dismiss: () => void;
}

/**
 * iOS presents a modal only from inside the one below it. So the root and every open sheet is a
 * host, and an overlay is drawn by the host that was on top when it opened.
 */
export const useOverlays = create<{ hosts: string[]; overlays: Overlay[] }>(() => ({
  hosts: [],
  overlays: [],
}));

let lastId = 0;

/** Shows a sheet and resolves to what it closes with; to undefined if it is dismissed. */
export function present<Result = void>(render: (close: (result?: Result) => void) => ReactNode) {
  return new Promise<Result | undefined>((resolve) => {
    const id = ++lastId;
    const close = (result?: Result) => {
      useOverlays.setState(({ overlays }) => ({
        overlays: overlays.filter((open) => open.id !== id),
      }));
      // After the render that removes it, so that a sheet opened next gets a host that is there.
      setTimeout(() => resolve(result));
    };
    useOverlays.setState(({ hosts, overlays }) => ({
      overlays: [
        ...overlays,
        { id, depth: hosts.length - 1, element: render(close), dismiss: close },
      ],
    }));
  });
}

export function dismissOverlays(fromDepth = 0) {
  for (const { depth, dismiss } of useOverlays.getState().overlays)
    if (depth >= fromDepth) dismiss();
}
