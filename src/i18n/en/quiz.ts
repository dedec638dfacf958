export const quiz = {
  title: 'News Quiz',
  description: 'Five questions from today’s stories.',
  ready: 'Ready',
  bestScore: 'Today’s best · %{count} of %{total}',
  later: {
    title: 'Come back later',
    message: 'The quiz opens once today has three stories. The magpie is out gathering them.',
    action: 'Play a crossword',
  },
  progress: 'Question %{count} of %{total}',
  instruction: {
    story: 'Which idiom completes the story?',
    example: 'Which idiom completes the sentence?',
    meaning: 'Which idiom means this?',
    idiom: 'What does this idiom mean?',
  },
  correctOption: 'Correct answer',
  chosenOption: 'Your answer',
  feedback: {
    correct: 'That’s right!',
    incorrect: 'Not quite. It’s',
    added: 'Added to your Wrong-Answer Book',
  },
  continue: 'Continue',
  seeResults: 'See results',
  results: {
    score: '%{count} of %{total} correct',
    perfect: 'A perfect round!',
    good: 'Nicely done!',
    keepGoing: 'Every miss is an idiom you’re about to learn.',
    again: 'Another round',
  },
};
