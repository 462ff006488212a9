import { Fragment, useLayoutEffect } from 'react';
import { dismissOverlays, useOverlays } from '../../stores/overlays';
import { ToastHost } from './ToastHost';

export function OverlayHost({ id = 'root' }: { id?: string }) {
  useLayoutEffect(() => {
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      const { hosts } = useOverlays.getState();
      dismissOverlays(hosts.indexOf(id));
      useOverlays.setState({ hosts: hosts.filter((host) => host !== id) });
    };
  }, [id]);

  const { hosts, overlays } = useOverlays();
  return (
    <>
      {overlays
        .filter(({ depth }) => hosts[depth] === id)
        .map((overlay) => (
          <Fragment key={overlay.id}>{overlay.element}</Fragment>
        ))}
      {hosts.at(-1) === id && <ToastHost overSheet={hosts.length > 1} />}
    </>
  );
}
