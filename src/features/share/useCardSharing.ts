import { type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { useServices } from '@/services/Services';
import { dismissToast, showToast, type Toast } from '@/ui/toast';

import { captureImage } from './captureImage';

export type ShareMode = 'imageAndLink' | 'imageOnly';

interface CardContent {
  imageRef: RefObject<View | null>;
  layoutHeight: number;
  message: string;
}

export interface CardSharing {
  /** Set from the tap until the system share sheet closes. */
  activeMode: ShareMode | null;
  shareCard: (mode: ShareMode) => Promise<void>;
}

export function useCardSharing({ imageRef, layoutHeight, message }: CardContent): CardSharing {
  const { cardSharer } = useServices();
  const translate = useTranslate();
  const [activeMode, setActiveMode] = useState<ShareMode | null>(null);
  // A second tap can arrive before `activeMode` has disabled the buttons.
  const isSharingRef = useRef(false);
  const failureToastRef = useRef<Toast | null>(null);

  function dismissFailureToast(): void {
    if (failureToastRef.current) dismissToast(failureToastRef.current);
  }

  // The retry holds this `message` and captures this view, so it must not outlive either.
  useEffect(() => dismissFailureToast, [message, layoutHeight]);

  async function shareCard(mode: ShareMode): Promise<void> {
    if (isSharingRef.current || !imageRef.current) return;
    isSharingRef.current = true;
    setActiveMode(mode);
    dismissFailureToast();
    try {
      const imageUri = await captureImage(imageRef.current, layoutHeight);
      // `imageRef` is null once the user has closed the preview.
      if (!imageRef.current) return;
      await cardSharer.shareCard(mode === 'imageOnly' ? { imageUri } : { imageUri, message });
    } catch {
      if (!imageRef.current) return;
      const action = { label: translate('common.retry'), onPress: () => void shareCard(mode) };
      failureToastRef.current = { kind: 'warning', message: translate('share.failed'), action };
      showToast(failureToastRef.current);
    } finally {
      isSharingRef.current = false;
      setActiveMode(null);
    }
  }

  return { activeMode, shareCard };
}
