import { readSchedule } from '@groupware/core/todos/quickAdd';
import { wallClock } from '../../../platform/clock';
import { quoted } from '../../../platform/sheets/cells';
import type { DateCell } from '../../../platform/sheets/dates';
import type { Draft, ReadContext } from '../draft';
import { knownZone } from '../zones';

/** What every kind of table reads alike. */

export function setTimeZone(draft: Draft, zone: string) {
  if (knownZone(zone)) draft.todo.timeZone = zone;
  else if (zone) draft.keepInNotes('Time zone', zone, 'is unknown');
}

export function setDue(draft: Draft, cell: string, date: DateCell, context: ReadContext) {
  const { todo } = draft;
  switch (date.kind) {
    case 'day':
      Object.assign(todo, { due: date.day, dueTime: date.time });
      if (date.yearIsGuessed) draft.dueWords = cell;
      break;
    case 'moment': {
      const { day, time } = wallClock(date.at, todo.timeZone ?? context.timeZone);
      Object.assign(todo, { due: day, dueTime: time });
      draft.dueWords = cell;
      break;
    }
    case 'impossible':
      draft.refuse(`${quoted(cell)} is not a day that exists.`);
      break;
    case 'words':
      draft.keepInNotes('Due', cell, 'cannot be read as a day');
  }
}

/** The day, time and repeat that words such as "every friday at 4pm" give, if they hold no more. */
export function readPhrase(draft: Draft, words: string, { today, withoutPhrases }: ReadContext) {
  const schedule = withoutPhrases ? undefined : readSchedule(words, today);
  if (schedule) draft.hasPhrase = true;
  return schedule;
}
