// The entry of the child process that reads staff sheets. `importStaff.ts` starts it.
import { serveReads } from '../../platform/imports/serveReads';
import { layout } from './sheet/columns';
import { readStaff } from './sheet/read';

serveReads({ layout, read: readStaff });
