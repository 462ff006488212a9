import { DAY } from '@groupware/core/time';
import type { EventRow } from './tables';
import { currentTurn } from './turns';

export type Start = Pick<EventRow, 'startsAt' | 'allDay'>;
type Times = Start & Pick<EventRow, 'endsAt'>;

/** What attendees must know of an edit. It holds none of the event's words. */
export interface Changes {
  /** Of a series, its next turn. */
  times?: { was: Times; now: Times };
  place?: boolean;
  repeat?: 'began' | 'changed' | 'ended';
}

const REPEAT_NEWS = {
  began: 'Now repeats',
  changed: 'Its repeat has changed',
  ended: 'No longer repeats',
};

export function changesBetween(before: EventRow, after: EventRow, now: number) {
  const timesOfNext = (event: EventRow): Times => {
    const { startsAt, endsAt, allDay } = currentTurn(event, now);
    return { startsAt, endsAt, allDay };
  };
  const changes: Changes = {};
  if ((['startsAt', 'endsAt', 'allDay'] as const).some((key) => before[key] !== after[key])) {
    changes.times = { was: timesOfNext(before), now: timesOfNext(after) };
  }
  if (before.place !== after.place) changes.place = true;
  if (before.rule !== after.rule) {
    changes.repeat = !before.rule ? 'began' : after.rule ? 'changed' : 'ended';
  }
  return Object.keys(changes).length > 0 ? changes : undefined;
}

export const describeStart = ({ allDay, startsAt }: Start, timeZone: string) =>
  new Date(startsAt).toLocaleString('en-GB', {
    dateStyle: 'medium',
    ...(allDay ? { timeZone: 'UTC' } : { timeStyle: 'short', timeZone }),
  });

export function describeChanges(changes: Changes, { place }: EventRow, timeZone: string) {
  return [
    ...(changes.times ? describeMove(changes.times, timeZone) : []),
    changes.place && (place ? `Now at ${place}` : 'It has no place now'),
    changes.repeat && REPEAT_NEWS[changes.repeat],
  ];
}

function describeMove({ was, now }: NonNullable<Changes['times']>, timeZone: string) {
  const start = (times: Times) => describeStart(times, timeZone);
  const end = ({ allDay, endsAt }: Times) =>
    describeStart({ allDay, startsAt: endsAt - (allDay ? DAY : 0) }, timeZone);
  const lengthOf = ({ startsAt, endsAt }: Times) => endsAt - startsAt;
  const isResized = was.allDay === now.allDay && lengthOf(was) !== lengthOf(now);
  const hasNewEnd = isResized && was.endsAt !== now.endsAt;
  const hasNewStart = start(was) !== start(now);
  return [
    hasNewStart && `Now ${start(now)}${now.allDay ? ', all day' : ''} (was ${start(was)})`,
    hasNewEnd && `Now ends ${end(now)} (was ${end(was)})`,
    !hasNewStart && !hasNewEnd && `Next on ${start(now)}`,
  ];
}
