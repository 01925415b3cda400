import { act } from '@testing-library/react-native';
import { parseISO } from 'date-fns';

import type { IsoDate } from '../../src/domain/dateRange';
import type { DatePickerProps } from '../../src/services/Services';
import type { TestServices } from '../createTestServices';

export function getDatePicker({ mountedDatePickers }: TestServices): DatePickerProps {
  const [datePicker] = mountedDatePickers;
  if (!datePicker) throw new Error('No date picker is open.');
  return datePicker;
}

export async function pickDate(services: TestServices, date: IsoDate): Promise<void> {
  await act(() => getDatePicker(services).onChange(parseISO(date)));
}
