export const review = {
  title: 'Wrong-Answer Book',
  description: 'Get one right twice in a row to clear it.',
  pendingCount: '%{count} to review',
  nothingPending: 'Nothing to review',
  start: 'Review',
  missCount: {
    one: 'Missed once',
    other: 'Missed %{count} times',
  },
  streak: '%{count} of %{total} in a row',
  cleared: 'Cleared',
  empty: {
    message: 'Idioms that you miss in a quiz or reveal in a crossword wait for you here.',
    action: 'Take the News Quiz',
  },
  feedback: {
    oneMore: 'Get it right once more to clear it',
    cleared: 'Cleared from your Wrong-Answer Book',
    reset: 'It stays in your book for another try',
  },
  results: {
    title: '%{count} of %{total} cleared',
    empty: 'Your Wrong-Answer Book is all clear!',
    again: 'Keep reviewing',
  },
};
