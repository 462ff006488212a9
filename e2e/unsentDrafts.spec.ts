import { textsIn } from '../server/test/chat/talk';
import { upload } from '../server/test/support/files';
import { button, expect, field, fill, scene, sheet, signIn, tab, test, text } from './support';
import { bubble, fromMenu, launchRoom, send } from './support/chat';
import { controlSocket, holdAnswers, holdCalls, loseAnswer } from './support/link';

const subjectsOf = async (member) => (await member.list('/mail')).map(({ subject }) => subject);

test('a mail is delivered once, and a slow one leaves the next alone', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const ben = await company.hire('Ben Okafor');
  const page = await phone(company.admin, '/mail');
  const write = async (values) => {
    await button(page, 'Write a mail').click();
    await fill(page, values);
  };
  async function sendAndWriteNext(subject, next) {
    await fill(page, { To: ben.email, Subject: subject });
    await button(page, 'Send').click();
    await button(page, 'Back').click();
    await write({});
    await expect(field(page, 'Subject')).toHaveValue('');
    await fill(page, { Subject: next });
  }

  await write({ Cc: 'boss@example.test' });
  await button(page, 'Back').click();
  await write({});
  await expect(text(page, 'Draft restored')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(text(page, 'boss@example.test')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(text(page, 'boss@example.test')).toBeVisible();
  await button(page, 'Discard').click();

  await loseAnswer(page, 'POST /mail');
  await fill(page, { To: ben.email, Subject: 'Lost' });
  await button(page, 'Send').click();
  await expect(text(page, 'Offline, try again')).toBeVisible();
  await page.goto(`${server.url}/app/mail`);
  await write({});
  await expect(text(page, 'It may have been sent already')).toBeVisible();
  await scene(page, 'unsent-mail-restored');
  await button(page, 'Send').click();

  await write({});
  const slow = await holdAnswers(page, 'POST /mail');
  await sendAndWriteNext('Slow', 'Next');
  slow.release();
  await expect(text(page, 'Sending the last one')).toBeHidden();
  await expect(field(page, 'Subject')).toHaveValue('Next');

  const doomed = await holdCalls(page, 'POST /mail');
  await sendAndWriteNext('Cut', 'Last');
  doomed.drop();
  await expect(text(page, 'is kept as a draft')).toBeVisible();
  await scene(page, 'unsent-mail-another');
  await button(page, 'Show').click();
  await expect(field(page, 'Subject')).toHaveValue('Cut');
  await button(page, 'Send').click();
  await write({});
  await expect(field(page, 'Subject')).toHaveValue('Last');
  expect(await subjectsOf(ben)).toEqual(['Cut', 'Slow', 'Lost']);
});

test('an old edit does not replace what another device has saved', async ({ server, phone }) => {
  const company = await server.company();
  const [ada, ben] = [company.admin, await company.hire('Ben Okafor')];
  const first = { to: [ben.email], subject: 'Plan', body: 'First thoughts' };
  const { id } = await ada.post('/mail/drafts', first);
  const saveElsewhere = (changes) => ada.put(`/mail/drafts/${id}`, { ...first, ...changes });
  const page = await phone(ada, `/mail/compose?mode=draft&id=${id}`);
  await fill(page, { Message: 'Old edit' });
  await saveElsewhere({ body: 'Second thoughts' });
  await button(page, 'Use the newer version').click();
  await expect(field(page, 'Message')).toHaveValue('Second thoughts');

  await fill(page, { Subject: 'Launch plan' });
  await page.goto(`${server.url}/app/mail`);
  await saveElsewhere({ body: 'It is attached', attachmentIds: [await upload(ada, 'Plan.txt')] });
  await tab(page, 'Drafts').click();
  await button(page, /Plan/).click();
  await expect(text(page, 'A newer version has been saved')).toBeVisible();
  await scene(page, 'unsent-mail-outdated');
  await button(page, 'Save draft').click();
  await expect(text(page, 'Choose which version to keep')).toBeVisible();
  await button(page, 'Apply my changes to it').click();
  await button(page, 'Send').click();
  await expect
    .poll(() => ben.list('/mail'))
    .toMatchObject([
      { subject: 'Launch plan', body: 'It is attached', attachments: [{ name: 'Plan.txt' }] },
    ]);
});

test('an edit of a post, community or document meets a newer version with a choice', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const club = await admin.post('/communities', { name: 'First' });
  const post = await admin.post('/posts', { communityId: club.id, body: 'First' });
  const doc = await admin.post('/approvals', { title: 'First' });
  const page = await phone(admin, '/');
  for (const [path, opening, label, name] of [
    [`/posts/${post.id}`, ['More for the post', 'Edit'], 'Text', 'body'],
    [`/communities/${club.id}`, ['More for this community', 'Edit'], 'Name', 'name'],
    [`/approvals/${doc.id}`, ['Edit'], 'Title', 'title'],
  ]) {
    await page.goto(`${server.url}/app${path}`);
    for (const step of opening) await button(page, step).click();
    await fill(page, { [label]: 'Mine' });
    const slow = await holdCalls(page, `PATCH ${path}`);
    await button(sheet(page), 'Save').click();
    await slow.held;
    await admin.patch(path, { [name]: 'Newer' });
    slow.release();
    await expect(text(sheet(page), /^Newer/)).toBeVisible();
    await scene(page, `unsent-newer-${name}`);
    expect((await admin.get(path))[name]).toBe('Newer');
    await button(sheet(page), 'Apply my changes to it').click();
    await button(sheet(page), 'Save').click();
    await expect.poll(async () => (await admin.get(path))[name]).toBe('Mine');
  }
});

