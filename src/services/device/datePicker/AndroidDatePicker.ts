import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../../Services';

/**
 * Opens the system dialog once per mount; the library's component would reset the dialog's date on
 * each render with new callbacks. The dialog takes its language and colours from the Android theme.
 */
export function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): null {
  const handleChange = useEffectEvent((date: Date): void => {
    onChange(date);
    onDismiss();
  });
  const handleDismiss = useEffectEvent((): void => onDismiss());
  const openDialog = useEffectEvent((): void => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(() => {
        // Rejects only when the activity is gone, and the dialog with it.
      });
    };
  }, []);

  return null;
}
