import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { visit } from '../auth';
import { importStaff } from './importStaff';
import { forgetRevoked, welcome } from './joining';
import { followProfile } from './reportingLines';
import { migrations } from './tables';

export const staffImport: Feature = {
  migrations,
  routes: [
    route('POST /people/import', (scope, { query, request }) =>
      importStaff(visit(scope, request), request, query),
    ),
  ],
  listeners: [welcome, forgetRevoked, followProfile],
};
