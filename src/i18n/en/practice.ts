export const practice = {
  subtitle: 'Make today’s idioms stick',
  streak: '%{count}-day streak',
  resume: 'Resume · %{count} of %{total}',
  correct: 'Correct',
  missed: 'Missed',
  reviewMisses: {
    one: 'Review %{count} miss',
    other: 'Review %{count} misses',
  },
  noDictionary: {
    title: 'The idioms haven’t arrived yet',
    offline: 'Connect once to get the dictionary. After that, practice works offline.',
    badge: 'Needs a connection',
  },
  tooFewIdioms: {
    title: 'Not enough idioms yet',
    message:
      'This exercise needs more idioms than there are right now. Check back as the dictionary grows.',
  },
};
