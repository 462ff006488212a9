import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { nextPick } from 'expo-document-picker';
import { shared } from 'expo-sharing';
import { download, upload } from '../../../server/test/support/files';
import { goOffline, launch, newCompany, press, type } from '../support/app';

test('a file of several chunks is uploaded into a folder, and shared', async () => {
  const { admin } = await newCompany();
  const bytes = Buffer.alloc(6 * 1024 ** 2, 'seven b');
  await launch(admin, '/drive');
  await press('Upload a file');
  await press('New folder');
  await type({ Name: 'Surveys' });
  await press('Save');
  await press(/^Surveys/);
  await screen.findByText('Nothing here yet');
  nextPick('측량.zip', bytes, 'application/zip');
  await press('Upload a file');
  await press('Choose a file');
  fireEvent.press(await screen.findByText(/^6 MB ·/));
  await screen.findByText('No preview');
  await press('Download or share');
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared[0].name).toBe('측량.zip');
  expect(shared[0].bytes.equals(bytes)).toBe(true);
});

test('a PDF opens in the phone’s viewer, which checks certificates', async () => {
  const { admin } = await newCompany();
  const id = await upload(admin, 'report.pdf');
  await launch(admin, `/files/${id}`);
  expect((await screen.findByTestId('pdf')).props).toMatchObject({
    source: {
      uri: expect.stringContaining(`/files/${id}/content`),
      headers: { Authorization: `Bearer ${admin.token}` },
    },
    trustAllCerts: false,
  });
});

test('an upload that was chosen offline goes on by itself, even after a restart', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/drive');
  await screen.findByText('Nothing here yet');
  await goOffline();
  nextPick('notes.txt', 'Some notes');
  await press('Upload a file');
  await press('Choose a photo');
  await screen.findByText(/Waiting for a connection/);
  cleanup();
  await launch(admin, '/drive');
  await screen.findByRole('button', { name: 'Actions for notes.txt' });
  const [{ id }] = await admin.list('/files');
  expect(String((await download(admin, id)).bytes)).toBe('Some notes');
});
