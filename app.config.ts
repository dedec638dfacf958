import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import path from 'node:path';

// Android's default of 6 MB does not hold the catalog beside several years of records.
const ASYNC_STORAGE_SIZE_MB = 64;
const ICON_BACKGROUND = '#21449C';
const APPLICATION_ID = 'app.quebao';

/** `assetDirectory` is relative to the Expo root, which is `dev/` for the dev entry. */
export function buildConfig(assetDirectory: string): ExpoConfig {
  const getImagePath = (name: string): string => path.posix.join(assetDirectory, 'images', name);
  const config: ExpoConfig = {
    name: 'Quebao',
    slug: 'quebao',
    scheme: 'quebao',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      // The share sheet's "Save Image" needs this.
      infoPlist: { NSPhotoLibraryAddUsageDescription: 'Saves the news card to your photos.' },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        backgroundColor: ICON_BACKGROUND,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    locales: {
      'zh-Hant': {
        ios: {
          CFBundleDisplayName: '鵲報',
          NSPhotoLibraryAddUsageDescription: '用來把新聞卡片存入你的照片。',
        },
        android: { app_name: '鵲報' },
      },
      ko: { ios: { NSPhotoLibraryAddUsageDescription: '뉴스 카드를 사진에 저장합니다.' } },
      ja: { ios: { NSPhotoLibraryAddUsageDescription: 'ニュースカードを写真に保存します。' } },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-localization', { supportedLocales: ['zh-Hant', 'en', 'ko', 'ja'] }],
      [
        'expo-notifications',
        { icon: getImagePath('notification-icon.png'), color: ICON_BACKGROUND },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash.png'),
          imageWidth: 180,
          backgroundColor: '#F7F1E5',
          dark: { backgroundColor: '#10141F' },
        },
      ],
      'expo-apple-authentication',
      '@react-native-community/datetimepicker',
    ],
  };

  const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (googleIosClientId) {
    const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
    config.plugins?.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }

  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ASYNC_STORAGE_SIZE_MB),
    });
    return gradleConfig;
  });
}

export default buildConfig('assets');
