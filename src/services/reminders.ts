import type { ComponentType } from 'react';

import type { TimeOfDay } from '@/core/dates';

export interface ReminderContent {
  title: string;
  body: string;
  /** The name of the reminder in Android's notification settings. */
  channelName: string;
}

export interface ReminderScheduler {
  /** Replaces any earlier reminder with a daily one. */
  schedule: (time: TimeOfDay, content: ReminderContent) => Promise<void>;
  cancel: () => Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationPermission {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}

export interface TimePickerProps {
  label: string;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

/** A compact control that shows a time and opens the platform's picker. */
export type TimePicker = ComponentType<TimePickerProps>;
