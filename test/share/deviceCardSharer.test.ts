// Runs react-native-share's own JavaScript over a fake of its native module.
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import type { CardSharer } from '@/services/cardSharer';

const CARD = { imageUri: 'data:image/png;base64,AAAA', message: 'https://example.com/news/1' };
const openShareSheet = jest.fn();
let deviceCardSharer: CardSharer;

beforeAll(() => {
  NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => true,
    open: openShareSheet,
  };
  // The app config blocks the storage permission.
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(24);
  ({ deviceCardSharer } = jest.requireActual('@/services/device/cardSharer'));
});

beforeEach(() => {
  openShareSheet.mockReset().mockResolvedValue({ success: true, message: '' });
});

it('passes the image and the link to the share sheet in one call', async () => {
  await deviceCardSharer.shareCard(CARD);

  const expectedImageOptions = Platform.select<object>({
    ios: { urls: [CARD.imageUri], filenames: ['quebao.png'] },
    android: { url: CARD.imageUri, type: 'image/png', useInternalStorage: true },
  });
  expect(openShareSheet.mock.calls).toMatchObject([
    [{ ...expectedImageOptions, message: CARD.message }],
  ]);
});

it('resolves when the user cancels', async () => {
  openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(deviceCardSharer.shareCard(CARD)).resolves.toBeUndefined();
});

it('rejects when the share sheet fails', async () => {
  openShareSheet.mockRejectedValue(new Error('activityError'));

  await expect(deviceCardSharer.shareCard(CARD)).rejects.toThrow('activityError');
});
