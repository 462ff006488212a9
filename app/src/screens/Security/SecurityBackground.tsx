import { useEffect } from 'react';
import { reauthenticateWith } from '../../api/client';
import { savedChallenge } from '../../context/savedChallenge';
import { useIdentity, useSession } from '../../context/session';
import { presentChallenge } from '../SecondFactor';
import { askAboutOthersWork } from './askAboutOthersWork';
import { askToReauthenticate } from './ReauthenticateSheet';

/**
 * Asks for a fresh sign-in when a call needs one, reopens a challenge that was under way, and asks
 * what becomes of work that someone else left on this device.
 */
export function SecurityBackground() {
  useEffect(() => reauthenticateWith(askToReauthenticate), []);
  useEffect(() => void savedChallenge.read().then((saved) => saved && presentChallenge(saved)), []);

  const userId = useIdentity().user.id;
  const hasJustSignedIn = useSession().landing !== undefined;
  useEffect(() => {
    if (hasJustSignedIn) void askAboutOthersWork(userId);
  }, [hasJustSignedIn, userId]);
  return null;
}
