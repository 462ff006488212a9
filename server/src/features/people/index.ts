import type { Feature } from '../../platform/feature';
import { deliverStatus } from './live';
import { routes } from './routes';
import { migrations } from './tables';

export const people: Feature = { migrations, routes, receivers: [deliverStatus] };

export {
  createDepartment,
  departmentDeleted,
  findDepartment,
  loadDepartmentNames,
  ownDepartments,
  requireDepartment,
} from './departments';
export { exitUser, planExit, reinstateUser } from './exits';
export type { Handover } from './exits';
export {
  chainOfCommand,
  findStandIn,
  isLastAdmin,
  lineOfSuccession,
  loadStandIns,
} from './hierarchy';
export { findOverseen, oversees, overseersOf } from './oversight';
export { checkManager, findProfile } from './profiles';
export { colleaguesAmong, fewWhoMayMatch } from './searchIndex';
export {
  activeUsers,
  everyUser,
  findUserByEmail,
  getUser,
  getUsers,
  isAdmin,
  loadNames,
  requireColleague,
  requireColleagues,
  usersWithRole,
} from './directory';
export {
  changeUser,
  createUser,
  managersChanged,
  markOrgChartStale,
  trimmedOrNull,
  userChanged,
  userExited,
  userJoined,
  userReturned,
} from './users';
export { searchablePeople } from './search';
