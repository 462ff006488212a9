import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { useConnection } from '../../src/api/connection';
import { unsentWork } from '../../src/helpers/storage';
import { goOffline, launch, newCompany, press, server, type } from '../support/app';

const typeCredentials = ({ workspaceCode, email, password }) =>
  type({ 'Workspace code': workspaceCode, 'E-mail': email, Password: password });

test('a phone asks for its server, signs in, and keeps the token in the keychain alone', async () => {
  const { admin } = await newCompany();
  await launch(null, null, { serverUrl: '' });
  await typeCredentials(admin.credentials);
  await press('Sign in');
  await type({ 'Server address': `${server.url}/app/` });
  await press('Save');
  await screen.findByText('Services');

  const token = keychain.get('session-token');
  expect(token).toHaveLength(43);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(token);
});

test('a wrong code is an inline error, and the right one signs in', async () => {
  const { admin } = await newCompany();
  await admin.enrollAuthenticator();
  await launch();
  await typeCredentials(admin.credentials);
  await press('Sign in');
  await type({ 'Six-digit code': admin.wrongCode() });
  await screen.findByText(/4 tries left/);
  await type({ 'Six-digit code': admin.code(1) });
  expect(await screen.findByText('Services')).toBeOnTheScreen();
});

test('offline, the form says so and stays as typed', async () => {
  await launch();
  await typeCredentials({
    workspaceCode: 'harbour',
    email: 'ada@example.test',
    password: 'a long password',
  });
  await goOffline();
  await press('Sign in');
  await screen.findByText('Offline, try again');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
});

test('an invite for another server asks before the app changes to it', async () => {
  const { admin } = await newCompany();
  const { items } = await admin.post('/invites', { emails: ['omar@example.test'] });
  const link = `${items[0].link.split('/app')[1]}&server=${encodeURIComponent(server.url)}`;
  await launch(null, link, { serverUrl: '' });
  await screen.findByText(/only if you trust that address/);
  expect(useConnection.getState().serverUrl).toBe('');
  await press('Use this server');
  expect(await screen.findByText('Join Harbour Works')).toBeOnTheScreen();
});

test('Sign out warns of unsent messages, and wipes them and the token even offline', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/more');
  await screen.findByText('Change password');
  await goOffline();
  const outbox = unsentWork(admin.id, 'outbox');
  await outbox.write([{ clientId: 'one', roomId: 'room', text: 'Hello' }]);
  await press('Sign out');
  await screen.findByText(/lost if you sign out: 1 chat message/);
  await press('Sign out');
  await screen.findByText('Forgot password');
  await waitFor(async () => expect(await outbox.read()).toBeNull());
  expect(keychain.has('session-token')).toBe(false);
});

test('an ended session wipes the token, and keeps unsent work for its user alone', async () => {
  const company = await newCompany();
  const omar = await company.hire('Omar Haddad');
  const draft = unsentWork(omar.id, 'draft/room/1');
  await draft.write({ text: 'Half a thought' });
  await launch(omar, '/devices');
  await screen.findByText('This device');
  await (await company.admin.enrollAuthenticator()).patch('/workspace', { mfaRequired: true });
  await screen.findByText('Forgot password');
  await waitFor(() => expect(keychain.has('session-token')).toBe(false));
  await screen.findByText(/Not sent yet: 1 draft/);

  await typeCredentials((await newCompany()).admin.credentials);
  await press('Sign in');
  await screen.findByText('Someone else left unsent work here');
  expect(await draft.read()).toEqual({ text: 'Half a thought' });
  await press('Remove it');
  await waitFor(async () => expect(await draft.read()).toBeNull());
});

test('with no senders, only the authenticator can be set up', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/second-factor');
  expect(await screen.findAllByText('Not set up on this server')).toHaveLength(2);
  await press(/Set up authenticator/);
  expect(await screen.findByText('Copy key')).toBeOnTheScreen();
  expect(keychain.has('challenge')).toBe(true);
});

test('changing the password keeps this device signed in', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/more');
  await press('Change password');
  await type({
    'Current password': admin.credentials.password,
    'New password': 'quiet lantern by the sea',
  });
  await press('Save');
  await screen.findByText(/Password changed/);
  await press('Recent sign-ins');
  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(keychain.get('session-token')).not.toBe(admin.token);
});

test('an admin issues a password link from Security', async () => {
  const company = await newCompany();
  await company.hire('Omar Haddad');
  await launch(company.admin, '/security');
  await press(/People’s sign-in/);
  await press(/Omar Haddad/);
  await press(/Issue a password link/);
  await press('Continue');
  expect(await screen.findByText(/app\/link\?token=/)).toBeOnTheScreen();
});
