export const reminder = {
  label: 'Check-in reminder',
  toggle: 'Remind me daily',
  toggleDetail: 'Unless I’ve checked in',
  time: 'Reminder time',
  permission: {
    missing: {
      title: 'Your reminder needs permission',
      message: 'This phone does not show notifications from Stillmere yet.',
    },
    denied: {
      title: 'Notifications are off',
      message:
        'Your reminder cannot appear. Turn on notifications for Stillmere in your phone’s settings.',
    },
    allow: 'Turn on notifications',
  },
  /** Shown on the lock screen, so it names no symptom or condition. */
  notification: { title: 'Time for your check-in', body: 'It takes less than a minute.' },
};
