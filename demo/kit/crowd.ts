import { setLike } from '../../server/src/features/feed';
import { createUser } from '../../server/src/features/people';
import type { Platform } from '../../server/src/platform/work';
import { transact } from '../../server/src/platform/work';

/**
 * New colleagues, who have no password, each like a post in General. This goes around the API,
 * where hashing a password for each of them would take minutes.
 */
export const likeByCrowd = (
  { platform }: { platform: Platform },
  workspace: { id: string },
  postId: string,
  size: number,
) =>
  transact(platform, async (work) => {
    for (let number = 1; number <= size; number++) {
      const user = await createUser(work, {
        workspaceId: workspace.id,
        name: `Colleague ${number}`,
        email: `colleague${number}@example.test`,
        role: 'employee',
        departmentId: null,
        timeZone: 'UTC',
      });
      const actor = { ...user, sessionId: '', authenticatedAt: work.now };
      await setLike({ ...work, actor }, postId, true);
    }
  });
