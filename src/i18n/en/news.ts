export const news = {
  categories: {
    all: 'All',
    world: 'World',
    society: 'Society',
    tech: 'Tech',
    culture: 'Culture',
    sports: 'Sports',
  },
  showList: 'Show as a list',
  showCards: 'Show as cards',
  search: 'Search idioms',
  yesterday: 'Yesterday',
  card: {
    more: 'More actions',
    share: 'Share',
    flipToNegative: 'Flip to the negative version',
    flipToPositive: 'Flip to the positive version',
    openSource: 'Read the original at %{source}',
    playSummary: 'Read the summary aloud',
    playRewrite: 'Read the sentence aloud',
    playTranslation: 'Read the translation aloud',
    aiMark: 'Written and paired by AI',
    corrected: 'Corrected',
  },
  negativeInfo: {
    label: 'About negative idioms',
    title: 'Events, not people',
    message:
      'The crow points out a story’s risks and limits. Negative idioms describe events, never individuals, and are here to teach the language, not to pass judgment.',
  },
  offlineBanner: 'Offline · showing saved news',
  staleBanner: 'Couldn’t update · showing saved news',
  unavailable: {
    title: 'The news can’t reach you yet',
    offline: 'You’re offline. Connect once, and the last three days of stories stay on your phone.',
    visitPark: 'Visit the Park',
  },
  empty: {
    title: 'No stories yet',
    message: 'The magpie is out gathering today’s news.',
    categoryMessage: 'Nothing in this category in the last three days.',
    showAll: 'Show all stories',
  },
  missingStory: {
    title: 'This story is gone',
    message: 'Stories stay for three days. Today’s are waiting for you.',
  },
  welcome: {
    message: 'Tap a card to flip it and hear the other side. Tap an idiom to learn it.',
    studentMessage: 'Cards show only the positive side. Tap an idiom to learn it.',
    title: 'Welcome!',
  },
};
