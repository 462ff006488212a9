import type { Feature } from '../../platform/feature';
import { discardIfUnused } from './cleanUp';
import { routes } from './routes';
import { migrations } from './tables';
import { acceptChunks } from './uploads';
import { failIfSilent } from './uploadState';

export const files: Feature = {
  migrations,
  routes,
  jobs: [discardIfUnused, failIfSilent],
  mount: acceptChunks,
};

export { defineAttachments } from './attachments';
export { contentPath } from './storage';
export { searchableFiles } from './search';
