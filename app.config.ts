import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';
import path from 'node:path';

// Android's default of 6 MB does not hold the catalog beside several years of records.
const ASYNC_STORAGE_SIZE_MB = 64;
const ICON_BACKGROUND = '#21449C';
const APPLICATION_ID = 'app.quebao';

/** Permissions that the template and the libraries declare, and that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-notifications' dependencies: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications always adds the push entitlement, which a local reminder does not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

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
      infoPlist: {
        // The share sheet's "Save Image" needs this.
        NSPhotoLibraryAddUsageDescription: 'Saves the news card to your photos.',
        // A guest's records reach a new phone only through the phone's backup.
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        backgroundColor: ICON_BACKGROUND,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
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
      // Its Android backup rules leave out AsyncStorage's database. A token in a backup cannot be
      // decrypted, since its key stays in the phone's keystore.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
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

  return withGradleProperties(removePushEntitlement(config), (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ASYNC_STORAGE_SIZE_MB),
    });
    return gradleConfig;
  });
}

export default buildConfig('assets');
