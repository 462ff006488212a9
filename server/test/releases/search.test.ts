import { SEARCH_KINDS } from '@groupware/core/search';
import { expect, test } from 'vitest';
import { restoreRelease } from './restore';

test('every kind of record that 0.1.0 stored is found', async () => {
  const { server, token, answers } = await restoreRelease('0.1.0');
  await server.listen();
  const member = server.as(token);
  const listed = (address) =>
    Object.entries(answers).flatMap(([path, { items }]) => (address.test(path) && items) || []);
  const stored = {
    todo: listed(/^\/todos$/).map(({ id, title }) => [id, title]),
    message: listed(/^\/rooms\/.+\/messages/)
      .filter(({ kind, text }) => kind === 'text' && text)
      .map(({ id, text }) => [id, text]),
    mail: listed(/^\/mail/).map(({ id, body }) => [id, body]),
    post: listed(/^\/posts$/).map(({ id, excerpt }) => [id, excerpt]),
    file: (await filesUnder(member)).map(({ id, name }) => [id, name]),
    event: listed(/^\/events/).map(({ id, title }) => [id, title]),
    person: listed(/^\/people$/).map(({ id, name }) => [id, name]),
  };
  for (const kind of SEARCH_KINDS) {
    expect(stored[kind].length, kind).toBeGreaterThan(0);
    for (const [id, text] of stored[kind]) {
      const query = new URLSearchParams({ kind, q: text.slice(1, 30).toUpperCase() });
      expect(await member.list(`/search?${query}`), text).toContainEqual(
        expect.objectContaining({ id }),
      );
    }
  }
});

async function filesUnder(member, query = '') {
  const entries = await member.list(`/files?${query}`);
  const below = entries.map((entry) =>
    entry.kind === 'file' ? entry : filesUnder(member, `folderId=${entry.id}`),
  );
  return (await Promise.all(below)).flat();
}
