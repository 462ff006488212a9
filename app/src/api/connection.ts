import type { SignOutReason } from '@groupware/core/auth';
import { create } from 'zustand';
import { servedFrom } from '../helpers/host';
import { watchNetwork } from '../helpers/network';
import { stored } from '../helpers/storage';

interface Connection {
  serverUrl: string;
  token: string | null;
  /** Why the server ended the last session, if it did. */
  endedBecause?: SignOutReason | 'unknown';
  /** The device has a network. */
  online: boolean;
  /** The server answered the last call. */
  reachable: boolean;
}

const savedServer = stored<string>('server');

export const useConnection = create<Connection>(() => ({
  serverUrl: servedFrom ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  token: null,
  online: true,
  reachable: true,
}));

watchNetwork((online) => useConnection.setState({ online }));

export const useIsOffline = () => useConnection(({ online, reachable }) => !online || !reachable);

export async function restoreServer() {
  const serverUrl = servedFrom ?? (await savedServer.read());
  if (serverUrl) useConnection.setState({ serverUrl });
}

export async function switchServer(serverUrl: string) {
  useConnection.setState({ serverUrl, reachable: true });
  await savedServer.write(serverUrl);
}

/** An address as people type or paste it, reduced to its origin; null if it is not one. */
export function parseServerUrl(typed: string): string | null {
  const match = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(\/\S*)?$/.exec(
    typed.trim().toLowerCase(),
  );
  return match && `${match[1] ?? 'https://'}${match[2]}${match[3] ?? ''}`;
}
