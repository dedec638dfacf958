import { Appearance } from 'react-native';

import type { Services } from '../Services';
import { deviceCardSharer } from './cardSharer';
import { DeviceTimePicker } from './DeviceTimePicker';
import { deviceFileExporter } from './fileExporter';
import { deviceIdentityProviders } from './identityProviders';
import { deviceNotificationPermission, deviceReminderScheduler } from './reminders';
import { deviceSpeechEngine } from './speechEngine';
import { deviceTokenStore } from './tokenStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

export const deviceServices: Services = {
  apiUrl,
  // No ad vendor is integrated, so every slot is collapsed.
  AdSlot: () => null,
  cardSharer: deviceCardSharer,
  fileExporter: deviceFileExporter,
  identityProviders: deviceIdentityProviders,
  notificationPermission: deviceNotificationPermission,
  reminderScheduler: deviceReminderScheduler,
  setNativeColorScheme: Appearance.setColorScheme,
  speechEngine: deviceSpeechEngine,
  TimePicker: DeviceTimePicker,
  tokenStore: deviceTokenStore,
};
