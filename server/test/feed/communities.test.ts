import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { upload } from '../support/files';
import { admit, generalOf, newsOf } from './steps';

const server = await sharedServer();

/** Ben owns Cycling, and is its only member. */
async function club() {
  const company = await server.company();
  const [ben, cho] = [await company.hire('Ben Ode'), await company.hire('Cho Min')];
  const cycling = await ben.post('/communities', { name: ' Cycling ' });
  return { ada: company.admin, ben, cho, cycling, path: `/communities/${cycling.id}` };
}

test('a new workspace has General, which its admin owns and nobody can leave', async () => {
  const company = await server.company();
  const { admin } = company;
  expect(await admin.list('/communities')).toMatchObject([{ name: 'General', ownerId: admin.id }]);
  const hired = await atOnce(4, (index) => company.hire(`Person${index} New`));
  const path = `/communities/${(await generalOf(admin)).id}`;
  const general = await hired[0].get(path);
  expect(general).toMatchObject({ memberCount: 5, myState: 'member', ownerId: admin.id });
  expect(general.members).toContainEqual({ userId: hired[3].id, state: 'member' });
  for (const caller of [admin, hired[0]]) {
    const answer = await caller.send('DELETE', `${path}/members/${hired[0].id}`);
    expect(answer).toMatchObject(refusal(422, 'general'));
  }
  expect(await admin.send('DELETE', path)).toMatchObject(refusal(422, 'general'));
});

