import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/services/Services';
import { SystemDialog } from './SystemDialog';

function formatInputValue(date: Date | undefined): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

/** A dialog, as on Android. */
export function PreviewDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  function submitDate(formData: FormData): void {
    onChange(parseISO(String(formData.get('date'))));
    onDismiss();
  }

  return (
    <SystemDialog title="Select a date" variant="alert" onCancel={onDismiss}>
      <form action={submitDate}>
        <input
          type="date"
          name="date"
          aria-label="Date"
          required
          defaultValue={formatInputValue(value)}
          min={formatInputValue(minimumDate)}
          max={formatInputValue(maximumDate)}
        />
        <div className="dialog-buttons">
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </div>
      </form>
    </SystemDialog>
  );
}
