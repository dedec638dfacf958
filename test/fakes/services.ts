import type { Services } from '@/services/Services';

import { API_URL } from '../server/server';
import { createFakeAccountServices } from './accountServices';
import { createFakeCardSharer } from './cardSharer';
import { FakeNotificationPermission, FakeReminderScheduler, FakeTimePicker } from './reminders';
import { FakeSpeechEngine } from './speechEngine';

export function createFakeServices() {
  return {
    apiUrl: API_URL,
    AdSlot: () => null,
    cardSharer: createFakeCardSharer(),
    fileExporter: { exportFile: jest.fn().mockResolvedValue(undefined) },
    notificationPermission: new FakeNotificationPermission(),
    reminderScheduler: new FakeReminderScheduler(),
    setNativeColorScheme: jest.fn(),
    speechEngine: new FakeSpeechEngine(),
    TimePicker: FakeTimePicker,
    ...createFakeAccountServices(),
  } satisfies Services;
}
