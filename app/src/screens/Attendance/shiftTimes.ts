import type { ShiftTimes } from '@groupware/core/attendance';
import { wholeMinutes } from '@groupware/core/attendance';
import { LONG_DAY_MINUTES } from '@groupware/core/payroll';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { addDays, utcDate } from '@groupware/core/time';
import { confirm } from '../../components/overlays/prompts';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';
import { formatMinutes } from '../../i18n/quantities';

export function formatShift({ inTime, outTime }: Pick<ShiftTimes, 'inTime' | 'outTime'>) {
  const from = formatTimeOfDay(inTime);
  if (outTime === null) return t('attendance.rangeOpen', { from });
  const range = outTime < inTime ? 'attendance.rangeOvernight' : 'attendance.range';
  return t(range, { from, to: formatTimeOfDay(outTime) });
}

/** A long shift that ends on the next day is more often 05:00 typed for 17:00, so it is asked about. */
export async function isMeant(date: Day, inTime: TimeOfDay, outTime?: TimeOfDay | null) {
  if (!outTime || outTime >= inTime) return true;
  const [start, end] = [utcDate(date, inTime), utcDate(addDays(date, 1), outTime)];
  const minutes = wholeMinutes(start.getTime(), end.getTime());
  if (minutes <= LONG_DAY_MINUTES) return true;
  return confirm({
    title: t('attendance.longTitle', { duration: formatMinutes(minutes) }),
    message: formatShift({ inTime, outTime }),
    confirmLabel: t('attendance.longConfirm'),
  });
}
