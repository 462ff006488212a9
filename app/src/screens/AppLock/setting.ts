import { create } from 'zustand';
import { hasPhoneUnlock } from '../../helpers/phoneUnlock';
import { stored } from '../../helpers/storage';

/** Who wants the lock on this phone. It outlasts a sign-out, so that it never goes off unasked. */
const saved = stored<string[]>('appLock');

const useUserIds = create<string[] | undefined>(() => (hasPhoneUnlock ? undefined : []));

export async function restoreAppLock() {
  if (hasPhoneUnlock) useUserIds.setState((await saved.read()) ?? [], true);
}

/** Undefined while it is being read from the device. */
export const useWantsAppLock = (userId = '') => useUserIds((userIds) => userIds?.includes(userId));

export async function setAppLock(userId: string, isOn: boolean) {
  const others = (useUserIds.getState() ?? []).filter((id) => id !== userId);
  const userIds = isOn ? [...others, userId] : others;
  await saved.write(userIds);
  useUserIds.setState(userIds, true);
}
