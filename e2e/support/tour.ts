import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tokenOf } from '../../demo/kit/Client';

const SCREENS = 'app/src/screens';

/** The address pattern of every screen that a feature registers. */
export const registeredPaths = () =>
  readdirSync(SCREENS, { recursive: true })
    .filter((file) => file.endsWith('index.ts'))
    .flatMap((file) => [...readFileSync(join(SCREENS, file), 'utf8').matchAll(/\bpath: '(.+?)'/g)])
    .map(([, path]) => `/${path}`);

/**
 * Each leg is someone from the sample company, the screens that they open, and what they press on
 * each to reach its tabs and sheets. `:name` stands for one of the sample's records.
 */
export const TOUR = {
  'signed out': {
    '/sign-in': ['Forgot password'],
    '/create': ['Country'],
    '/invite?token=:invite': [],
    '/link?token=:reset': [],
  },
  'omar talking': {
    '/chat': ['New room', 'New room > Members'],
    '/rooms/:room': ['Room menu', 'Message menu', 'New poll'],
    '/rooms/:room/notices': [],
    '/rooms/:room/shared': [],
    '/rooms/:room/meeting': ['Join meeting'],
    '/feed': ['New post'],
    '/posts/:post': [],
    '/communities': ['New community'],
    '/communities/:community': [],
    '/communities/:community/members': [],
    '/mail': [],
    '/mail/:mail': [],
    '/mail/compose': [],
  },
  'omar planning': {
    '/services': [],
    '/calendar': ['New event', 'Week', 'Day'],
    '/events/:event': [],
    '/todos': ['New to-do'],
    '/todos/:todo': ['Post an update'],
    '/todos/trash': [],
    '/todo-transfer': [],
    '/drive': ['Add to Drive'],
    '/drive/:folder': ['Share'],
    '/drive/trash': [],
    '/search': [],
    '/files/:file': [],
    '/notifications': [],
  },
  'omar on his own affairs': {
    '/attendance': [],
    '/attendance/months/:month': [],
    '/leave': ['Request leave'],
    '/leave/away': [],
    '/payroll': [],
    '/payroll/mine/:paidMonth': [],
    '/appointments': [],
    '/more': ['Status', 'Quiet hours', 'Change password'],
    '/second-factor': [],
    '/devices': [],
    '/recovered': [],
    '/activity': [],
    '/welcome': [],
  },
  'lena deciding': {
    '/approvals': ['My documents', 'New document > Purchase request'],
    '/approvals/:approval': ['Reject'],
    '/leave/requests/:leaveRequest': ['Reject'],
    '/todos': ['Assigned by me', 'Lists > New list', 'Search and filter'],
    '/todo-lists/:list': ['7 members', 'List menu > Copy as a template'],
    '/todo-lists/:list/review': [],
    '/todos/:todo': ['Edit to-do'],
    '/people': [],
  },
  'hana keeping records': {
    '/attendance': ['Company'],
    '/attendance/present': [],
    '/attendance/people/:omar': ['Add a day'],
    '/leave': ['Company'],
    '/leave/people/:omar': ['Edit balance'],
    '/payroll': ['Run payroll'],
    '/payroll/people/:omar': ['Edit pay items'],
    '/payslips/:payslip': [],
    '/appointments/all': ['New appointment'],
    '/people/:omar': ['Edit profile'],
    '/people/:omar/appointments': [],
    '/departments/:department': ['New department'],
    '/former-people': [],
  },
  'ada administering': {
    '/invites': [],
    '/staff-import': [],
    '/settings': ['Edit company details', 'Add work site'],
    '/holidays': ['New holiday'],
    '/security': [],
    '/security/people': [],
    '/security/people/:omar': [],
    '/security/log': [],
  },
};

export const TOURED_PATHS = Object.values(TOUR).flatMap(Object.keys);

/** The tour's paths, each with its `:name`s filled in from the sample company. */
export async function addressesIn({ people: { ada, chen, omar }, ids }) {
  const [[mail], [payslip], invites, today, reset] = await Promise.all([
    omar.list('/mail'),
    omar.list('/payslips'),
    ada.list('/invites'),
    omar.get('/attendance/today'),
    ada.post(`/security/people/${chen.id}/password-link`),
  ]);
  const values = {
    ...ids,
    omar: omar.id,
    mail: mail.id,
    payslip: payslip.id,
    paidMonth: payslip.month,
    month: today.date.slice(0, 7),
    reset: tokenOf(reset.link),
    invite: tokenOf(invites.find(({ link }) => link).link),
  };
  return Object.fromEntries(
    TOURED_PATHS.map((path) => [path, path.replace(/:(\w+)/g, (_, name) => values[name])]),
  );
}
