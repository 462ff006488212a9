import { auth, authenticator } from './features/auth';
import { notifications } from './features/notifications';
import { onboarding } from './features/onboarding';
import { people } from './features/people';
import { todos } from './features/todos';
import { workspace } from './features/workspace';
import { runServer } from './platform/server';
import type { ServerOptions } from './platform/server';

/** The product: the platform knows nothing of it but this. */
export const groupware = {
  authenticator,
  features: [workspace, people, notifications, auth, onboarding, todos],
};

export const startGroupware = (options: Omit<ServerOptions, keyof typeof groupware>) =>
  runServer({ ...groupware, ...options });
