import type { AttendanceRecord } from '@groupware/core/attendance';
import { isTooRoughToTell } from '@groupware/core/attendance';
import type { WorkSite } from '@groupware/core/workspace';
import { clockIn } from '../../api/attendance';
import { confirm } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { readPosition } from '../../helpers/location';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatMetres } from '../../i18n/quantities';

/** A clock-in cannot be repeated, so one that a rough location would spoil is asked about first. */
async function clockInHere(sites: WorkSite[], idempotencyKey: string) {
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
