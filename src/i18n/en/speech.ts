export const speech = {
  playIdiom: 'Read %{idiom} aloud',
  stop: 'Stop reading',
  failed: 'This couldn’t be read aloud. Please try again.',
  noVoice:
    'This phone has no voice for this language. Add one in system settings, under text-to-speech or spoken content.',
  noMandarinVoice:
    'This phone has no Mandarin voice. Add Chinese (Taiwan) in system settings, under text-to-speech or spoken content.',
  title: 'Read-aloud',
  speed: 'Speed',
  slower: 'Slower',
  faster: 'Faster',
  voice: 'Voice',
  numberedVoice: 'Voice %{number}',
  missingVoice: 'None',
  taiwanMandarin: 'Taiwan Mandarin',
  otherMandarin: 'Other Mandarin: some readings differ',
  enhanced: 'High quality',
  needsNetwork: 'Needs internet',
  preview: 'Preview',
};
