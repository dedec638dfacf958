export const report = {
  title: 'Report a problem',
  reasonLabel: 'What’s wrong?',
  reasons: {
    wrong_idiom: 'Wrong idiom',
    wrong_reading: 'Wrong reading',
    factual_error: 'Factual error',
    offensive: 'Offensive',
    other: 'Other',
  },
  textLabel: 'Details (optional)',
  textPlaceholder: 'What should it say instead?',
  send: 'Send report',
  problems: {
    missingReason: 'Choose a reason first.',
    textTooLong: 'Shorten it to %{limit} characters.',
  },
  thanks: 'Thanks! We’ll look into it.',
  thanksOffline: 'Thanks! Your report will be sent when you’re back online.',
  refused: 'Your report couldn’t be sent. %{explanation}',
};
