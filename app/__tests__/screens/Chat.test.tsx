import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { groupOf, say, textsIn } from '../../../server/test/chat/talk';
import { useConnection } from '../../src/api/connection';
import { socket } from '../../src/api/socket';
import { goOffline, launch, newCompany, press, type } from '../support/app';

async function launchRoom() {
  const company = await newCompany();
  const [ada, ben] = [company.admin, await company.hire('Ben Okafor')];
  const room = await groupOf(ada, ben);
  return { ada, ben, room, path: `/rooms/${room.id}` };
}

async function send(text) {
  await type({ Message: text });
  await press('Send');
}

const savedOutbox = async ({ id }) => JSON.parse(await AsyncStorage.getItem(`unsent/${id}/outbox`));

const saveOutbox = ({ id }, ...messages) =>
  AsyncStorage.setItem(`unsent/${id}/outbox`, JSON.stringify(messages));

afterEach(() => jest.restoreAllMocks());

test('from the list to a room, its poll, notices and links', async () => {
  const { ada, ben, room } = await launchRoom();
  ben.socket = await ben.connect();
  const poll = { question: 'Which day?', options: ['Monday', 'Friday'] };
  await say(ben, room, 'See https://example.test/plan', { poll });
  ben.socket.close();
  await launch(ada, '/chat');
  await press(/Launch/);
  await press('Friday, 0 votes', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Friday, 1 vote', checked: true });

  await press(/^Message menu/);
  await press(/Add to notices/);
  await screen.findByRole('link', { name: /^Notice: See/ });
  await press('Notices');
  await press('Remove from notices');
  await screen.findByText('Tap a message in the room to add it to the notices.');
  screen.unmount();
  await launch(ada, `/rooms/${room.id}/shared`);
  await screen.findByText('https://example.test/plan');
});

test('two taps on Send send one message, and an overlong one stays in the box', async () => {
  const { ada, room, path } = await launchRoom();
  await launch(ada, path);
  await send('x'.repeat(4002));
  await screen.findByText('This message is 2 characters too long.');
  await type({ Message: 'Hello' });
  const button = screen.getByRole('button', { name: 'Send' });
  for (let tap = 0; tap < 2; tap++) fireEvent.press(button);
  await screen.findByRole('button', { name: /^Message menu/ });
  expect(await savedOutbox(ada)).toEqual([]);
  expect(await textsIn(ada, room)).toEqual(['Hello']);
});

test('a refused message says why, and holds up no other', async () => {
  const { ada, room, path } = await launchRoom();
  await saveOutbox(
    ada,
    { clientId: '1', roomId: room.id, text: 'Lost reply', replyToId: 'gone' },
    { clientId: '2', roomId: room.id, text: 'Next' },
  );
  await launch(ada, path);
  await screen.findByRole('button', { name: /^Message menu/ });
  screen.getByText('That message is not in this room.');
  expect(await textsIn(ada, room)).toEqual(['Next']);
  await press('Lost reply');
  await press(/Discard/);
  await waitFor(async () => expect(await savedOutbox(ada)).toEqual([]));
});

test('a poll that was queued past its closing time can be mended', async () => {
  const { ada, room, path } = await launchRoom();
  const poll = { question: 'Lunch?', options: ['Soup', 'Rice'], closesAt: '2020-01-01T12:00:00Z' };
  await saveOutbox(ada, { clientId: '1', roomId: room.id, text: '', poll });
  await launch(ada, path);
  await screen.findByText('This poll’s closing time has passed.');
  await press('Lunch?');
  await press(/Edit/);
  await type({ 'Option 2': 'soup' });
  await press('Send poll');
  await screen.findByText('Two options are the same.');
  await type({ 'Option 2': 'Noodles' });
  await press('Send poll');
  await screen.findByRole('checkbox', { name: 'Noodles, 0 votes' });
  expect(await savedOutbox(ada)).toEqual([]);
});

test.each([429, 503])('a %i is tried again, and keeps its place', async (status) => {
  const { ada, room, path } = await launchRoom();
  await saveOutbox(
    ada,
    ...['One', 'Two'].map((text) => ({ clientId: text, roomId: room.id, text })),
  );
  // Stands in for a busy server on the first try only.
  let tries = 0;
  const { send: sendFrame } = WebSocket.prototype;
  jest.spyOn(WebSocket.prototype, 'send').mockImplementation(function (frame) {
    const { event, data } = JSON.parse(frame);
    if (event !== 'message.send' || tries++ > 0) return sendFrame.call(this, frame);
    const error = { status, code: 'busy', message: 'Busy.', event, clientId: data.clientId };
    setTimeout(() => this.onmessage({ data: JSON.stringify({ event: 'error', data: error }) }));
  });
  await launch(ada, path);
  await waitFor(async () => expect(await textsIn(ada, room)).toEqual(['Two', 'One']));
  expect(tries).toBe(3);
});

async function queueOffline(member, path) {
  await launch(member, path);
  await screen.findByText('Write the first message.');
  goOffline();
  await send('Queued');
  await screen.findByText('Sending');
  await waitFor(async () => expect(await savedOutbox(member)).toHaveLength(1));
}

test('the outbox survives an ended session, and is sent once its user is back', async () => {
  const { ada, ben, room, path } = await launchRoom();
  await queueOffline(ada, path);
  await ada.post('/auth/sign-out');
  act(() => useConnection.setState({ online: true }));
  const { workspaceCode, email, password } = ada.credentials;
  await type({ 'Workspace code': workspaceCode, 'E-mail': email, Password: password });
  expect(await textsIn(ben, room)).toEqual([]);
  await press('Sign in');
  await waitFor(async () => expect(await textsIn(ben, room)).toEqual(['Queued']));
});

test('Sign out wipes the outbox', async () => {
  const { ada, path } = await launchRoom();
  await queueOffline(ada, path);
  screen.unmount();
  jest.spyOn(socket, 'send').mockReturnValue(false);
  await launch(ada, '/more');
  await press(/Sign out/);
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByLabelText('Workspace code');
  await waitFor(async () => expect(await savedOutbox(ada)).toBeNull());
});

test('without WebRTC a meeting shows samples, says so, and leads back to its room', async () => {
  const { ada, path } = await launchRoom();
  await launch(ada, path);
  await press('Start meeting');
  await screen.findByTestId('camera');
  await press('Join meeting');
  await screen.findByText(/^These people are samples/);
  await screen.findByText('Sample 1');
  await press('Microphone', 'switch');
  await screen.findByText('Muted');
  await press('Leave meeting');
  await screen.findByText('Write the first message.');
});
