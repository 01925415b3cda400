import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/services/Services';
import { SystemDialog } from './SystemDialog';

function formatInputValue(date: Date | undefined): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

/** Reports on submit, because the owner unmounts the picker after the first change. */
export function PreviewDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <SystemDialog title="Select a date" variant="alert" onCancel={onDismiss}>
      <form action={(formData) => onChange(parseISO(String(formData.get('date'))))}>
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
