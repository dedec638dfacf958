export const leaderboard = {
  title: 'Leaderboard',
  range: 'Period',
  ranges: {
    day: 'Today',
    week: 'This week',
  },
  you: 'You',
  nextRank: 'You · %{count} to move up',
  entry: 'Rank %{rank}, %{name}, %{idioms}',
  unranked: 'Learn an idiom to get a rank',
  participants: {
    day: {
      one: '%{count} learner today',
      other: '%{count} learners today',
    },
    week: {
      one: '%{count} learner since Monday',
      other: '%{count} learners since Monday',
    },
  },
  signIn: {
    title: 'See how you rank',
    message:
      'Sign in to compare the idioms you learn each day with other learners. Only your nickname is shown.',
  },
  empty: {
    title: 'First place is still open',
    message: 'Learn one idiom and it’s yours.',
  },
  unavailable: {
    title: 'The leaderboard can’t be loaded',
    offline: 'You’re offline. Keep learning: today’s count is sent when you reconnect.',
  },
  stale: {
    offline: 'You’re offline. These rankings may be out of date.',
    error: 'The leaderboard couldn’t be updated. We’ll keep trying.',
  },
};
