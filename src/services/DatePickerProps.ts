/**
 * Props of the platform's date picker. Dates are YYYY-MM-DD.
 * Mounting shows it: as an inline calendar on iOS and as a dialog on Android. Unmount it after either callback.
 */
export interface DatePickerProps {
  date: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
