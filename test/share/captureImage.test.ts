import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureImage } from '@/features/share/captureImage';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  [2, { ios: { width: 540, height: 900 }, android: { width: 1080, height: 1800 } }],
  [3, { ios: { width: 360, height: 600 }, android: { width: 1080, height: 1800 } }],
])('requests a PNG 1,080 pixels wide on a %i× screen', async (pixelRatio, sizeByPlatform) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const view = {} as View;

  await captureImage(view, 900);

  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    result: 'data-uri',
    ...sizeByPlatform[Platform.OS],
  });
});
