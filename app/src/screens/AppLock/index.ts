export { AppLockGate } from './AppLockGate';
export { AppLockRow } from './AppLockRow';
