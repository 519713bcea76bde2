import type { Day } from '@bahi/core/dates';

/** A date picker is open for as long as it is rendered. */
export interface DatePickerProps {
  title: string;
  value: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}
