import { screen, waitFor } from '@testing-library/react-native';
import { upload } from '../../../server/test/support/files';
import { unsentWork } from '../../src/helpers/storage';
import { launch, newCompany, press } from '../support/app';

// Release 0.1.0 saved a form's bare values, and nothing of what they were edited from.

test('a room’s draft and outbox from 0.1.0 are sent whole', async () => {
  const company = await newCompany();
  const [ada, ben] = [company.admin, await company.hire('Ben Okafor')];
  const room = await ada.post('/rooms', { name: 'Launch', memberIds: [ben.id] });
  const attachmentIds = [await upload(ada, 'Plan.txt')];
  const waiting = { clientId: 'old', roomId: room.id, text: 'Hi', mentions: [], attachmentIds: [] };
  const draft = unsentWork(ada.id, `draft/room/${room.id}`);
  await unsentWork(ada.id, 'outbox').write([waiting]);
  await draft.write({
    text: 'See @Ben Okafor',
    picked: [{ id: ben.id, name: 'Ben Okafor' }],
    attachmentIds,
  });
  await launch(ada, `/rooms/${room.id}`);
  await screen.findByText('Draft restored');
  await press('Send');
  await waitFor(async () =>
    expect(await ben.list(`/rooms/${room.id}/messages`)).toMatchObject([
      { text: 'See @Ben Okafor', mentions: [ben.id], attachments: [{ name: 'Plan.txt' }] },
      { text: 'Hi' },
    ]),
  );
  expect(await draft.read()).toBeNull();
});

test('an edit of a mail draft from 0.1.0 replaces the saved one only by choice', async () => {
  const { admin } = await newCompany();
  const { id } = await admin.post('/mail/drafts', { subject: 'Newer' });
  const edit = { to: [], cc: [], subject: 'Older', body: '', attachmentIds: [] };
  await unsentWork(admin.id, `draft/mail/draft/${id}`).write(edit);
  await launch(admin, `/mail/compose?mode=draft&id=${id}`);
  await screen.findByDisplayValue('Older');
  await press('Use the newer version');
  await screen.findByDisplayValue('Newer');
});
