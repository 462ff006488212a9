import type { SignedIn } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import type { Workspace } from '@groupware/core/workspace';
import { createContext, use } from 'react';

export interface Identity {
  user: User;
  workspace: Workspace;
}

export interface Session {
  /** Undefined while it is being read from the device, and null when signed out. */
  identity: Identity | null | undefined;
  /** The path to show after the last sign-in or sign-out. */
  landing?: string;
  /** Holds a link that was opened while signed out, to land on after sign-in. */
  deferLink: (path: string) => void;
  begin: (signedIn: SignedIn, landing?: string) => Promise<void>;
  signOut: (landing?: string) => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it');
  return session;
}

/** For screens behind sign-in. */
export function useIdentity(): Identity {
  const { identity } = useSession();
  if (!identity) throw new Error('useIdentity was called while signed out');
  return identity;
}
