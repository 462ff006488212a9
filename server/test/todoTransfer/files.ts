import { readFileSync } from 'node:fs';

export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

/** Gives the whole response. */
export const sendFile = (member, content, query = '') =>
  member.send('POST', `/todos/import?${query}`, Buffer.from(content));

export const allTodos = async (member) => [
  ...(await member.list('/todos?limit=200')),
  ...(await member.list('/todos?status=done&limit=200')),
];

/** The fields that export and import must keep, in an order that does not depend on ids. */
export const essence = (todos) =>
  todos
    .map(
      ({
        title,
        notes,
        status,
        due,
        dueTime,
        dueAt,
        priority,
        labels,
        steps,
        repeat,
        ...rest
      }) => ({
        ...{ title, notes, status, due, dueTime, dueAt, priority, labels, repeat },
        remindBeforeMin: rest.remindBeforeMin,
        steps: steps.map(({ title, done }) => ({ title, done })),
      }),
    )
    .sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));

/** Imports into a new account. Gives the answer, and the account's to-dos by title. */
export async function importAnew(server, content, query) {
  const { admin } = await server.company({ timeZone: 'Europe/Berlin' });
  const { status, body } = await sendFile(admin, content, query);
  const todos = await allTodos(admin);
  const named = Object.fromEntries(todos.map((todo) => [todo.title, todo]));
  return { member: admin, status, body, todos, named };
}
