import { View } from 'react-native';

import type {
  NotificationPermission,
  PermissionStatus,
  ReminderScheduler,
  TimePickerProps,
} from '@/services/reminders';

export class FakeReminderScheduler implements ReminderScheduler {
  schedule = jest.fn().mockResolvedValue(undefined);
  cancel = jest.fn().mockResolvedValue(undefined);
}

export class FakeNotificationPermission implements NotificationPermission {
  constructor(
    public status: PermissionStatus = 'undetermined',
    private readonly userAnswer: PermissionStatus = 'granted',
  ) {}

  getStatus = async () => this.status;
  requestPermission = jest.fn(async () => (this.status = this.userAnswer));
  openSystemSettings = jest.fn().mockResolvedValue(undefined);
}

/** Pick a time with `fireEvent(picker, 'change', time)`. */
export function FakeTimePicker({ label }: TimePickerProps) {
  return <View aria-label={label} />;
}
