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
  gone: 'No longer available',
  missedMail: 'Mail me what I miss',
  missedMailHint: 'At most once an hour, if your server sends mail.',
  quietHours: 'Quiet hours',
  quietHint: 'During these hours nothing rings. Notifications wait in the list.',
  quietFrom: 'From',
  quietTo: 'Until',
  quietSpan: '%{from} – %{to}',
  quietOff: 'Off',
  quietTurnOff: 'Turn off quiet hours',
  reminder: 'Reminder',
  exact: {
    title: 'Reminders on time',
    offer:
      'Android may ring a reminder up to an hour late, unless you allow “Alarms & reminders” for Groupware.',
    hint: 'Allow “Alarms & reminders” in Android’s settings',
    open: 'Open settings',
  },
};
