import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { NotificationPermission, PermissionStatus, ReminderScheduler } from '../reminders';

const REMINDER_ID = 'daily-reminder';

export const deviceReminderScheduler: ReminderScheduler = {
  async schedule({ hour, minute }, { title, body, channelName }) {
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};

export const deviceNotificationPermission: NotificationPermission = {
  async getStatus(): Promise<PermissionStatus> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android 13 reports `status: 'denied'` before the first request.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission(): Promise<PermissionStatus> {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  openSystemSettings: () => Linking.openSettings(),
};
