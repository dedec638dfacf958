import type { ReactNode } from 'react';

import { formatTimeOfDay } from '@/core/dates';
import { DeviceTimePicker } from '@/services/device/DeviceTimePicker';
import { deviceNotificationPermission, deviceReminderScheduler } from '@/services/device/reminders';
import type { PermissionStatus, TimePickerProps } from '@/services/reminders';
import type { Services } from '@/services/Services';
import { usePalette } from '@/ui/theme';
import { fontFamily, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

import { isBrowser } from './runtime';

type ReminderServices = Pick<
  Services,
  'notificationPermission' | 'reminderScheduler' | 'TimePicker'
>;

/** Set this localStorage key to `denied` to see the denied state in the browser preview. */
const PERMISSION_KEY = 'stubNotificationPermission';

async function getStubPermission(): Promise<PermissionStatus> {
  return localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';
}

function StubTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type="time"
      aria-label={label}
      value={formatTimeOfDay(value)}
      onChange={({ target: { valueAsDate: date } }) => {
        if (date) onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
      }}
      style={{
        height: MIN_TOUCH_SIZE,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radius.chip,
        background: palette.primarySurface,
        color: palette.link,
        font: `17px ${fontFamily.heading}`,
      }}
    />
  );
}

const stubReminderServices: ReminderServices = {
  notificationPermission: {
    getStatus: getStubPermission,
    requestPermission: getStubPermission,
    openSystemSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  },
  reminderScheduler: {
    schedule: async (time, content) => console.info('Reminder scheduled', time, content),
    cancel: async () => console.info('Reminder cancelled'),
  },
  TimePicker: StubTimePicker,
};

export const devReminderServices: ReminderServices = isBrowser
  ? stubReminderServices
  : {
      notificationPermission: deviceNotificationPermission,
      reminderScheduler: deviceReminderScheduler,
      TimePicker: DeviceTimePicker,
    };
