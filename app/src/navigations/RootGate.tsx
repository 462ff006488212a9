import { useEffect } from 'react';
import { useSession } from '../context/session';
import { prefetchSignedInApp, SignedInApp } from './SignedInApp';
import { joiningScreens } from '../screens/Joining';
import { signInScreens } from '../screens/SignIn';
import { ScreenStack } from './ScreenStack';
import { Starting } from './Starting';

const signedOutScreens = { ...signInScreens, ...joiningScreens };

/** Picks what the app shows: loading, sign-in or the workspace. */
export function RootGate() {
  const { identity } = useSession();
  if (identity === undefined) return <Starting />;
  return identity ? <SignedInApp key={identity.user.id} /> : <SignedOutStack />;
}

function SignedOutStack() {
  useEffect(prefetchSignedInApp, []);
  return <ScreenStack screens={signedOutScreens} onUnknownLink={useSession().deferLink} />;
}
