import type { NewTodo } from '@groupware/core/todos';
import type { Office } from './office';

/** The launch of a boat, half done, in a list that follows its team's room. */
export async function seedLaunchList({ people, today, workday }: Office, roomId: string) {
  const { ada, diego, lena, minji, omar, priya, tom } = people;
  const { id: listId } = await lena.post('/todo-lists', { name: 'Tern 6 launch', roomId });

  async function section(name: string) {
    const { id: sectionId } = await lena.post(`/todo-lists/${listId}/sections`, { name });
    return (title: string, assignee?: { id: string }, details: Partial<NewTodo> = {}) =>
      lena.post('/todos', { title, listId, sectionId, assigneeId: assignee?.id, ...details });
  }
  const [boat, show, sales] = [
    await section('Boat'),
    await section('Boat show'),
    await section('Dealers'),
  ];

  const charger = await boat('Wire the shore charger', minji, { due: workday(-1) });
  await minji.post(`/todos/${charger.id}/progress`, { blockedBy: 'The cable is held at customs' });
  await boat('Varnish the deck', tom, {
    due: workday(1),
    steps: [
      { title: 'Sand', done: true },
      { title: 'First coat', done: true },
      { title: 'Second coat' },
    ],
  });
  await boat('Sign off the stability test', priya, { due: workday(7), priority: 'high' });

  const banners = await show('Design the banners', omar, { due: workday(3) });
  await diego.post(`/todos/${banners.id}/comments`, { text: 'Could one show the boat at night?' });
  await show('Book the trailer', undefined, { due: today, priority: 'urgent' });
  await show('Print the price cards', undefined, { due: workday(9) });
  await show('Write the opening speech', ada, { due: workday(12) });

  await sales('Send dealers the price list', diego, { due: workday(-2) });
  await sales('Plan the test drives', diego, { due: workday(10) });
  await sales('Film a walk-round', undefined, { due: workday(11) });

  const finished = [
    [boat, 'Launch the hull', tom],
    [boat, 'Install the batteries', minji],
    [boat, 'Weigh the boat', priya],
    [boat, 'Test the range at 5 knots', minji],
    [show, 'Reserve the stand', lena],
    [show, 'Choose the colours', omar],
    [sales, 'Agree the launch price', ada],
    [sales, 'Invite the dealers', diego],
  ] as const;
  for (const [add, title, person] of finished) {
    await person.patch(`/todos/${(await add(title, person)).id}`, { status: 'done' });
  }
  return { list: listId };
}
