import { expect, test } from 'vitest';
import { newId } from '../../src/platform/ids';
import { restoreRelease, withDatabase } from './restore';

test('the to-dos of a repeat that 0.1.0 stored become one series', async () => {
  const { server } = await restoreRelease('0.1.0');
  const ids = [newId(), newId(), newId()];
  await withDatabase(server, async (db) => {
    const repeats = db.selectFrom('todos').selectAll().where('series', 'is not', null);
    const row = await repeats.executeTakeFirstOrThrow();
    const chain = ids.map((id, turn) => ({ ...row, id, nextId: ids[turn + 1] ?? null }));
    await db.insertInto('todos').values(chain).execute();
  });
  await server.listen();
  const inSeries = server.platform.db.selectFrom('todos').where('seriesId', 'is not', null);
  expect(await inSeries.select(['id', 'seriesId']).orderBy('id').execute()).toEqual(
    ids.map((id) => ({ id, seriesId: ids[0] })),
  );
});
