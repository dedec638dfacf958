export const settings = {
  title: 'Settings',
  learning: 'Learning',
  studentMode: {
    title: 'Student mode',
    description: 'No sensitive news, only positive idioms, and ads for all ages.',
  },
  appearance: 'Appearance',
  themeModes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  themeColor: 'Theme color',
  themeColors: {
    blue: 'Magpie',
    green: 'Jade',
    purple: 'Plum',
    brown: 'Tea',
  },
  language: 'Language',
  reminder: {
    title: 'Daily reminder',
    time: 'Reminder time',
    shortTime: 'Time',
    denied: 'Off – enable in system settings',
    failed: 'The reminder couldn’t be set.',
    notificationTitle: 'The magpie has news',
    notificationBody: 'Learn today’s idioms from today’s stories.',
  },
};
