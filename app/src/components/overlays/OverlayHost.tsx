import { Fragment, useLayoutEffect } from 'react';
import { dismissOverlays, useOverlays } from '../../stores/overlays';
import { guardLastTap } from '../../stores/tapGuard';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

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
          <Fragment key={overlay.id}>{overlay.element}</Fragment>
        ))}
      <ToastHost isInFront={isInFront} overSheet={hosts.length > 1} />
      {isInFront && <TapShield />}
    </>
  );
}
