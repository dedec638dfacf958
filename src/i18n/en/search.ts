export const search = {
  title: 'Dictionary',
  placeholder: 'Characters, pinyin or meaning',
  hiddenCount: {
    one: 'Student mode hides %{count} idiom.',
    other: 'Student mode hides %{count} idioms.',
  },
  tips: {
    title: 'Search any way you like',
    message:
      'Characters, Zhuyin, pinyin or meaning. Tones and spaces are optional, and it works offline.',
  },
  inTheNews: 'In today’s news',
  noMatch: {
    title: 'No matching idioms',
    message: 'Try fewer characters, use Traditional Chinese, or leave out the tones.',
    action: 'Clear the search',
  },
  unavailable: {
    title: 'The dictionary isn’t here yet',
    offline: 'Connect once, and the whole dictionary stays on your phone.',
  },
};
