import { hashNewPassword, openAccount } from '../../src/features/auth';
import { createUser } from '../../src/features/people';
import { transact } from '../../src/platform/work';
import { PASSWORD } from './Company';

/** Signed-in employees. This goes around the API, where hashing a password for each takes minutes. */
export async function hireMany(server, workspace, count, nameOf = (n) => `Colleague ${n}`) {
  const passwordHash = await hashNewPassword(PASSWORD, { name: '', email: '', companyName: '' });
  return transact(server.platform, async (work) => {
    const staff = [];
    for (let n = 0; n < count; n++) {
      const user = await createUser(work, {
        workspaceId: workspace.id,
        name: nameOf(n),
        email: `staff${n}@example.test`,
        role: 'employee',
        timeZone: 'UTC',
      });
      const origin = { device: 'Safari, iOS', address: '192.0.2.1' };
      const { token } = await openAccount({ ...work, origin }, user, passwordHash);
      staff.push(Object.assign(server.as(token), { id: user.id }));
    }
    return staff;
  });
}
