export const idiom = {
  title: 'Idiom',
  addFavorite: 'Add to favorites',
  removeFavorite: 'Remove from favorites',
  report: 'Report a problem',
  reading: {
    sandhi: 'In speech',
    second: 'Also read',
  },
  meaning: {
    title: 'Meaning',
    usage: 'Usage',
    play: 'Read the meaning aloud',
    playExplanation: 'Read the explanation aloud',
    mainEntry: 'Main entry',
  },
  definition: 'Full definition',
  commonError: 'Common mistake',
  examples: {
    title: 'Examples',
    play: 'Read example %{number} aloud',
    playTranslation: 'Read translation %{number} aloud',
  },
  origin: {
    title: 'Origin story',
    expand: 'Read the whole story',
    collapse: 'Show less',
  },
  synonyms: 'Similar idioms',
  antonyms: 'Opposite idioms',
  stories: 'In the news',
  note: {
    title: 'My note',
    placeholder: 'A memory trick, or your own example',
    saving: 'Saving…',
    saved: 'Saved',
    unsaved: 'Not saved',
    draft: 'Draft',
    tooLong:
      'This note is over %{limit} characters. All of it stays here as a draft. Shorten it to save it to your favorites.',
  },
  discardedNote: {
    title: 'Another version of this note',
    message: 'A newer edit replaced it during sync. Restoring adds it to your note.',
    restore: 'Restore',
    restored: 'Added to your note below',
    delete: 'Delete',
    deleted: 'Deleted the other version',
  },
  source: {
    title: 'Sources',
    readingOnly: 'Reading: %{dictionary}',
    ownMeanings: 'Meaning and the rest: our own, written by AI',
    modelParts: 'Written by AI: %{parts}',
    parts: {
      reading: 'Reading',
      meaning: 'Chinese meaning',
      explanation: 'Explanation',
      polarity: 'Connotation',
      examples: 'Examples',
      origin: 'Origin story',
    },
    authors: {
      dictionary: 'Ministry of Education',
      model: 'AI',
      moderator: 'Quebao’s editors',
    },
    notice:
      'The ministry’s text is shown word for word. Parts marked AI are not the ministry’s and can be wrong: tap the flag to tell us.',
  },
  credit: {
    readingsOnly:
      'Only the readings come from this dictionary. The meanings are Quebao’s own, written by AI.',
    terms: 'Terms of use (%{license})',
  },
  partial: {
    offline: 'Offline · examples and the rest of this entry load when you reconnect',
    failed: 'Examples and the rest of this entry couldn’t be loaded',
  },
  unavailable: {
    title: 'This idiom can’t be loaded yet',
    offline: 'You’re offline. Connect once, and the dictionary stays on your phone.',
  },
  unknown: {
    title: 'Not in the dictionary',
    action: 'Search the dictionary',
  },
  hidden: {
    title: 'Hidden in student mode',
    message: 'Student mode shows only positive idioms.',
  },
};
