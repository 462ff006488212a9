import { HOUR, MINUTE } from '@groupware/core/time';
import type { Priority } from '@groupware/core/todos';
import { momentOf, wallClock } from '../../../platform/clock';
import { quoted } from '../../../platform/sheets/cells';
import { datesIn, settleDateOrder } from '../../../platform/sheets/dateOrder';
import { readDate } from '../../../platform/sheets/dates';
import type { DateCell } from '../../../platform/sheets/dates';
import { keyword } from '../../../platform/sheets/headings';
import type { Table } from '../../../platform/sheets/table';
import { minutesOf, setReminder } from '../alarms';
import { Draft } from '../draft';
import type { ReadContext } from '../draft';
import { moveRuleToDueDay } from '../startRule';
import { foldSubTasks } from '../subTasks';
import { knownZone } from '../zones';
import { readLabels } from './cells';
import { numberIn } from './scales';
import { setDue, setTimeZone } from './schedule';

const COLUMNS = [
  ...['listname', 'title', 'tags', 'content', 'startdate', 'duedate', 'reminder', 'repeat'],
  ...['priority', 'status', 'completedtime', 'timezone', 'isallday', 'isfloating'],
  ...['taskid', 'parentid'],
] as const;
type Cell = (name: (typeof COLUMNS)[number]) => string;

/** Columns about TickTick's own display, which nobody would miss. */
const NOISE = [
  'kind',
  'projectkind',
  'ischecklist',
  'createdtime',
  'order',
  'columnorder',
  'viewmode',
];

const PRIORITY_BY_NUMBER: Partial<Record<number, Priority>> = { 1: 'low', 3: 'medium', 5: 'high' };
const [OPEN, DONE, ARCHIVED, GIVEN_UP] = [0, 1, 2, -1];
const CHECKLIST_ITEM = /^\s*([▫▪])\ufe0f?(.*)$/;
const DURATION = /-?P(?=T?\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?/g;

export const isTickTick = (header: string[]) =>
  ['listname', 'ischecklist'].every((name) => header.map(keyword).includes(name));

const isTrue = (cell: string) => ['true', 'y', 'yes', '1', 'wahr', 'vrai'].includes(keyword(cell));

/** TickTick's backup, which holds all of an account's lists. */
export function readTickTick({ header, rows }: Table, given: ReadContext) {
  const names = header.map(keyword);
  const dates = ['startdate', 'duedate', 'completedtime'].flatMap((name) =>
    datesIn(rows, names.indexOf(name), true),
  );
  const context = { ...given, dateOrder: settleDateOrder(dates, given.dateOrder) };

  const items = rows.map(({ number, cells, fault }) => {
    const cell: Cell = (name) => cells[names.indexOf(name)]?.trim() ?? '';
    if (fault) return { draft: new Draft(number, '').refuse(fault) };
    return {
      draft: readTask(number, cell, context),
      id: cell('taskid'),
      parentId: cell('parentid'),
    };
  });
  const readColumns = [...COLUMNS, ...NOISE].map((name) => names.indexOf(name));
  return { drafts: foldSubTasks(items), readColumns };
}

function readTask(row: number, cell: Cell, context: ReadContext) {
  const lines = cell('content').split('\n');
  const notes = lines.filter((line) => !CHECKLIST_ITEM.test(line)).join('\n');
  const draft = new Draft(row, cell('title'), notes.trim());
  for (const line of lines) {
    const [, mark, title] = CHECKLIST_ITEM.exec(line) ?? [];
    if (title?.trim()) draft.addStep(title.trim(), mark === '▪');
  }
  draft.sourceList = cell('listname');
  draft.addLabels(readLabels(cell('tags')));
  readScales(draft, cell, context);
  readTiming(draft, cell, context);
  return draft;
}

function readScales(draft: Draft, cell: Cell, context: ReadContext) {
  const { todo } = draft;
  const [priority, status] = [numberIn(cell('priority')), numberIn(cell('status'))];
  todo.priority = PRIORITY_BY_NUMBER[priority];
  if (priority !== 0 && !todo.priority) draft.keepOffScale('Priority', cell('priority'));

  if (status === DONE || status === ARCHIVED) {
    todo.status = 'done';
    todo.doneAt = epochOf(readDate(cell('completedtime'), context), context.timeZone);
  } else if (status === GIVEN_UP) draft.refuse(`${quoted(todo.title)} is marked “Won’t do”.`);
  else if (status !== OPEN) draft.keepOffScale('Status', cell('status'));
}

/** A spreadsheet that saves the backup again may have dropped the offsets. */
function epochOf(date: DateCell, timeZone: string) {
  if (date.kind === 'moment') return date.at;
  if (date.kind === 'day') return date.at ?? momentOf(date.day, date.time ?? '00:00', timeZone);
}

function readTiming(draft: Draft, cell: Cell, context: ReadContext) {
  const { todo } = draft;
  const written = cell('duedate') || cell('startdate');
  const date = readDate(written, context);
  const zone = knownZone(cell('timezone')) ? cell('timezone') : context.timeZone;
  const dueAt = epochOf(date, zone);
  if (cell('repeat')) draft.setRepeat({ rule: cell('repeat').replace(/^RRULE:/i, '') });
  if (dueAt === undefined) return setDue(draft, written, date, context);

  const isBareDay = date.kind === 'day' && !date.time && date.at === undefined;
  const isAllDay = isTrue(cell('isallday')) || isBareDay;
  // An all-day date is midnight in the row's zone. If that is unknown, it is the nearest midnight.
  const slack = isAllDay && zone !== cell('timezone') ? 12 * HOUR : 0;
  const due = wallClock(dueAt + slack, zone);
  todo.due = due.day;
  if (!isAllDay) todo.dueTime = due.time;
  // A floating time is the same on every clock.
  if (!isAllDay && !isTrue(cell('isfloating'))) setTimeZone(draft, cell('timezone'));

  const startAt = epochOf(readDate(cell('startdate'), context), zone) ?? dueAt;
  const start = wallClock(startAt + slack, zone);
  if (startAt < dueAt) {
    const shown = isAllDay ? start.day : `${start.day} ${start.time}`;
    draft.keepInNotes('Start', shown, 'has no field of its own');
    moveRuleToDueDay(draft, start.day, due.day);
  }
  const alarms = cell('reminder').match(DURATION) ?? [];
  const lead = Math.round((dueAt - startAt) / MINUTE);
  setReminder(
    draft,
    alarms.map((alarm) => minutesOf(alarm) - lead),
  );
  if (cell('reminder') && alarms.length === 0) {
    draft.leaveOut('Reminder', `Reminder ${quoted(cell('reminder'))} cannot be read.`);
  }
}
