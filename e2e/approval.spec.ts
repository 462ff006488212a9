import { button, expect, scene, test, text } from './support';

test('requests for leave and for more time wait beside documents', async ({ server, phone }) => {
  const company = await server.company();
  const { admin } = company;
  const omar = await company.hire('Omar Haddad');
  const year = new Date().getFullYear() + 1;
  await omar.post('/leave/requests', {
    type: 'annual',
    start: `${year}-03-06`,
    end: `${year}-03-10`,
  });
  const page = await phone(admin, '/services');
  await button(page, /Approval 1 waiting for you/).click();
  await expect(text(page, 'Omar Haddad')).toBeVisible();
  await expect(text(page, 'Nothing here yet')).toBeHidden();

  const { id } = await omar.post('/approvals', { title: 'New laptop', approverIds: [admin.id] });
  await omar.post(`/approvals/${id}/submit`);
  await expect(button(page, /Step 1 of 1/)).toBeVisible();

  const todo = await admin.post('/todos', {
    title: 'Count stock',
    assigneeId: omar.id,
    due: `${year}-03-01`,
  });
  await omar.post(`/todos/${todo.id}/extensions`, { due: `${year}-03-20`, reason: 'On leave' });
  await expect(button(page, /Count stock/)).toBeVisible();
  await scene(page, 'approvals-with-leave');
});
