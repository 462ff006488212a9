import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useConnection } from '../api/connection';
import { holdFetches } from '../api/firstFetches';
import { meQuery } from '../api/people';
import { endOwnSession, keepReportingSignOuts } from '../api/signOuts';
import { followOtherTabs } from '../api/tokenChange';
import { workspaceQuery } from '../api/workspace';
import { dismissOverlays } from '../stores/overlays';
import { wipeUnsentWork } from '../helpers/storage';
import { closeUnsentWork } from '../stores/unsentWork';
import { forgetSession, lastSignIn, restoreSession, saveSession, saveToken } from './savedSession';
import { SessionContext } from './session';
import type { Session } from './session';

export function SessionProvider({ children }: PropsWithChildren) {
  const [{ identity, landing }, setState] = useState<Pick<Session, 'identity' | 'landing'>>({
    identity: undefined,
  });

  const deferredLink = useRef('/');
  const deferLink = useCallback((path: string) => void (deferredLink.current = path), []);

  useEffect(() => {
    holdFetches();
    restoreSession().then(
      (restored) => setState({ identity: restored }),
      () => setState({ identity: null }),
    );
    return useConnection.subscribe(({ token }, previous) => {
      if (token === previous.token || !previous.token) return;
      if (token) return void saveToken(token);
      dismissOverlays();
      setState({ identity: null, landing: '/' });
      void forgetSession();
    });
  }, []);

  useEffect(keepReportingSignOuts, []);
  useEffect(followOtherTabs, []);

  // The identity saved at sign-in serves until the server, or the cache, has a newer one.
  const enabled = Boolean(identity);
  const user = useQuery({ ...meQuery, enabled }).data ?? identity?.user;
  const workspace = useQuery({ ...workspaceQuery, enabled }).data ?? identity?.workspace;

  // The sign-in form follows a change of address, wherever it was confirmed.
  const [workspaceCode, email] = identity ? [workspace?.code, user?.email] : [];
  useEffect(() => {
    if (workspaceCode && email) void lastSignIn.write({ workspaceCode, email });
  }, [workspaceCode, email]);

  const session = useMemo<Session>(
    () => ({
      identity: identity && user && workspace && { user, workspace },
      landing,
      deferLink,
      async begin(signedIn, next = deferredLink.current) {
        deferLink('/');
        useConnection.setState({ endedBecause: undefined });
        await saveSession(signedIn);
        if (signedIn.user.id !== identity?.user.id) holdFetches();
        setState({ identity: signedIn, landing: next });
      },
      async signOut(next = '/') {
        closeUnsentWork();
        try {
          // First, or the sign-in screen would tell of it.
          if (user) await wipeUnsentWork(user.id);
        } finally {
          void endOwnSession();
          useConnection.setState({ token: null });
          setState({ identity: null, landing: next });
        }
      },
    }),
    [identity, user, workspace, landing, deferLink],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}
