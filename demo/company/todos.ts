import type { NewTodo } from '@groupware/core/todos';
import type { Account } from '../accounts';
import { attachment } from './drive';
import type { Office } from './office';
import { boatByDay } from './pictures';

const add = (creator: Account, title: string, details: Partial<NewTodo> = {}) =>
  creator.post('/todos', { title, ...details });

export async function seedTodos({ people, today, workday }: Office) {
  const { ada, hana, lena, omar, priya, tom } = people;
  const labels = ['launch'];

  const brochure = await add(lena, 'Send the brochure to the printer', {
    assigneeId: omar.id,
    notes: '500 copies, on the same paper as last year.',
    due: workday(2),
    priority: 'high',
    labels,
    steps: [
      { title: 'Choose the cover', done: true },
      { title: 'Check the prices with Diego', done: true },
      { title: 'Approve the proof' },
    ],
    attachmentIds: [await attachment(lena, 'Cover.png', await boatByDay())],
  });
  await omar.post(`/todos/${brochure.id}/progress`, {
    done: 'Layout and prices',
    next: 'The printer’s proof',
  });
  await lena.post(`/todos/${brochure.id}/comments`, { text: '@Omar the new cover looks great.' });

  const certificate = await add(lena, 'Apply for the Tern 6 certificate', {
    assigneeId: priya.id,
    due: workday(1),
    priority: 'urgent',
    labels,
  });
  await priya.post(`/todos/${certificate.id}/extensions`, {
    due: workday(5),
    reason: 'The surveyor cannot come before next week.',
  });
  await add(lena, 'Fit the seats', { assigneeId: tom.id, due: workday(4), labels });
  await add(lena, 'Prepare the launch review', { due: today, priority: 'medium', labels });

  await add(omar, 'Return the fabric samples', { due: workday(-1) });
  await add(omar, 'Draw the stand for the boat show', { due: today, priority: 'medium', labels });
  await add(omar, 'Write the weekly update', { repeat: { rule: 'FREQ=WEEKLY;BYDAY=FR' } });
  await add(omar, 'Sketch a folding ladder', { priority: 'low', labels: ['ideas'] });
  const done = await add(omar, 'Photograph the sea trial', { labels });
  await omar.patch(`/todos/${done.id}`, { status: 'done' });
  await omar.delete(`/todos/${(await add(omar, 'Order business cards')).id}`);

  await add(hana, 'Run payroll', {
    repeat: { rule: 'FREQ=MONTHLY;BYMONTHDAY=20', nonWorkingDay: 'before' },
    priority: 'high',
  });
  await add(ada, 'Prepare Noor’s first day', { assigneeId: hana.id, due: workday(6) });
  await add(ada, 'Renew the yard’s insurance', { due: workday(8), dueTime: '12:00' });
  return { todo: brochure.id };
}
