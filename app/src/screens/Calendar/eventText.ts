import type { CalendarEvent } from '@groupware/core/calendar';
import { daysOfEvent } from '@groupware/core/calendar';
import { DAY, HOUR, MINUTE } from '@groupware/core/time';
import { t } from '../../i18n';
import { formatDay, formatInstant, formatTime } from '../../i18n/format';

/** The hours of an event within one day; days and hours for a longer one. */
export function describeSpan(event: CalendarEvent) {
  const { from, to } = daysOfEvent(event);
  if (event.allDay) {
    return from === to ? t('calendar.allDay') : `${formatDay(from)} – ${formatDay(to)}`;
  }
  return [event.start, event.end].map(from === to ? formatTime : formatInstant).join(' – ');
}

export function describeReminder(minutes: number | null) {
  if (minutes === null) return t('common.none');
  if (minutes === 0) return t('calendar.atStart');
  const lead = minutes * MINUTE;
  if (lead % DAY === 0) return t('calendar.daysBefore', { count: lead / DAY });
  if (lead % HOUR === 0) return t('calendar.hoursBefore', { count: lead / HOUR });
  return t('calendar.minutesBefore', { count: minutes });
}
