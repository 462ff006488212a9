import { common } from './common';
import { home } from './home';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { people } from './people';
import { security } from './security';
import { signIn } from './signIn';
import { todos } from './todos';

export const en = { common, home, notifications, onboarding, people, security, signIn, todos };
