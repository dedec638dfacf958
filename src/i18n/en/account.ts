export const account = {
  title: 'Account',
  providers: {
    google: 'Google',
    apple: 'Apple',
  },
  signedInWith: 'Signed in with %{provider}',
  status: {
    local: 'saved on this phone',
    expired: 'sync paused',
    waiting: 'waiting to sync',
    syncing: 'syncing',
    synced: 'synced',
  },
  guest: {
    title: 'Keep your idioms on every phone',
    message: 'Sign in to sync and join the leaderboard.',
    action: 'Sign in',
  },
  expired: {
    title: 'Your sign-in has expired',
    message: 'Your notes are still here. Sign in again to keep them in sync.',
    action: 'Sign in again',
  },
  deleted: {
    title: 'Your account has been deleted',
    message: 'Choose whether to keep the data on this phone.',
    action: 'Finish deleting',
  },
  signIn: {
    syncBenefit: 'Favorites, notes and Wrong-Answer Book on every phone',
    leaderboardBenefit: 'A place on the leaderboard, under a nickname',
    privacyBenefit: 'We don’t store your name or email',
    platformHint: 'Google works on both iPhone and Android. Apple works only on iPhone.',
    sameAccountHint:
      'Use the same %{provider} account as before. The notes on this phone stay with that account.',
    offline: 'You’re offline. Connect to sign in.',
    unsupported:
      'This phone supports neither Google nor Apple sign-in. Everything you save stays on it.',
    inProgress: 'Signing in…',
    failed: 'Sign-in didn’t go through.',
    done: 'Signed in as %{name}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your favorites, notes and progress stay with your account, and come back when you sign in again. Until then, you start fresh as a guest.',
    unsent: {
      one: '%{count} change hasn’t synced yet. It waits on this phone until you sign in again.',
      other:
        '%{count} changes haven’t synced yet. They wait on this phone until you sign in again.',
    },
    failed: 'Sign-out didn’t go through.',
    done: 'Signed out',
  },
  nickname: {
    title: 'Nickname',
    edit: 'Change nickname',
    hint: 'Other learners see it on the leaderboard, so don’t use your real name.',
    save: 'Save',
    blank: 'Enter a nickname.',
    tooLong: 'Use %{limit} characters or fewer.',
    refused: 'Some of these characters can’t be used.',
    failed: 'Your nickname wasn’t saved.',
    done: 'Nickname saved',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your synced favorites, notes, Wrong-Answer Book and leaderboard scores will be erased from our server. Our sister app uses the same account. This can’t be undone.',
    question: 'What about the data on this phone?',
    keep: {
      title: 'Keep it',
      message: 'Continue as a guest. Your data is added to the next account that signs in here.',
    },
    erase: {
      title: 'Erase it too',
      message: 'Start again with no favorites, notes or progress.',
    },
    confirm: 'Delete forever',
    failed: 'The deletion couldn’t be confirmed.',
  },
  sync: {
    refused: {
      one: '%{count} change couldn’t be synced. It stays on this phone.',
      other: '%{count} changes couldn’t be synced. They stay on this phone.',
    },
    scoreRefused:
      'The leaderboard couldn’t count one of your days. Your own progress is unchanged.',
    notesKept: {
      one: 'Another edit replaced a note. We kept it: review it under %{tab}.',
      other: 'Other edits replaced %{count} notes. We kept them: review them under %{tab}.',
    },
    reviewNote: 'A replaced note is waiting for you',
  },
};
