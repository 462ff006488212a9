import sharp from 'sharp';
import { admit, generalOf } from '../server/test/feed/steps';
import { button, choice, expect, field, fill, scene, sheet, test, text } from './support';

test('someone asks to join, is approved, and comments with a mention', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const [ben, cho] = [await company.hire('Ben Ode'), await company.hire('Cho Min')];
  const owner = await phone(ben, '/communities');
  await button(owner, 'New community').click();
  await fill(owner, { Name: 'Cycling' });
  await scene(owner, 'community-form');
  await button(owner, 'Save').click();
  await expect(button(owner, 'Write a post')).toBeVisible();
  const [cycling] = await ben.list('/communities');
  await ben.post('/posts', { communityId: cycling.id, body: 'Ride on Friday?' });

  const page = await phone(cho, '/feed');
  await button(page, 'Communities').click();
  await button(page, /Cycling/).click();
  await button(page, 'Ask to join').click();
  await expect(text(page, 'waiting for the owner')).toBeVisible();
  await scene(page, 'community-pending');
  await expect(button(owner, 'Approve Cho Min')).toBeVisible();
  await scene(owner, 'community-requests');
  await button(owner, 'Approve Cho Min').click();

  await button(page, 'Comments').click();
  await field(page, 'Comment').pressSequentially('Count me in, @b');
  await expect(button(page, 'Ben Ode')).toBeVisible();
  await scene(page, 'comment-mention');
  await button(page, 'Ben Ode').click();
  await expect(field(page, 'Comment')).toHaveValue('Count me in, @Ben Ode ');
  await button(page, 'Send').click();
  await expect(field(page, 'Comment')).toHaveValue('');
  await expect(text(page, 'Count me in, @Ben Ode')).toBeVisible();
  await scene(page, 'post');
  await expect(button(owner, 'Comments, 1 so far')).toBeVisible();
  expect((await ben.list('/notifications'))[0]).toMatchObject({ kind: 'mention' });
});

test('the feed filters by community, and offline keeps posts and typed text', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const { admin } = company;
  const ben = await company.hire('Benedict Bartholomew Featherstonehaugh-Ode');
  const club = await ben.post('/communities', {
    name: 'Cycling, running and other outdoor sports',
  });
  await admit(ben, club, admin);
  await admin.post('/posts', { communityId: (await generalOf(admin)).id, body: 'Office closed' });
  await ben.post('/posts', {
    communityId: club.id,
    body: `Ride report. ${'Up and down. '.repeat(60)}`,
  });
  const page = await phone(admin, '/feed', { viewport: { width: 320, height: 640 } });
  await expect(button(page, 'Read more')).toBeVisible();
  await scene(page, 'feed-small');
  await choice(page, 'General').click();
  await expect(text(page, 'Office closed')).toBeVisible();
  await expect(text(page, 'Ride report')).toHaveCount(0);

  await page.context().setOffline(true);
  await choice(page, 'Like').click();
  await expect(text(page, 'Offline, try again')).toBeVisible();
  await expect(choice(page, 'Like, 0 so far')).not.toBeChecked();
  await button(page, 'New post').click();
  await fill(page, { Text: 'Back on Monday' });
  await button(sheet(page), 'Post').click();
  await expect(text(sheet(page), 'Offline, try again').first()).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'New post').click();
  await expect(field(page, 'Text')).toHaveValue('Back on Monday');
});

test('a community gets a cover, and a post a picture', async ({ server, phone }) => {
  const { admin } = await server.company();
  const create = { width: 800, height: 400, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).png().toBuffer();
  const page = await phone(admin, `/communities/${(await generalOf(admin)).id}`);
  async function pick(label) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await chooser).setFiles({ name: 'harbour.png', mimeType: 'image/png', buffer });
    await expect(button(sheet(page), /Remove.*harbour/)).toBeVisible();
    await expect(sheet(page).getByRole('progressbar')).toHaveCount(0);
  }
  await button(page, 'More for this community').click();
  await button(page, 'Edit community').click();
  await pick('Choose a photo');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Cover' })).toBeVisible();

  await button(page, 'New post').click();
  await fill(page, { Text: 'The new dock' });
  await button(page, 'Attach a file').click();
  await pick('Choose a file');
  await button(sheet(page), 'Post').click();
  await expect(choice(page, 'Like')).toBeVisible();
  await expect(button(page, /harbour\.png/)).toBeVisible();
  await scene(page, 'community-cover');
});

test('a post is styled and previewed, and a tap opens it', async ({ server, phone }) => {
  const page = await phone((await server.company()).admin, '/feed');
  await button(page, 'New post').click();
  const body = field(page, 'Text');
  const typed = 'A big box, 2*3*4 m\n\n3. Lift\n7. Drop';
  await body.fill(typed);
  await body.press('Control+Home');
  for (const key of ['ArrowRight', 'ArrowRight', ...Array(7).fill('Shift+ArrowRight')])
    await body.press(key);
  await button(page, 'Bold').click();
  await expect(body).toHaveValue(typed.replace('big box', '**big box**'));
  await button(page, 'Bold').click();
  await expect(body).toHaveValue(typed);
  await button(page, 'Preview').click();
  await expect(sheet(page).getByText('7.', { exact: true })).toBeVisible();
  await expect(text(page, 'Seen by everyone')).toBeVisible();
  await scene(page, 'post-preview');
  await button(page, 'Post').click();
  await expect(body).toHaveCount(0);
  await text(page, 'A big box, 2*3*4 m').click();
  await expect(field(page, 'Comment')).toBeVisible();
});
