import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../Services';

export function IosDatePicker({
  value,
  minimumDate,
  maximumDate,
  locale,
  colorScheme,
  accentColor,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}
