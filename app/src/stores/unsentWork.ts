import { areAlike } from '../helpers/formValues';
import { unsentWork, usersWithUnsentWork } from '../helpers/storage';
import { t } from '../i18n';
import { closeDrafts, openDrafts, readDrafts } from './drafts';
import { closeUploads, openUploads, readUploads } from './uploads';

export const savedOutbox = <Message>(userId: string) => unsentWork<Message[]>(userId, 'outbox');

export const openUnsentWork = (userId: string) =>
  Promise.all([openDrafts(userId), openUploads(userId)]);

/** Leaves it on the device. The uploads go first, or they would follow their drafts for good. */
export function closeUnsentWork() {
  closeUploads();
  closeDrafts();
}

async function countFor(userId: string) {
  return {
    messages: (await savedOutbox(userId).read())?.length ?? 0,
    drafts: (await readDrafts(userId)).filter(({ values }) => !areAlike(values, {})).length,
    uploads: (await readUploads(userId)).length,
  };
}

/** What these users have left on this device, such as "2 chat messages, 1 draft". May be empty. */
export async function describeUnsentWork(userIds?: string[]) {
  const counts = await Promise.all((userIds ?? (await usersWithUnsentWork())).map(countFor));
  return (['messages', 'drafts', 'uploads'] as const)
    .map((kind) => ({ kind, count: counts.reduce((sum, each) => sum + each[kind], 0) }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`unsent.${kind}`, { count }))
    .join(', ');
}
