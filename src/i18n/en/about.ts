export const about = {
  title: 'About Quebao',
  version: 'Version %{version}',
  ai: {
    title: 'What AI writes',
    message:
      'Headlines, summaries, idiom pairings, both versions of each story, translations and most examples are written by AI, and can be wrong. You can report any card or idiom. Readings come from Taiwan’s Ministry of Education, and so do Chinese meanings unless the idiom’s page says otherwise.',
  },
  data: {
    title: 'What our server keeps',
    guest:
      'As a guest, your records stay on this phone and in its backup. The server keeps only the reports that you send.',
    account:
      'When you sign in, it also keeps your Google or Apple account ID, your sign-in sessions, nickname, favorites, notes, Wrong-Answer Book and daily counts. It never stores your name or email. Deleting your account removes them all.',
  },
  dictionaries: 'Dictionaries',
  fonts: 'Fonts and icons',
};
