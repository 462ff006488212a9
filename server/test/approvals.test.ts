import { describe, expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from './support';
import { download, upload } from './support/files';

const server = await sharedServer();

/** Omar writes; Lena decides first and Tom second. */
async function office({ submitted = true } = {}) {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const lena = await company.hire('Lena Fischer');
  const tom = await company.hire('Tom Okafor');
  const { id } = await omar.post('/approvals', {
    title: 'New laptop',
    body: 'Mine is broken.',
    approverIds: [lena.id, tom.id],
  });
  const path = `/approvals/${id}`;
  if (submitted) await omar.post(`${path}/submit`);
  const decide = (who, decision, comment) =>
    who.send('POST', `${path}/decision`, { decision, comment });
  const exit = (who) =>
    company.admin.post('/appointments', { userId: who.id, kind: 'exit', effective: '2027-03-01' });
  return { company, admin: company.admin, omar, lena, tom, id, path, decide, exit };
}

const toldOf = async (who) =>
  (await who.list('/notifications'))
    .map(({ kind }) => kind)
    .filter((kind) => kind.startsWith('approval'));
const waitingFor = async (who) => (await who.list('/approvals?view=waiting')).map(({ id }) => id);

describe('the approver line', () => {
  test('check 7: a rejection at step 1 ends the document, and step 2 is never notified', async () => {
    const { omar, lena, tom, id, path, decide } = await office();
    expect(await lena.list('/notifications')).toMatchObject([
      { kind: 'approval_waiting', refId: id, link: path },
    ]);
    await decide(lena, 'rejected', 'Not this quarter');
    expect(await omar.get(path)).toMatchObject({
      state: 'rejected',
      steps: [
        {
          approverId: lena.id,
          decision: 'rejected',
          comment: 'Not this quarter',
          at: '2027-03-01T09:00:00.000Z',
        },
        { approverId: tom.id, decision: 'pending', comment: null, at: null },
      ],
    });
    expect(await decide(tom, 'approved')).toMatchObject(refusal(409));
    expect(await toldOf(tom)).toEqual([]);
    expect(await waitingFor(tom)).toEqual([]);
    expect(await toldOf(omar)).toEqual(['approval_decided']);
  });

  test('steps run in order, and the last approval approves the document', async () => {
    const { omar, lena, tom, id, decide } = await office();
    expect(await decide(tom, 'approved')).toMatchObject(refusal(403));
    expect(await decide(omar, 'approved')).toMatchObject(refusal(403));
    expect(await lena.get('/approvals/waiting')).toEqual({ count: 1 });
    expect((await decide(lena, 'approved')).body.state).toBe('in_review');
    expect([await waitingFor(lena), await waitingFor(tom)]).toEqual([[], [id]]);
    expect(await toldOf(omar)).toEqual([]);
    expect((await decide(tom, 'approved')).body.state).toBe('approved');
    expect(await lena.list('/approvals?view=decided')).toMatchObject([{ id, state: 'approved' }]);
    expect(await omar.list('/approvals')).toMatchObject([{ id, state: 'approved' }]);
  });

  test('approving many times at once counts once', async () => {
    const { omar, lena, tom, path, decide } = await office();
    const answers = await atOnce(6, () => decide(lena, 'approved'));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect((await omar.get(path)).steps.map((step) => step.decision)).toEqual([
      'approved',
      'pending',
    ]);
    expect(await toldOf(tom)).toEqual(['approval_waiting']);
  });

  test('holds each colleague once, and not the author', async () => {
    const { omar, lena } = await office();
    const { admin: stranger } = await server.company();
    for (const approverIds of [[lena.id, lena.id], [omar.id], [stranger.id]]) {
      const { status, body } = await omar.send('POST', '/approvals', {
        title: 'Desk',
        approverIds,
      });
      expect([status, Object.keys(body.fields)]).toEqual([422, ['approverIds']]);
    }
  });

  test('may hold the author only while they work alone', async () => {
    const company = await server.company();
    const { admin } = company;
    const draft = () => admin.post('/approvals', { title: 'Desk', approverIds: [admin.id] });
    const [first, second] = [await draft(), await draft()];
    await admin.post(`/approvals/${first.id}/submit`);
    const decided = await admin.post(`/approvals/${first.id}/decision`, { decision: 'approved' });
    expect(decided.state).toBe('approved');
    await company.hire('Omar Haddad');
    expect(await admin.send('POST', `/approvals/${second.id}/submit`)).toMatchObject(refusal(422));
  });
});

describe('withdrawing', () => {
  test('is for the author, while step 1 is pending', async () => {
    const { omar, lena, path, decide } = await office();
    expect(await lena.send('POST', `${path}/withdraw`)).toMatchObject(refusal(403));
    expect(await omar.post(`${path}/withdraw`)).toMatchObject({ state: 'withdrawn' });
    expect(await waitingFor(lena)).toEqual([]);
    expect(await decide(lena, 'approved')).toMatchObject(refusal(409));
  });

  test('is refused after the first decision', async () => {
    const { omar, lena, path, decide } = await office();
    await decide(lena, 'approved');
    expect(await omar.send('POST', `${path}/withdraw`)).toMatchObject(
      refusal(422, 'not_withdrawable'),
    );
  });

  test('and a decision at the same moment never both stand', async () => {
    const { omar, lena, path, decide } = await office();
    const answers = await Promise.all([
      omar.send('POST', `${path}/withdraw`),
      decide(lena, 'approved'),
    ]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

test('a receipt opens for the approvers once the document is submitted, and for nobody else', async () => {
  const { admin, omar, lena, path } = await office({ submitted: false });
  const id = await upload(omar, 'receipt.txt', Buffer.from('Taxi, 12.50'));
  const statusFor = async (member) => (await download(member, id)).status;
  const theft = { title: 'Mine', attachmentIds: [id] };
  expect(await lena.send('POST', '/approvals', theft)).toMatchObject(refusal(422));
  await omar.patch(path, { attachmentIds: [id], expected: { attachmentIds: [] } });
  expect(await statusFor(lena)).toBe(404);
  await omar.post(`${path}/submit`);
  expect((await lena.get(path)).attachments).toMatchObject([{ name: 'receipt.txt' }]);
  expect([await statusFor(lena), await statusFor(admin)]).toEqual([200, 404]);
});

test('approvers hear of a withdrawal', async () => {
  const { omar, lena, tom, path } = await office();
  await omar.post(`${path}/withdraw`);
  for (const approver of [lena, tom])
    expect((await approver.list('/notifications'))[0]).toMatchObject({
      title: 'Omar Haddad withdrew a document',
      link: path,
    });
});

describe('a draft', () => {
  test('is private, and can be changed until it is submitted', async () => {
    const { omar, lena, tom, path } = await office({ submitted: false });
    expect(await lena.send('GET', path)).toMatchObject(refusal(404));
    await omar.patch(path, { approverIds: [] });
    expect(await omar.send('POST', `${path}/submit`)).toMatchObject(refusal(422));
    await omar.patch(path, { title: 'Used laptop', approverIds: [tom.id] });
    await omar.post(`${path}/submit`);
    expect(await tom.get(path)).toMatchObject({ title: 'Used laptop', body: 'Mine is broken.' });
    expect(await toldOf(lena)).toEqual([]);
    expect(await omar.send('PATCH', path, { title: 'Two laptops' })).toMatchObject(refusal(409));
    expect(await omar.send('DELETE', path)).toMatchObject(refusal(409));
    expect(await omar.send('POST', `${path}/submit`)).toMatchObject(refusal(409));
  });

  test('can be deleted', async () => {
    const { omar, path } = await office({ submitted: false });
    await omar.delete(path);
    expect(await omar.list('/approvals')).toEqual([]);
  });
});

describe('when an approver leaves', () => {
  test('their pending step passes to their manager, who is told', async () => {
    const { company, admin, lena, id, decide, exit } = await office();
    const mia = await company.hire('Mia Costa');
    await admin.patch(`/people/${lena.id}`, { managerId: mia.id });
    await exit(lena);
    expect(await waitingFor(mia)).toEqual([id]);
    expect(await toldOf(mia)).toEqual(['approval_waiting']);
    expect((await decide(mia, 'approved')).status).toBe(200);
  });

  test('a later step passes on silently, and a decided one keeps their name', async () => {
    const { company, admin, omar, lena, tom, path, decide, exit } = await office();
    const hana = await company.hire('Hana Sato', { role: 'hr' });
    await exit(tom);
    expect(await toldOf(hana)).toEqual([]);
    await decide(lena, 'approved');
    await exit(lena);
    const { steps } = await omar.get(path);
    expect(steps.map(({ approver }) => approver.name)).toEqual(['Lena Fischer', 'Hana Sato']);
    expect(await toldOf(hana)).toEqual(['approval_waiting']);
    expect(await waitingFor(admin)).toEqual([]);
  });

  const lineOf = async (reader, path) =>
    (await reader.get(path)).steps.map(({ approver }) => approver.name);

  test('a successor who is in the line already decides once', async () => {
    const { admin, omar, lena, tom, id, path, exit } = await office();
    await admin.patch(`/people/${lena.id}`, { managerId: tom.id });
    await exit(lena);
    expect(await lineOf(omar, path)).toEqual(['Tom Okafor']);
    expect([await waitingFor(tom), await toldOf(tom)]).toEqual([[id], ['approval_waiting']]);
  });

  test('a successor who has approved is passed over, so that it still takes two', async () => {
    const { admin, omar, lena, tom, path, decide, exit } = await office();
    await admin.patch(`/people/${tom.id}`, { managerId: lena.id });
    await decide(lena, 'approved');
    await exit(tom);
    expect(await lineOf(omar, path)).toEqual(['Lena Fischer', 'Ada Admin']);
  });

  test('with nobody left to ask, the approvals that it has are enough', async () => {
    const { admin, omar, tom, exit } = await office();
    const { id } = await omar.post('/approvals', {
      title: 'Desk',
      approverIds: [admin.id, tom.id],
    });
    await omar.post(`/approvals/${id}/submit`);
    await admin.post(`/approvals/${id}/decision`, { decision: 'approved' });
    await exit(tom);
    expect(await omar.get(`/approvals/${id}`)).toMatchObject({
      state: 'approved',
      steps: [{ approverId: admin.id }],
    });
    expect(await toldOf(omar)).toEqual(['approval_decided']);
  });

  test('their step does not pass to the author', async () => {
    const { admin, omar, lena, id, exit } = await office();
    await admin.patch(`/people/${lena.id}`, { managerId: omar.id });
    await exit(lena);
    expect([await waitingFor(omar), await waitingFor(admin)]).toEqual([[], [id]]);
  });
});
