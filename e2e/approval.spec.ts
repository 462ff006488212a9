import { button, choice, expect, field, fill, scene, sheet, tab, test, text } from './support';

test('check 7: a two-step approval rejected at step 1 never notifies step 2', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const lena = await company.hire('Lena Fischer');
  const tom = await company.hire('Tom Okafor');

  const author = await phone(omar, '/approvals');
  await expect(text(author, 'Nothing here yet')).toBeVisible();
  await scene(author, 'approvals-empty');
  await button(author, 'New document').click();
  await button(author, 'Purchase request').click();
  await expect(field(author, 'Details')).toHaveValue(/^Item:/);
  await fill(author, { Title: 'New laptop', Details: 'Item: laptop\nPrice: 1,200' });
  await button(author, 'Approvers').click();
  await choice(author, 'Lena Fischer').click();
  await choice(author, 'Tom Okafor').click();
  await button(author, 'Done').click();
  await scene(author, 'approval-form');
  await button(author, 'Save draft').click();
  await expect(text(author, '2. Tom Okafor')).toBeVisible();
  await scene(author, 'approval-draft');
  await button(author, 'Submit').click();
  await expect(button(author, 'Withdraw')).toBeVisible();

  const approver = await phone(lena, '/approvals');
  await expect(text(approver, 'Step 1 of 2: Lena Fischer')).toBeVisible();
  await scene(approver, 'approvals-waiting');
  await button(approver, 'New laptop').click();
  await scene(approver, 'approval-turn');
  await button(approver, 'Reject').click();
  await fill(approver, { Comment: 'Not this quarter' });
  await button(sheet(approver), 'Reject').click();

  await expect(text(author, 'Not this quarter')).toBeVisible();
  await expect(text(author, 'Not reached')).toBeVisible();
  await scene(author, 'approval-rejected');
  expect(await omar.list('/approvals')).toMatchObject([{ state: 'rejected' }]);
  expect(await tom.list('/notifications')).toEqual([]);

  await approver.goBack();
  await expect(text(approver, 'Nothing here yet')).toBeVisible();
  await tab(approver, 'Decided').click();
  await expect(button(approver, 'New laptop')).toContainText('Rejected');
});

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
  await button(page, /1 waiting for you/).click();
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
