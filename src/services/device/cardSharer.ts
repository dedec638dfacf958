import Share from 'react-native-share';

import type { CardSharer } from '../cardSharer';

export const deviceCardSharer: CardSharer = {
  async shareCard({ imageUri, message }) {
    await Share.open({ url: imageUri, message, useInternalStorage: true, failOnCancel: false });
  },
};
