import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { Linking } from 'react-native';
import { Company } from '../../../server/test/support/Company';
import { Client } from '../../../demo/kit/Client';
import { useConnection } from '../../src/api/connection';
import { wipeDeviceCache } from '../../src/api/deviceCache';
import { App } from '../../src/App';
import { hideToast } from '../../src/stores/toast';

export const server = {
  url: process.env.TEST_SERVER_URL,
  clock: { now: Date.now, advance: () => undefined },
};
server.guest = new Client(server);

/** A new workspace on the real server, with the same helpers as in the API tests. */
export const newCompany = (details) => Company.create(server, details);

/** Starts the whole app, as `member` if one is given, from a link to `path` if one is given. */
export async function launch(member, path, { serverUrl = server.url } = {}) {
  if (member) {
    keychain.set('session-token', member.token);
    await AsyncStorage.setItem(
      'identity',
      JSON.stringify({ user: member.user, workspace: member.workspace }),
    );
  }
  useConnection.setState({ serverUrl, online: true });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `groupware:/${path}` : null);
  render(<App />);
  await act(async () => undefined);
}

export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(values) {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), value);
  }
}

export const goOffline = () => act(() => useConnection.setState({ online: false }));

afterEach(async () => {
  cleanup();
  hideToast();
  useConnection.setState({ token: null });
  await wipeDeviceCache();
  await AsyncStorage.clear();
  keychain.clear();
});
