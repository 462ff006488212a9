import type { Feature } from '../../platform/feature';
import { discardIfUnused } from './cleanUp';
import { passOnSharedFolders } from './leaving';
import { routes } from './routes';
import { migrations } from './tables';
import { eraseWhenDue } from './trash';
import { acceptChunks } from './uploads';
import { failIfSilent } from './uploadState';

export const files: Feature = {
  migrations,
  routes,
  listeners: [passOnSharedFolders],
  jobs: [discardIfUnused, eraseWhenDue, failIfSilent],
  mount: acceptChunks,
};

export { defineAttachments } from './attachments';
export { contentPath } from './storage';
export { searchableFiles } from './search';
