import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { useConnection } from '../../src/api/connection';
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
