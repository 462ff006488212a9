import type { AppointmentKind } from '@groupware/core/appointments';
import { describeDay } from '../../platform/dayWording';
import type { Work } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { visibleAppointments } from './reading';
import type { AppointmentRow } from './tables';

const KIND_NAMES: Record<AppointmentKind, string> = {
  hire: 'hire',
  transfer: 'transfer',
  promotion: 'promotion',
  leave_of_absence: 'leave of absence',
  exit: 'exit',
};

type Deed = 'recorded' | 'cancelled' | 'reversed';

interface AppointmentNews {
  kind: 'appointment';
  /** Staff hear of an exit that was `refused`, since it would have left no admin. */
  deed: Deed | 'refused';
}

const aboutAppointment = defineNotifications<AppointmentNews>('appointment', {
  home: '/appointments',
  async describe(scope, rows) {
    const appointments = byId(
      await visibleAppointments(scope).where('id', 'in', refIdsOf(rows)).execute(),
    );
    return ({ refId, deed, by }) => {
      const row = appointments.get(refId);
      if (!row) return gone('An appointment has changed');
      if (deed === 'refused') {
        return {
          title: `The exit of ${by} was cancelled`,
          body: 'They are the last admin. Make someone else an admin, then record the exit again.',
          link: `/people/${row.userId}/appointments`,
        };
      }
      return {
        title: `Your ${KIND_NAMES[row.kind]} was ${deed}`,
        body: `Effective ${describeDay(row.effective)}`,
        link: '/appointments',
      };
    };
  },
});

export const tellPerson = (work: Work, { id, userId }: AppointmentRow, deed: Deed) =>
  aboutAppointment.notify(work, [userId], { kind: 'appointment', refId: id, deed });

export const tellOfRefusedExit = (work: Work, { id, userId }: AppointmentRow, staffIds: string[]) =>
  aboutAppointment.notify(work, staffIds, {
    kind: 'appointment',
    refId: id,
    byId: userId,
    deed: 'refused',
  });
