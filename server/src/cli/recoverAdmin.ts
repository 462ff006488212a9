import { canonical } from '@groupware/core/text';
import { recoverAdmin as resetAdmin } from '../features/auth';
import { activeUsers } from '../features/people';
import { getWorkspace } from '../features/workspace';
import { groupware } from '../groupware';
import { StartupError } from '../platform/errors';
import { closePlatform, openPlatform } from '../platform/platform';
import type { Settings } from '../platform/settings';
import { scopeOf, transact } from '../platform/work';
import type { Scope } from '../platform/work';

/** Lets an admin who has lost password, factors and recovery codes back in. The server may run. */
export async function recoverAdmin(settings: Settings, [code = '', email = '']: string[]) {
  const platform = await openPlatform({ ...groupware, settings });
  try {
    const admin = await findAdmin(scopeOf(platform), `${canonical(code)} ${canonical(email)}`);
    const { password, enrollment } = await transact(platform, (work) => resetAdmin(work, admin));
    console.log(
      `${admin.name} has been signed out, and their second factors are removed.\n\n` +
        `1. If the password is lost, choose a new one by ${password.expiresAt}:\n` +
        `   ${password.link}\n` +
        `2. Set up a new second factor by ${enrollment.expiresAt}:\n` +
        `   ${enrollment.link}`,
    );
  } finally {
    await closePlatform(platform);
  }
}

async function findAdmin(scope: Scope, wanted: string) {
  const names: string[] = [];
  for (const admin of await activeUsers(scope.db).where('role', '=', 'admin').execute()) {
    const name = `${(await getWorkspace(scope, admin.workspaceId)).code} ${admin.email}`;
    if (name === wanted) return admin;
    names.push(`  ${name}`);
  }
  const usage = 'Usage: groupware recover-admin <workspace code> <e-mail>';
  const known = names.length > 0 ? 'The admins are:' : 'There is no admin here. Check DATA_DIR.';
  throw new StartupError([usage, known, ...names].join('\n'));
}
