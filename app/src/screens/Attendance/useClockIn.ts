import type { AttendanceRecord } from '@groupware/core/attendance';
import { isTooRoughToTell } from '@groupware/core/attendance';
import type { WorkSite } from '@groupware/core/workspace';
import { clockIn, todayQuery } from '../../api/attendance';
import { queryClient } from '../../api/queryClient';
import { confirm } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { readPosition } from '../../helpers/location';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { formatMetres } from '../../i18n/quantities';

/** Someone on a long night shift must not give it up by a slip. */
async function mayLeaveOpenShift() {
  const { record, mayClockIn } = queryClient.getQueryData(todayQuery.queryKey) ?? {};
  if (!record || !mayClockIn) return true;
  return confirm({
    title: t('attendance.newDayTitle'),
    message: t('attendance.newDay', { day: formatDay(record.date) }),
    confirmLabel: t('attendance.clockIn'),
  });
}

/** A clock-in cannot be repeated, so one that a rough location would spoil is asked about first. */
async function clockInHere(sites: WorkSite[], idempotencyKey: string) {
  if (!(await mayLeaveOpenShift())) return undefined;
  const position = await readPosition();
  if (position?.accuracy && isTooRoughToTell(position, sites)) {
    const question = {
      title: t('attendance.roughTitle'),
      message: t('attendance.rough', { distance: formatMetres(position.accuracy) }),
      confirmLabel: t('attendance.clockInAnyway'),
    };
    if (!(await confirm(question))) return undefined;
  }
  return clockIn(position ?? {}, idempotencyKey);
}

export function useClockIn(onClockedIn?: (record: AttendanceRecord) => void) {
  const { workSites } = useIdentity().workspace;
  return useAction((_: void, key) => clockInHere(workSites, key), {
    refreshes: ['attendance'],
    onDone: (record) => record && onClockedIn?.(record),
  });
}
