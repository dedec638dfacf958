import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';
export const isDevelopmentBuild = !isBrowser && !isRunningInExpoGo();

/** The API runs on the machine that serves the bundle, so a phone on its network needs no set-up. */
export function getDevApiUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`;
}
