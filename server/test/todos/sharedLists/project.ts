import { createUser } from '../../../src/features/people';
import { transact } from '../../../src/platform/work';

export const idsOf = (...records) => records.map(({ id }) => id);

/** Lena's list, with Omar and then Priya in it. Ada, the admin, is not. */
export async function project(server, { inRoom = false, ...details } = {}) {
  const company = await server.company(details);
  const [lena, omar, priya] = await Promise.all(
    ['Lena Fischer', 'Omar Haddad', 'Priya Nair'].map((name) => company.hire(name)),
  );
  const memberIds = idsOf(omar, priya);
  const room = inRoom && (await lena.post('/rooms', { name: 'Launch', memberIds }));
  const people = room ? { roomId: room.id } : { memberIds };
  const list = await lena.post('/todo-lists', { name: 'Spring launch', ...people });
  return { company, ada: company.admin, lena, omar, priya, room, ...handlesOf(list, lena) };
}

export const handlesOf = (list, owner) => ({
  list,
  path: `/todo-lists/${list.id}`,
  add: (title, fields = {}, creator = owner) =>
    creator.post('/todos', { title, listId: list.id, ...fields }),
  todos: (member = owner, query = '') => member.list(`/todos?listId=${list.id}&${query}`),
  order: async (member = owner, query = '') =>
    (await member.list(`/todos?listId=${list.id}&${query}`)).map(({ title }) => title),
});

export const pathOf = ({ id }, action = '') => `/todos/${id}${action && `/${action}`}`;

export const finish = (member, todo) => member.patch(pathOf(todo), { status: 'done' });

export const leaveCompany = (admin, { id }) =>
  admin.post('/appointments', { userId: id, kind: 'exit', effective: '2027-03-01' });

/** The ids of colleagues who never sign in, and so need no password to be hashed. */
export const addColleagues = (server, { workspace }, count) =>
  transact(server.platform, async (work) => {
    const ids = [];
    for (let n = 0; n < count; n++) {
      const details = {
        name: `Colleague ${n}`,
        email: `colleague${n}@example.test`,
        timeZone: 'UTC',
      };
      ids.push(
        (await createUser(work, { ...details, workspaceId: workspace.id, role: 'employee' })).id,
      );
    }
    return ids;
  });

/** A member's notifications about to-dos and lists, oldest first. */
export const told = async (member) =>
  (await member.list('/notifications')).filter(({ link }) => link.startsWith('/todo')).reverse();

export const toldKinds = async (member) => (await told(member)).map(({ kind }) => kind);
