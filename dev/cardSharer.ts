import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { CARD_FILE_NAME, type CardSharer } from '@/services/cardSharer';

import { downloadUri } from './browser';
import { isBrowser, isDevelopmentBuild } from './runtime';

async function shareImageFile(imageUri: string): Promise<void> {
  const file = new File(Paths.cache, CARD_FILE_NAME);
  file.create({ overwrite: true });
  file.write(imageUri.slice(imageUri.indexOf(',') + 1), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png' });
}

/** Neither a download nor expo-sharing carries text, so the message goes to the clipboard. */
const stubCardSharer: CardSharer = {
  async shareCard({ imageUri, message }) {
    if (message !== undefined) await setStringAsync(message);
    if (isBrowser) downloadUri(imageUri, CARD_FILE_NAME);
    else await shareImageFile(imageUri);
  },
};

function loadDeviceCardSharer(): CardSharer {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- react-native-share throws on import without its native module.
  return require('@/services/device/cardSharer').deviceCardSharer;
}

export const devCardSharer = isDevelopmentBuild ? loadDeviceCardSharer() : stubCardSharer;
