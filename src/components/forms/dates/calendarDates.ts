import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const PICKER_LOCALE = 'en-GB';

/** Inclusive bounds, as 'YYYY-MM-DD'. */
export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

export interface PickerDialogProps<Value> extends DateLimits {
  title: string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Also called after `onChange`. */
  onDismiss: () => void;
}

/** Converts 'YYYY-MM-DD' to midnight in the device's zone, which the calendar works in. */
export function toCalendarDate(localDate: string | null | undefined): Date | undefined {
  return localDate ? parseISO(localDate) : undefined;
}

export function fromCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function toValidRange({ minDate, maxDate }: DateLimits): {
  startDate?: Date;
  endDate?: Date;
} {
  return { startDate: toCalendarDate(minDate), endDate: toCalendarDate(maxDate) };
}
