import { useEffect } from 'react';
import { reauthenticateWith } from '../../api/client';
import { savedChallenge } from '../../context/savedChallenge';
import { presentChallenge } from '../SecondFactor';
import { askToReauthenticate } from './ReauthenticateSheet';

/** Asks for a fresh sign-in when a call needs one, and reopens a challenge that was under way. */
export function SecurityBackground() {
  useEffect(() => reauthenticateWith(askToReauthenticate), []);
  useEffect(() => void savedChallenge.read().then((saved) => saved && presentChallenge(saved)), []);
  return null;
}
