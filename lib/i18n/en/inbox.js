export default {
  title: 'Notifications',
  bell_one: 'Notifications, {{count}} unread',
  bell_other: 'Notifications, {{count}} unread',
  unread: 'New',
  empty: {
    title: 'Nothing new yet',
    message: 'Your bookings, reminders and any change to your events will show up here.',
  },
  push: {
    channel: 'Bookings and events',
    title: 'Shall we keep you posted?',
    message:
      'Get a reminder the day before, and hear at once if an event moves or is cancelled. You choose what you receive in Settings.',
    accept: 'Turn on notifications',
  },
};
