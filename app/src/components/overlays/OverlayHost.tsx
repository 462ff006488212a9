import { createContext, useLayoutEffect } from 'react';
import { dismissOverlays, useOverlays } from '../../stores/overlays';
import type { Overlay } from '../../stores/overlays';
import { guardLastTap } from '../../stores/tapGuard';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

/** The overlay that a sheet is drawn in. */
export const OwnOverlay = createContext<Overlay | undefined>(undefined);

export function OverlayHost({ id = 'root' }: { id?: string }) {
  useLayoutEffect(() => {
    guardLastTap();
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      const { hosts } = useOverlays.getState();
      dismissOverlays(hosts.indexOf(id));
      useOverlays.setState({ hosts: hosts.filter((host) => host !== id) });
    };
  }, [id]);

  const { hosts, overlays } = useOverlays();
  const isInFront = hosts.at(-1) === id;
  return (
    <>
      {overlays
        .filter(({ depth }) => hosts[depth] === id)
        .map((overlay) => (
          <OwnOverlay key={overlay.id} value={overlay}>
            {overlay.element}
          </OwnOverlay>
        ))}
      <ToastHost isInFront={isInFront} overSheet={hosts.length > 1} />
      {isInFront && <TapShield />}
    </>
  );
}
