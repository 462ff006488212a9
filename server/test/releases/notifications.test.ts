import { expect, test } from 'vitest';
import { present, readingAs } from '../../src/features/notifications/wording';
import { everyUser } from '../../src/features/people';
import { newId } from '../../src/platform/ids';
import { scopeOf } from '../../src/platform/work';
import { restoreRelease, withDatabase } from './restore';

const storedIn = (db) => db.selectFrom('notifications').selectAll().orderBy('id').execute();

/** Changes what 0.1.0 stored, upgrades, and gives its rows before and as their readers get them. */
async function upgrade(change = () => undefined) {
  const { server } = await restoreRelease('0.1.0');
  const before = await withDatabase(server, async (db) => {
    await change(db, await storedIn(db));
    return storedIn(db);
  });
  await server.listen();
  const scope = scopeOf(server.platform);
  const stored = await storedIn(scope.db);
  const worded = [];
  for (const user of await everyUser(scope.db).execute()) {
    const theirs = stored.filter(({ userId }) => userId === user.id);
    worded.push(...(await present(readingAs(scope, user), theirs)));
  }
  return { before, stored, after: worded.sort((a, b) => (a.id < b.id ? -1 : 1)) };
}

const sentencesOf = ({ id, kind, refId, title, body, link, read }) => {
  return { id, kind, refId, title, body, link: link.split('?')[0], read: Boolean(read) };
};

test('every notification of 0.1.0 reads as it did', async () => {
  const { before, after } = await upgrade(async (db, rows) => {
    const like = (kind, changes) => ({
      ...rows.find((row) => row.kind === kind),
      id: newId(),
      ...changes,
    });
    const given = like('todo_assigned');
    const other = await db
      .selectFrom('todos')
      .selectAll()
      .where('assigneeId', '=', given.userId)
      .where('id', '!=', given.refId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow();
    const room = rows.findLast(({ link }) => link.startsWith('/rooms'));
    const community = { title: 'You now own Sailing club', kind: 'community_owner' };
    const unseeded = [
      {
        title: 'Lena Fischer gave you 12 to-dos',
        body: `${given.body}, ${other.title}`,
        link: '/todos',
      },
      { kind: 'todo_reminder', title: 'Reminder' },
      {
        kind: 'todo_unassigned',
        refId: newId(),
        title: 'Lena Fischer took a to-do back',
        link: '/todos',
      },
      {
        kind: 'event_cancelled',
        refId: newId(),
        title: 'Ada Park cancelled “Picnic”',
        body: '5 Mar 2027',
        link: '/calendar',
      },
      {
        kind: 'sign_in_locked',
        title: 'Your sign-in was locked',
        body: 'Change it.',
        link: '/activity',
      },
    ].map((changes) => like('todo_assigned', changes));
    unseeded.push(
      like('community_request', community),
      like('community_decision', { title: 'Your request to join Sailing club was declined' }),
      like('appointment', { title: 'Your hire was cancelled' }),
      like('attendance_corrected', {
        refId: newId(),
        title: 'Your attendance on 3 Feb 2027 was removed',
        body: '',
      }),
      {
        ...room,
        id: newId(),
        kind: 'room_handed_over',
        refId: room.link.split('/')[2],
        title: 'Lena Fischer made you the owner of Tern 6 team',
        body: '',
      },
    );
    await db.insertInto('notifications').values(unseeded).execute();
  });
  expect(after.map(sentencesOf)).toEqual(before.map(sentencesOf));
});

test('text that was withdrawn before the upgrade does not survive it, and no row goes', async () => {
  const withdrawn = ['send the brochure to', 'new cover', 'two marinas', 'Well done', 'Boat show'];
  const { before, stored, after } = await upgrade(async (db) => {
    const holding = (column, index) => [column, 'like', `%${withdrawn[index]}%`];
    await db
      .updateTable('messages')
      .set({ text: '', deleted: 1 })
      .where(...holding('text', 0))
      .execute();
    await db
      .deleteFrom('todoEntries')
      .where(...holding('content', 1))
      .execute();
    await db
      .updateTable('postComments')
      .set({ text: '@Lena, call me', editedAt: Date.parse('2027-03-02') })
      .where(...holding('text', 2))
      .execute();
    await db
      .deleteFrom('postComments')
      .where(...holding('text', 3))
      .execute();
    await db
      .deleteFrom('events')
      .where(...holding('title', 4))
      .execute();
  });
  expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  for (const text of withdrawn) {
    expect(JSON.stringify(before)).toContain(text);
    expect(JSON.stringify([stored, after])).not.toContain(text);
  }
  expect(after.filter(({ kind }) => kind === 'mention')).toMatchObject([
    { title: 'Sofia Rossi mentioned you', body: '@Lena, call me' },
    { title: 'Lena Fischer mentioned you on a to-do', body: '' },
    { title: 'Lena Fischer mentioned you', body: '' },
  ]);
});
