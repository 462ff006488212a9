export const appLock = {
  title: 'Lock the app',
  hint: 'Asks for your face, finger or PIN after five minutes away',
  notSetUp: 'Set a screen lock in your phone’s settings first.',
  prompt: 'Unlock Groupware',
  locked: 'Groupware is locked',
  lockedHint: 'Use your face, finger or PIN, as for your phone.',
  unlock: 'Unlock',
};
