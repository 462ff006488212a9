import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Month } from '@groupware/core/months';
import { inBatches } from '../../platform/database';
import { csvHeader, csvRows } from '../../platform/sheets/write';
import type { Acting, Scope } from '../../platform/work';
import { everyUser } from '../people';
import { timesOf } from './presenting';
import { paidMinutes, recordsIn } from './totals';

const HEADINGS = [
  ...['Name', 'E-mail', 'Date', 'Clock-in', 'Clock-out', 'Time zone'],
  ...['Minutes', 'Worked minutes', 'Overtime minutes', 'Outside site', 'Correction'],
];

/** Everyone's days of a month as CSV, by name and day, a few people at a time. */
export async function* writeTimesheet(scope: Acting<Scope>, month: Month, unpaidBreakMin: number) {
  const everyone = await everyUser(scope.db)
    .where('workspaceId', '=', scope.actor.workspaceId)
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const { worked, overtime } = paidMinutes(unpaidBreakMin);
  yield csvHeader(HEADINGS);
  for (const people of inBatches(everyone, 50)) {
    const ids = people.map(({ id }) => id);
    const records = await recordsIn(scope, month)
      .selectAll()
      .select([worked.as('worked'), overtime.as('overtime')])
      .where('userId', 'in', ids)
      .orderBy('date')
      .execute();
    yield csvRows(
      people.flatMap(({ id, name, email }) =>
        records
          .filter(({ userId }) => userId === id)
          .map((row) => {
            const { inTime, outTime } = timesOf(row);
            return [
              ...[name, email, row.date, inTime, outTime, row.timeZone],
              ...[row.minutes, row.worked, row.overtime],
              ...[row.outsideSite ? 'yes' : 'no', row.correctionNote],
            ];
          }),
      ),
    );
    await nextTurn();
  }
}
