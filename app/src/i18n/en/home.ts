export const home = {
  tabs: { Chat: 'Chat', Feed: 'Feed', Calendar: 'Calendar', Services: 'Services', More: 'More' },
  today: {
    title: 'Today, %{day}',
    waiting: {
      one: '1 request waits for your decision',
      other: '%{count} requests wait for your decision',
    },
    more: { one: '1 more to-do is due', other: '%{count} more to-dos are due' },
    calm: 'Nothing is due, and nothing waits for you',
    tabLabel: { one: 'Services, 1 thing needs you', other: 'Services, %{count} things need you' },
  },
  account: 'Account',
  administration: 'Administration',
  employees: 'Employees and departments',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Lists and drafts saved on this device will be removed.',
};
