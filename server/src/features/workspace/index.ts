import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { migrations } from './tables';

export const workspace: Feature = { migrations, routes };

export { startRequiringFactor } from './factorPolicy';
export {
  createWorkspace,
  findWorkspaceByCode,
  getWorkspace,
  isSignupOpen,
  lockWorkspace,
  signupClosed,
  workspaceChanged,
  workspaceCreated,
  workspaceToday,
} from './workspaces';
