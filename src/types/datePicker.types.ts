/** Inclusive `YYYY-MM-DD` bounds. Null leaves that side open. */
export interface DateRange {
  startDate: string | null;
  endDate: string | null;
}

export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  date: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}
