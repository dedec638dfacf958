import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { formatTimeOfDay } from '@/core/dates';
import { Button } from '@/ui/Button';
import { useTheme } from '@/ui/theme';

import type { TimePickerProps } from '../reminders';

export function DeviceTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { colorScheme } = useTheme();
  const pickerProps = {
    mode: 'time' as const,
    value: new Date(2000, 0, 1, value.hour, value.minute),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accessibilityLabel={label}
      />
    );
  }
  // Android has only a dialog, so the row needs a button that opens it.
  return (
    <Button
      size="compact"
      variant="soft"
      label={formatTimeOfDay(value)}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