test('only members read and post: someone who waits cannot until the owner approves', async () => {
  const { ada, ben, cho, cycling, path } = await club();
  const draft = { communityId: cycling.id, body: 'Ride on Friday' };
  const post = await ben.post('/posts', draft);
  await atOnce(3, () => cho.post(`${path}/join`));
  expect(await newsOf(ben, 'community_request')).toMatchObject([{ link: path }]);
  expect(await ben.get(path)).toMatchObject({ name: 'Cycling', memberCount: 1, pendingCount: 1 });
  expect((await ben.get(path)).members).toContainEqual({ userId: cho.id, state: 'pending' });
  expect((await ada.get(path)).members).toEqual([{ userId: ben.id, state: 'member' }]);

  for (const outsider of [cho, ada]) {
    expect(await outsider.list('/posts')).toEqual([]);
    for (const [status, ...call] of [
      [403, 'GET', `/posts?communityId=${cycling.id}`],
      [403, 'POST', '/posts', draft],
      [404, 'GET', `/posts/${post.id}`],
      [404, 'POST', `/posts/${post.id}/like`],
      [404, 'GET', `/posts/${post.id}/comments`],
      [404, 'POST', `/posts/${post.id}/comments`, { text: 'Hi' }],
      [403, 'GET', `${path}/members?state=pending`],
      [403, 'POST', `${path}/members/${cho.id}/decision`, { decision: 'approved' }],
      [403, 'PATCH', path, { name: 'Mine' }],
      [403, 'DELETE', path],
    ]) {
      expect(await outsider.send(...call), call.join(' ')).toMatchObject(refusal(status));
    }
  }

  const answers = await atOnce(3, () =>
    ben.send('POST', `${path}/members/${cho.id}/decision`, { decision: 'approved' }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await ben.get(path)).toMatchObject({ memberCount: 2, pendingCount: 0 });
  expect(await newsOf(cho, 'community_decision')).toHaveLength(1);
  expect(await cho.list('/posts')).toMatchObject([{ id: post.id }]);
  expect(await cho.list(`${path}/members?q=MIN`)).toMatchObject([{ name: 'Cho Min' }]);
  expect(await ada.list('/communities?view=mine')).toMatchObject([{ name: 'General' }]);
});

test('a request can be declined or withdrawn, and a member removed', async () => {
  const { ada, ben, cho, cycling, path } = await club();
  await cho.post(`${path}/join`);
  await ben.post(`${path}/members/${cho.id}/decision`, { decision: 'rejected' });
  expect(await cho.get(path)).toMatchObject({ myState: null });
  await cho.post(`${path}/join`);
  await cho.delete(`${path}/members/${cho.id}`);
  expect(await ben.get(path)).toMatchObject({ memberCount: 1, pendingCount: 0 });

  await admit(ben, cycling, cho, ada);
  const post = await cho.post('/posts', { communityId: cycling.id, body: 'Hello' });
  expect(await cho.send('DELETE', `${path}/members/${ada.id}`)).toMatchObject(refusal(403));
  expect(await ada.send('DELETE', `${path}/members/${ben.id}`)).toMatchObject(refusal(422));
  await ben.delete(`${path}/members/${cho.id}`);
  expect(await cho.send('GET', `/posts/${post.id}`)).toMatchObject(refusal(404));
  expect(await ben.list('/posts')).toHaveLength(1);
});

test('an owner who leaves hands over to the longest-standing member', async () => {
  const { ada, ben, cho, cycling, path } = await club();
  const leave = () => ben.send('DELETE', `${path}/members/${ben.id}`);
  expect(await leave()).toMatchObject(refusal(422, 'last_member'));
  await ada.post(`${path}/join`);
  await admit(ben, cycling, cho, ada);
  expect((await leave()).body).toMatchObject({ ownerId: cho.id, myState: null, memberCount: 2 });
  expect(await newsOf(cho, 'community_owner')).toHaveLength(1);
});

test('someone who leaves the company leaves every community, and returns to General', async () => {
  const { ada, ben, cho, cycling, path } = await club();
  await admit(ben, cycling, cho, ada);
  const solo = await ben.post('/communities', { name: 'Chess' });
  const exit = await ada.post('/appointments', {
    userId: ben.id,
    kind: 'exit',
    effective: '2027-03-01',
  });
  expect(await cho.get(path)).toMatchObject({ ownerId: cho.id, memberCount: 2 });
  expect(await generalOf(cho)).toMatchObject({ memberCount: 2 });
  expect(await cho.get(`/communities/${solo.id}`)).toMatchObject({
    ownerId: ada.id,
    members: [{ userId: ada.id, state: 'member' }],
  });
  await ada.post(`/appointments/${exit.id}/reverse`, {});
  await ben.renew();
  expect(await ben.list('/communities?view=mine')).toMatchObject([{ name: 'General' }]);
});

test('a cover is a picture that the workspace sees, and no other workspace', async () => {
  const { ben, cho, path } = await club();
  const { admin: stranger } = await server.company();
  const coverFileId = await upload(ben, 'cover.png');
  await ben.patch(path, { coverFileId });
  for (const wrong of [await upload(ben, 'notes.txt'), await upload(cho, 'theirs.png')]) {
    expect(await ben.send('PATCH', path, { coverFileId: wrong })).toMatchObject(refusal(422));
  }
  expect(await cho.get(path)).toMatchObject({ coverFileId });
  expect((await cho.send('GET', `/files/${coverFileId}/content`)).status).toBe(200);
  expect((await stranger.send('GET', `/files/${coverFileId}/content`)).status).toBe(404);
  expect(await stranger.send('POST', `${path}/join`)).toMatchObject(refusal(404));
  expect(await stranger.send('GET', `${path}/members`)).toMatchObject(refusal(404));
});

test('deleting a community takes its posts, also those written at that moment', async () => {
  const { ben, cycling, path } = await club();
  const post = () => ben.send('POST', '/posts', { communityId: cycling.id, body: 'Ride' });
  const { body } = await post();
  await ben.post(`/posts/${body.id}/like`);
  await ben.post(`/posts/${body.id}/comments`, { text: 'Bring lights' });
  const answers = await atOnce(7, (index) => (index === 3 ? ben.send('DELETE', path) : post()));
  for (const { status } of answers) expect([200, 201, 404]).toContain(status);
  expect(await ben.list('/posts')).toEqual([]);
  expect(await ben.list('/communities')).toHaveLength(1);
});

test('two communities cannot share a name, though twins from before keep theirs', async () => {
  const { ben, cho, cycling, path } = await club();
  const taken = refusal(422, 'name_taken');
  for (const name of ['general ', 'CYCLING', 'General\u200b', '\u200eGene\u00adral'])
    expect(await cho.send('POST', '/communities', { name })).toMatchObject(taken);
  expect(await ben.send('PATCH', path, { name: 'General' })).toMatchObject(taken);
  const answers = await atOnce(4, () => cho.send('POST', '/communities', { name: 'Chess' }));
  expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);

  const twin = { name: 'General', sortName: 'general' };
  await server.platform.db
    .updateTable('communities')
    .set(twin)
    .where('id', '=', cycling.id)
    .execute();
  expect(await ben.patch(path, { name: 'General', coverFileId: null })).toMatchObject({
    name: 'General',
  });
});
