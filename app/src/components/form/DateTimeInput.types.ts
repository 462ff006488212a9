export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange: (value: string | null) => void;
  minuteInterval?: 1 | 10;
}
