// The entry of the child process that reads imported files. `importFile.ts` starts it.
import { serveReads } from '../../platform/imports/serveReads';
import { readFile } from './readFile';
import { layout } from './table/columns';

serveReads({ layout, read: readFile });
