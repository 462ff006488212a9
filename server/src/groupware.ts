import { appointments } from './features/appointments';
import { approvals } from './features/approvals';
import { attendance } from './features/attendance';
import { auth, authenticator } from './features/auth';
import { calendar } from './features/calendar';
import { calendarFeed } from './features/calendarFeed';
import { chat } from './features/chat';
import { feed } from './features/feed';
import { files } from './features/files';
import { handover } from './features/handover';
import { leave } from './features/leave';
import { mail } from './features/mail';
import { meetings } from './features/meetings';
import { missedMail } from './features/missedMail';
import { notifications } from './features/notifications';
import { onboarding } from './features/onboarding';
import { payroll } from './features/payroll';
import { people } from './features/people';
import { search } from './features/search';
import { staffImport } from './features/staffImport';
import { todoTransfer } from './features/todoTransfer';
import { todos } from './features/todos';
import { workdays } from './features/workdays';
import { workspace } from './features/workspace';
import { runServer } from './platform/server';
import type { ServerOptions } from './platform/server';

/** The product: the platform knows nothing of it but this. */
export const groupware = {
  authenticator,
  features: [
    workspace,
    people,
    notifications,
    auth,
    onboarding,
    todos,
    workdays,
    files,
    todoTransfer,
    chat,
    meetings,
    feed,
    calendar,
    calendarFeed,
    mail,
    approvals,
    attendance,
    leave,
    appointments,
    handover,
    payroll,
    missedMail,
    staffImport,
    search,
  ],
};

export const startGroupware = (options: Omit<ServerOptions, keyof typeof groupware>) =>
  runServer({ ...groupware, ...options });
