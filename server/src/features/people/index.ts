import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { migrations } from './tables';

export const people: Feature = { migrations, routes };

export { requireDepartment } from './departments';
export {
  activeUsers,
  findUserByEmail,
  getUser,
  getUsers,
  loadNames,
  requireColleague,
  requireColleagues,
  usersWithRole,
} from './directory';
export { changeUser, createUser, userChanged, userExited, userJoined } from './users';
