export const home = {
  tabs: { Chat: 'Chat', Feed: 'Feed', Calendar: 'Calendar', Services: 'Services', More: 'More' },
  account: 'Account',
  administration: 'Administration',
  employees: 'Employees and departments',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Lists and drafts saved on this device will be removed.',
};
