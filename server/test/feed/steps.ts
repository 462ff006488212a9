import { setLike } from '../../src/features/feed';
import { createUser } from '../../src/features/people';
import { transact } from '../../src/platform/work';

export const generalOf = async (member) =>
  (await member.list('/communities')).find(({ isGeneral }) => isGeneral);

export async function admit(owner, community, ...members) {
  for (const member of members) {
    await member.post(`/communities/${community.id}/join`);
    await owner.post(`/communities/${community.id}/members/${member.id}/decision`, {
      decision: 'approved',
    });
  }
}

export const newsOf = async (member, kind) =>
  (await member.list('/notifications')).filter((each) => each.kind === kind);

/** New colleagues, who have no password, each like a post in General. */
export const likeByCrowd = (server, workspace, postId, size) =>
  transact(server.platform, async (work) => {
    for (let number = 1; number <= size; number++) {
      const actor = await createUser(work, {
        workspaceId: workspace.id,
        name: `Colleague ${number}`,
        email: `colleague${number}@example.test`,
        role: 'employee',
        departmentId: null,
        timeZone: 'UTC',
      });
      await setLike({ ...work, actor }, postId, true);
    }
  });
