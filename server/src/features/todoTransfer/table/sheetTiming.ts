import { NON_WORKING_DAY_CHOICES, REPEAT_BASES } from '@groupware/core/repeats';
import type { Schedule } from '@groupware/core/todos/quickAdd';
import { quoted, saysNothing } from '../../../platform/sheets/cells';
import { readDate, readTime } from '../../../platform/sheets/dates';
import { keyword } from '../../../platform/sheets/headings';
import type { Draft, ReadContext } from '../draft';
import { headingOf } from './columns';
import type { Cell, ColumnName } from './columns';
import { readPhrase, setDue, setTimeZone } from './schedule';

const saysNo = (cell: string) => saysNothing(cell) || ['no', 'never'].includes(keyword(cell));

/** A sheet row's day, time, repeat and reminder. */
export function readTiming(draft: Draft, cell: Cell, context: ReadContext) {
  const { todo } = draft;
  setTimeZone(draft, cell('timeZone'));
  setDue(draft, cell('due'), readDate(cell('due'), context), context);
  if (!saysNothing(cell('dueTime'))) {
    const time = readTime(cell('dueTime'));
    if (time && todo.due) todo.dueTime = time;
    else draft.keepInNotes('Time', cell('dueTime'), time ? 'has no day' : 'is not a time');
  }
  if (!saysNo(cell('repeat'))) readRepeat(draft, cell, context);
  readReminder(draft, cell('remindBeforeMin'));
}

function readRepeat(draft: Draft, cell: Cell, context: ReadContext) {
  function choiceIn<Choice extends string>(name: ColumnName, choices: readonly Choice[]) {
    const choice = choices.find((each) => each === keyword(cell(name)));
    if (!choice && !saysNothing(cell(name))) {
      const fault = `is none of ${choices.join(', ')}`;
      draft.leaveOut(headingOf(name), `${headingOf(name)} ${quoted(cell(name))} ${fault}.`);
    }
    return choice;
  }
  const rule = cell('repeat');
  const from = choiceIn('repeatFrom', REPEAT_BASES);
  const nonWorkingDay = choiceIn('nonWorkingDay', NON_WORKING_DAY_CHOICES);
  const start = readDate(cell('anchor'), context);
  if (start.kind === 'day') draft.todo.anchor = start.day;

  const phrase = rule.includes('=') ? undefined : readPhrase(draft, rule, context);
  if (!phrase?.repeat) return draft.setRepeat({ rule, from, nonWorkingDay });
  const { due, dueTime } = draft.todo;
  draft.formerly = { due, dueTime, dueWords: draft.dueWords, repeat: phrase.repeat };
  draft.setRepeat({
    ...phrase.repeat,
    ...(from && { from }),
    ...(nonWorkingDay && { nonWorkingDay }),
  });
  fillFromPhrase(draft, rule, phrase);
}

/** "Every friday at 4pm" also gives a time, and may give a first day. The row's own come first. */
function fillFromPhrase(draft: Draft, words: string, { due, dueTime }: Schedule) {
  const { todo } = draft;
  if (dueTime && todo.dueTime && dueTime !== todo.dueTime) {
    draft.leaveOut(
      'Repeat',
      `Repeat ${quoted(words)} names another time than the row, whose own is used.`,
    );
  }
  todo.dueTime ??= dueTime;
  if (due && !todo.due) [todo.due, draft.dueWords] = [due, words];
}

function readReminder(draft: Draft, cell: string) {
  const { todo } = draft;
  const field = headingOf('remindBeforeMin');
  if (/^\d+([.,]0+)?$/.test(cell)) todo.remindBeforeMin = parseInt(cell);
  else if (!saysNo(cell)) draft.leaveOut(field, `${quoted(cell)} is not a number of minutes.`);
  // Left blank it is the default, except in our own export, which gives every reminder.
  else if (todo.dueTime && (cell || draft.sourceId)) todo.remindBeforeMin = null;
}
