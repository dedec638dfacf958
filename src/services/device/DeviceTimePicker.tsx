import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/ui/Button';

import type { TimePickerProps } from '../reminders';

export function DeviceTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const pickerProps = {
    mode: 'time' as const,
    value: new Date(2000, 0, 1, value.hour, value.minute),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  };
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
  }
  // Android has only a dialog, so the row needs a button that opens it.
  return (
    <Button
      size="compact"
      variant="soft"
      label={lightFormat(pickerProps.value, 'HH:mm')}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
