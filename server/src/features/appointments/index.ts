import type { Feature } from '../../platform/feature';
import { applyJob, followWorkspaceZone } from './applying';
import { promptJob } from './handoverNews';
import { editListeners } from './placing';
import { routes } from './routes';
import { migrations } from './tables';
import { keepAwaitedDepartment } from './writing';

export const appointments: Feature = {
  migrations,
  routes,
  jobs: [applyJob, promptJob],
  listeners: [followWorkspaceZone, keepAwaitedDepartment, ...editListeners],
};

export { exitApplied, exitReversed } from './applying';
export { employedIn } from './employment';
export type { Employment } from './employment';
export { standingAppointments } from './reading';
export { createAppointment } from './writing';
