import { MINUTE } from '@groupware/core/time';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { protections } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { launch, newCompany, press, type } from '../support/app';

const trueNow = Date.now;
let listeners;

beforeEach(() => {
  listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  getEnrolledLevelAsync.mockResolvedValue(1);
  phoneAnswers(true);
});
afterEach(() => void (Date.now = trueNow));

const phoneAnswers = (success) => authenticateAsync.mockReset().mockResolvedValue({ success });
const becomes = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));

async function stayAway(ms) {
  await becomes('background');
  const then = Date.now() - trueNow();
  Date.now = () => trueNow() + then + ms;
  await becomes('active');
}

const theSwitch = (checked) => screen.findByRole('switch', { name: 'Lock the app', checked });
const isShown = () => screen.queryByText('My devices') !== null;

async function launchWithLock() {
  const { admin } = await newCompany();
  await launch(admin, '/more');
  await press('Lock the app', 'switch');
  await theSwitch(true);
  return admin;
}

test('after five minutes away nothing shows until the phone is unlocked, and typing is kept', async () => {
  await launchWithLock();
  expect([...protections]).toEqual([Platform.OS]);
  await press(/Change password/);
  await type({ 'Current password': 'half typed' });
  phoneAnswers(false);

  await becomes('inactive');
  expect(isShown()).toBe(false);
  await stayAway(4 * MINUTE);
  expect(screen.getByDisplayValue('half typed')).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();

  await stayAway(5 * MINUTE);
  await screen.findByText('Groupware is locked');
  // The system's own prompt takes the app out of sight for a moment.
  await stayAway(0);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByDisplayValue('half typed')).toBeNull();

  phoneAnswers(true);
  await press('Unlock');
  expect(await screen.findByDisplayValue('half typed')).toBeOnTheScreen();
});

test('neither setting the clock back nor restarting the app gets past the lock', async () => {
  const admin = await launchWithLock();
  phoneAnswers(false);
  await stayAway(-MINUTE);
  await screen.findByText('Groupware is locked');

  cleanup();
  await launch(admin, '/more');
  await screen.findByText('Groupware is locked');
  expect(screen.queryByText(admin.name, { includeHiddenElements: true })).toBeNull();
  phoneAnswers(true);
  await press('Unlock');
  await theSwitch(true);
});

test('turning it off takes the phone’s unlock, and turning it on a phone that has one', async () => {
  await launchWithLock();
  phoneAnswers(false);
  await press('Lock the app', 'switch');
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
  await theSwitch(true);

  getEnrolledLevelAsync.mockResolvedValue(0);
  await press('Lock the app', 'switch');
  await theSwitch(false);
  expect([...protections]).toEqual([]);
  await press('Lock the app', 'switch');
  await screen.findByText(/Set a screen lock/);
  await stayAway(5 * MINUTE);
  expect(isShown()).toBe(true);
});
