import type { SignedIn } from '@groupware/core/auth';
import { rememberDevice } from '../api/auth';
import { restoreServer, useConnection } from '../api/connection';
import { openDeviceCache, wipeDeviceCache } from '../api/deviceCache';
import { wipeCachedFiles } from '../helpers/cachedFiles';
import { stored } from '../helpers/storage';
import { vault } from '../helpers/vault';
import { closeUnsentWork, openUnsentWork } from '../stores/unsentWork';
import { savedChallenge } from './savedChallenge';
import type { Identity } from './session';

const TOKEN_KEY = 'session-token';
const savedIdentity = stored<Identity>('identity');

/** What the sign-in form starts with. */
export const lastSignIn = stored<{ workspaceCode: string; email: string }>('lastSignIn');

export const saveToken = (token: string) => vault.write(TOKEN_KEY, token);

/** Enough of the saved session to call the server while no screen is up. False if there is none. */
export async function restoreToken() {
  if (useConnection.getState().token) return true;
  const [token] = await Promise.all([vault.read(TOKEN_KEY), restoreServer()]);
  if (token) useConnection.setState({ token });
  return Boolean(token);
}

export async function restoreSession(): Promise<Identity | null> {
  const [token, identity] = await Promise.all([
    vault.read(TOKEN_KEY),
    savedIdentity.read(),
    restoreServer(),
  ]);
  if (!token || !identity) return null;
  await Promise.all([openDeviceCache(identity.user.id), openUnsentWork(identity.user.id)]);
  useConnection.setState({ token });
  return identity;
}

export async function saveSession({ token, user, workspace, deviceToken }: SignedIn) {
  // What someone else left on this device, a half-finished sign-in included, is not this user's.
  wipeCachedFiles();
  await Promise.all([wipeDeviceCache(), savedChallenge.remove()]);
  await Promise.all([
    saveToken(token),
    rememberDevice(deviceToken),
    savedIdentity.write({ user, workspace }),
    lastSignIn.write({ workspaceCode: workspace.code, email: user.email }),
    openDeviceCache(user.id),
    openUnsentWork(user.id),
  ]);
  useConnection.setState({ token });
}

export async function forgetSession() {
  closeUnsentWork();
  await Promise.all([
    vault.remove(TOKEN_KEY),
    savedChallenge.remove(),
    savedIdentity.remove(),
    wipeDeviceCache(),
  ]);
  wipeCachedFiles();
}
