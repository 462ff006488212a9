import type { NewWorkspace } from '@groupware/core/onboarding';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { createWorkspace } from '../../api/onboarding';
import { stored } from '../../helpers/storage';
import { useSignInInstead } from './existingAccount';

/** Kept until an answer comes, so that a retry after a restart is still known as one. */
const unansweredKey = stored<string>('foundingKey');

/** `found` creates the workspace, or leads to sign-in if an earlier try has done so. */
export function useFounding() {
  const signInInstead = useSignInInstead();
  const [mayHaveFounded, setMayHaveFounded] = useState(false);
  useEffect(() => void unansweredKey.read().then((key) => setMayHaveFounded(key !== null)), []);

  async function found(details: NewWorkspace) {
    const key = (await unansweredKey.read()) ?? randomUUID();
    await unansweredKey.write(key);
    setMayHaveFounded(true);
    const signedIn = await createWorkspace(details, key).catch(signInInstead);
    await unansweredKey.remove();
    return signedIn;
  }
  return { found, mayHaveFounded };
}
