import { useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSession } from '../../context/session';
import { hideFromAppSwitcher } from '../../helpers/phoneUnlock';
import { Cover } from './Cover';
import { LockScreen } from './LockScreen';
import { restoreAppLock, useWantsAppLock } from './setting';
import { useAbsence } from './useAbsence';

/** For someone who has asked for it, shows nothing until the phone's own unlock has been passed. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { identity } = useSession();
  const isOn = useWantsAppLock(identity?.user.id);
  const [state, setState] = useState<'starting' | 'open' | 'locked'>('starting');
  const isAway = useAbsence(isOn === true, () =>
    setState((was) => (was === 'open' ? 'locked' : was)),
  );
  useEffect(() => void restoreAppLock(), []);
  useEffect(() => (isOn ? hideFromAppSwitcher() : undefined), [isOn]);

  // Signing in proves as much as unlocking, so only a session from before starts locked.
  if (state !== 'open' && identity !== undefined && isOn === false) setState('open');

  const lockScreen = <LockScreen onUnlocked={() => setState('open')} />;
  if (isOn === undefined) return null;
  if (isOn && state === 'starting') return lockScreen;

  // Later on the app stays mounted underneath, with whatever was typed or under way.
  const isCovered = isOn && (isAway || state === 'locked');
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={{ flex: 1, opacity: isCovered ? 0 : 1 }}
      >
        {children}
      </View>
      {isCovered && <Cover>{state === 'locked' && lockScreen}</Cover>}
    </>
  );
}
