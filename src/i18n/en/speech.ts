export const speech = {
  playIdiom: 'Read %{idiom} aloud',
  stop: 'Stop reading',
  failed: 'The voice didn’t respond. Please try again.',
  noVoice:
    'This phone has no voice for this language. Add one in system settings, under text-to-speech or spoken content.',
};
