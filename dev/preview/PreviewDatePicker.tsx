import {useTheme} from 'styled-components/native';
import type {DatePickerProps} from '../../src/services/DatePickerProps';

/** A year that is still being typed, such as 0002, is earlier than this. */
const MIN_DATE = '1900-01-01';

/** The browser's date field. Typing can pass maxDate, which exercises the app's own check. */
export function PreviewDatePicker({date, maxDate, onSelect}: DatePickerProps) {
  const {colorScheme, colors} = useTheme();

  return (
    <input
      type="date"
      className="date-picker"
      aria-label="Visit date"
      defaultValue={date}
      max={maxDate}
      style={{colorScheme, color: colors.text, borderColor: colors.outline}}
      onChange={({target: {value}}) => value >= MIN_DATE && onSelect(value)}
    />
  );
}
