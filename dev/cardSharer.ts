import type { CardSharer } from '@/services/cardSharer';

import { downloadUri } from './browser';

export const devCardSharer: CardSharer = {
  shareCard: async ({ imageUri }) => downloadUri(imageUri, 'quebao.png'),
};
