import type { DatePickerProps } from '../../../services/device/types';
import { dateOf, dayOf } from '../../../shared/bar/calendar';

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      required
      min="2000-01-01"
      max="2999-12-31"
      aria-label={label}
      defaultValue={dayOf(value)}
      onChange={({ target }) =>
        target.validity.valid && onChange(dateOf(target.value))
      }
      onBlur={({ target }) => (target.value = dayOf(value))}
    />
  );
}
