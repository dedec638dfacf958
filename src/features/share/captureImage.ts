import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { IMAGE_WIDTH, LAYOUT_WIDTH } from '@/core/sharing';

/** Returns a PNG data URI, `IMAGE_WIDTH` pixels wide, of `view`, which is `layoutHeight` tall. */
export function captureImage(view: View, layoutHeight: number): Promise<string> {
  const imageHeight = Math.round((layoutHeight * IMAGE_WIDTH) / LAYOUT_WIDTH);
  // view-shot takes points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'data-uri',
    width: IMAGE_WIDTH / pixelsPerUnit,
    height: imageHeight / pixelsPerUnit,
  });
}
