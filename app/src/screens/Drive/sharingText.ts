import type { Folder } from '@groupware/core/files';
import { t } from '../../i18n';

/** Who else can see a folder, in a few words. Null for a private one. */
export function describeSharing({ owner, sharedWith, isShared }: Folder, userId: string) {
  if (owner.id !== userId) return t('files.sharedBy', { name: owner.name });
  if (sharedWith.everyone) return t('files.sharedWithEveryone');
  const count = sharedWith.userIds.length;
  if (count > 0) return t('files.sharedWith', { count });
  return isShared ? t('files.shared') : null;
}