test('a slow comment leaves the next one alone, and a failed one comes back', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const [general] = await admin.list('/communities');
  const post = await admin.post('/posts', { communityId: general.id, body: 'Office closed' });
  const todo = await admin.post('/todos', { title: 'Lock up' });
  const page = await phone(admin);
  const box = field(page, 'Comment');
  async function comment(words) {
    await box.fill(words);
    await button(page, 'Send').click();
    await expect(box).toHaveValue('');
  }

  for (const [kind, { id }] of Object.entries({ posts: post, todos: todo })) {
    await page.goto(`${server.url}/app/${kind}/${id}`);
    const slow = await holdAnswers(page, `POST /${kind}/:id/comments`);
    await comment('One');
    await box.fill('One more');
    slow.release();
    await expect(text(page, 'Sending the last one')).toBeHidden();
    await expect(box).toHaveValue('One more');

    const doomed = await holdCalls(page, `POST /${kind}/:id/comments`);
    await comment('Two');
    doomed.drop();
    await expect(box).toHaveValue('Two');
    await scene(page, `unsent-comment-${kind}`);
  }
  expect(await admin.list(`/posts/${post.id}/comments`)).toMatchObject([{ text: 'One' }]);
});

test('a discarded message leaves the room too, and unsent ones outlast another user', async ({
  server,
  phone,
}) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const page = await phone(ada, path);
  const link = await controlSocket(page);
  await send(page, 'Hello');
  await expect(button(page, 'Message menu')).toBeVisible();
  link.losesIncoming = true;
  await send(page, 'Wrong room');
  await expect.poll(() => textsIn(ben, room)).toContain('Wrong room');
  await bubble(page, 'Wrong room').click();
  link.losesIncoming = false;
  await button(sheet(page), 'Discard').click();
  await expect(bubble(page, 'Message deleted')).toBeVisible();
  expect(await textsIn(ben, room)).toEqual(['', 'Hello']);

  link.losesOutgoing = true;
  await send(page, 'Still to go');
  await ada.post('/auth/sign-out');
  await expect(text(page, 'Not sent yet: 1 chat message')).toBeVisible();
  await scene(page, 'unsent-sign-in');
  link.losesOutgoing = false;
  await signIn(page, ben.credentials);
  await expect(text(page, 'Someone else left unsent work here')).toBeVisible();
  await scene(page, 'unsent-of-another');
  await button(sheet(page), 'Keep it').click();
  await page.goto(`${server.url}/app/more`);
  await fromMenu(page, button(page, 'Sign out'), 'Sign out');
  await signIn(page, ada.credentials);
  await expect.poll(() => textsIn(ben, room)).toEqual(['Still to go', '', 'Hello']);
});

test('a work site that another admin adds meanwhile stays', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/settings');
  await button(page, 'Add work site').click();
  await fill(page, { 'Site name': 'Depot', Latitude: '51.5', Longitude: '-0.1' });
  const slow = await holdCalls(page, 'PATCH /workspace');
  await button(sheet(page), 'Save').click();
  await slow.held;
  await admin.patch('/workspace', { workSites: [{ name: 'Quay', lat: 1, lng: 2, radius: 100 }] });
  slow.release();
  await expect(button(page, 'Depot')).toBeVisible();
  const { workSites } = await admin.get('/workspace');
  expect(workSites).toMatchObject([{ name: 'Quay' }, { name: 'Depot' }]);
});
