export const notifications = {
  title: 'Notifications',
  bell: {
    zero: 'Notifications',
    one: 'Notifications, 1 unread',
    other: 'Notifications, %{count} unread',
  },
  emptyHint: 'Mentions, reminders and requests arrive here.',
  markAllRead: 'Mark all as read',
  unread: 'New',
};
