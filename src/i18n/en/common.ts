export const common = {
  appName: 'Quebao',
  tagline: 'One story, two idioms',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  clear: 'Clear',
  done: 'Done',
  gotIt: 'Got it',
  retry: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  on: 'On',
  off: 'Off',
  idiomCount: {
    one: '%{count} idiom',
    other: '%{count} idioms',
  },
  tabs: {
    news: 'News',
    practice: 'Practice',
    park: 'Park',
    favorites: 'Favorites',
    me: 'Me',
  },
  polarity: {
    positive: 'Positive',
    negative: 'Negative',
    neutral: 'Neutral',
  },
  errors: {
    unreachable: 'We couldn’t reach the server. Check your connection.',
    server: 'The server is having trouble. Please try again soon.',
    unexpectedResponse:
      'This network sent an unexpected response. You may need to sign in to the Wi-Fi.',
    rateLimited: 'Too many requests. Please wait a moment.',
    notFound: 'This is no longer available.',
    refused: 'The server didn’t accept this request.',
    linkFailed: 'The link couldn’t be opened.',
  },
  storage: {
    readFailed: 'Some saved data couldn’t be read. It has been kept, and everything else is fine.',
    writeFailed: 'Your latest changes aren’t saved yet. Free up some space on this phone.',
  },
  notFound: {
    title: 'This page has flown away',
    message: 'The link may be old or mistyped.',
    action: 'Go to today’s news',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your favorites and notes are still on this phone.',
  },
};
