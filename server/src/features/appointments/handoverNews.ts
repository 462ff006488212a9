import { addDays } from '@groupware/core/time';
import { plural } from '@groupware/core/text';
import type { Workspace } from '@groupware/core/workspace';
import { momentOf } from '../../platform/clock';
import { describeDay } from '../../platform/dayWording';
import { defineJob } from '../../platform/jobs/define';
import type { Work } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import type { Handover } from '../people';
import { standingAppointments, visibleAppointments } from './reading';
import type { AppointmentRow } from './tables';

const DAYS_OF_NOTICE = 7;

const PROMPTS = {
  todos: {
    title: 'Hand over your to-dos',
    advice: 'Your own to-dos stay private and pass to nobody. Assign those that must go on.',
    link: '/todos',
  },
  drive: {
    title: 'Share your Drive files',
    advice: 'Your private files pass to nobody. Share the folders that your team needs.',
    link: '/drive',
  },
};
type Belongings = keyof typeof PROMPTS;

const aboutLeaving = defineNotifications<{ kind: 'hand_over'; what: Belongings }>('leaving', {
  home: '/appointments',
  async describe(scope, rows) {
    const scheduled = visibleAppointments(scope).where('state', '=', 'scheduled');
    const exits = byId(await scheduled.where('id', 'in', refIdsOf(rows)).execute());
    return ({ refId, what }) => {
      const { title, advice, link } = PROMPTS[what];
      const exit = exits.get(refId);
      if (!exit) return gone(title);
      return {
        title: `${title} by ${describeDay(addDays(exit.effective, -1))}`,
        body: advice,
        link,
      };
    };
  },
});

export const promptJob = defineJob('exit.prompt', async (work, { id }: { id: string }) => {
  const exit = await standingAppointments(work).where('id', '=', id).executeTakeFirst();
  if (exit?.state !== 'scheduled') return;
  for (const what of ['drive', 'todos'] as const)
    await aboutLeaving.notify(work, [exit.userId], { kind: 'hand_over', refId: id, what });
});

/** A week ahead, or at once if less is left. */
export const promptLeaver = (
  work: Work,
  { timeZone }: Workspace,
  { id, effective }: AppointmentRow,
) =>
  promptJob.schedule(work, {
    id,
    runAt: momentOf(addDays(effective, -DAYS_OF_NOTICE), '09:00', timeZone),
    payload: { id },
  });

const aboutReports = defineNotifications<{ kind: 'new_reports'; count: number }>('reports', {
  home: '/people',
  describe: (scope) =>
    Promise.resolve(({ by, count }) => ({
      title: `You have ${plural(count, 'new report')}`,
      body: `They reported to ${by}, who has left.`,
      link: `/people/${scope.actor.id}`,
    })),
});

export async function tellSuccessor(work: Work, leaverId: string, handover: Handover) {
  const newManagerIds = handover.flatMap(({ managerId }) => managerId ?? []);
  await aboutReports.notify(work, newManagerIds, {
    kind: 'new_reports',
    refId: leaverId,
    byId: leaverId,
    count: newManagerIds.length,
  });
}
