import { Platform } from 'react-native';
import Share from 'react-native-share';

import { CARD_FILE_NAME, type CardSharer } from '../cardSharer';

export const deviceCardSharer: CardSharer = {
  async shareCard({ imageUri, message }) {
    await Share.open({
      url: imageUri,
      message,
      type: 'image/png',
      // Without a name, iOS passes untyped bytes. Android generates a unique name with an extension.
      filename: Platform.OS === 'ios' ? CARD_FILE_NAME : undefined,
      // The library's file provider covers the internal cache directory, not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
