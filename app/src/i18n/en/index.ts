import { appLock } from './appLock';
import { appointments } from './appointments';
import { approvals } from './approvals';
import { attendance } from './attendance';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { feed } from './feed';
import { files } from './files';
import { home } from './home';
import { imports } from './imports';
import { leave } from './leave';
import { mail } from './mail';
import { meetings } from './meetings';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { payroll } from './payroll';
import { people } from './people';
import { repeats } from './repeats';
import { search } from './search';
import { security } from './security';
import { settings } from './settings';
import { signIn } from './signIn';
import { staffImport } from './staffImport';
import { todoLists } from './todoLists';
import { todoTransfer } from './todoTransfer';
import { todos } from './todos';
import { unsent } from './unsent';
import { workdays } from './workdays';

export const en = {
  appLock,
  appointments,
  approvals,
  attendance,
  calendar,
  chat,
  common,
  feed,
  files,
  home,
  imports,
  leave,
  mail,
  meetings,
  notifications,
  onboarding,
  payroll,
  people,
  repeats,
  search,
  security,
  settings,
  signIn,
  staffImport,
  todoLists,
  todoTransfer,
  todos,
  unsent,
  workdays,
};
