export const me = {
  guest: 'Guest',
  stats: {
    streak: 'day streak',
    today: 'today',
    total: 'idioms learned',
    week: 'The last seven days',
  },
  leaderboard: 'Leaderboard',
  goal: {
    title: 'Today’s goal',
    progress: 'Today’s goal: %{learnedCount} of %{goal} idioms',
    remaining: {
      one: 'One more idiom and today’s goal is yours.',
      other: '%{count} more idioms and today’s goal is yours.',
    },
    reached: 'Today’s goal reached!',
    streak: {
      one: 'Your streak has begun.',
      other: 'That’s a %{count}-day streak.',
    },
    byDetail: 'Open an idiom’s page',
    byQuiz: 'Answer a question correctly',
    byCrossword: 'Solve a crossword clue',
    rule: 'Each idiom counts once a day. Just seeing a card doesn’t count.',
  },
};
