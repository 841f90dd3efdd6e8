export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Epoch milliseconds. The picker changes only the part that `mode` names. */
  value: number;
  maximum?: number;
  accessibilityLabel: string;
  onChange(value: number): void;
}
