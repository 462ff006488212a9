import { expect } from 'vitest';

/** Ada, the admin, and Omar. */
export async function team(server, details) {
  const company = await server.company(details);
  return { company, ada: company.admin, omar: await company.hire('Omar Haddad') };
}

/** A to-do that Ada has given Omar, and its address. */
export async function assigned(server, fields = {}, details) {
  const people = await team(server, details);
  const todo = await people.ada.post('/todos', {
    title: 'Invoice',
    assigneeId: people.omar.id,
    ...fields,
  });
  return { ...people, todo, path: `/todos/${todo.id}` };
}

export const titles = async (member, query = '') =>
  (await member.list(`/todos?${query}`)).map(({ title }) => title);

/** A member's notifications about to-dos, oldest first. */
export const notices = async (member) =>
  (await member.list('/notifications')).filter(({ link }) => link.startsWith('/todos')).reverse();

export const noticeKinds = async (member) => (await notices(member)).map(({ kind }) => kind);

export async function expectStatus(answer, status) {
  expect((await answer).status).toBe(status);
}
