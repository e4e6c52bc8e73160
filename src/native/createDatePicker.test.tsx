import {render} from '@testing-library/react-native';
import {ThemeProvider} from 'styled-components/native';
import type {DatePickerProps} from '../services/DatePickerProps';
import {THEMES} from '../theme/themes';
import {createDatePicker} from './createDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function getNativeProps() {
  return jest.requireMock<jest.Mock>('@react-native-community/datetimepicker').mock.lastCall[0];
}

function renderPicker(utcOffsetMinutes: number, props: Partial<DatePickerProps> = {}) {
  const DatePicker = createDatePicker({getUtcOffsetMinutes: () => utcOffsetMinutes});
  const createElement = (overrides: Partial<DatePickerProps>) => (
    <ThemeProvider theme={THEMES.dark}>
      <DatePicker date="2027-01-08" maxDate="2027-01-10" onSelect={jest.fn()} onDismiss={jest.fn()} {...overrides} />
    </ThemeProvider>
  );
  const {rerender} = render(createElement(props));

  return {updateProps: (overrides: Partial<DatePickerProps>) => rerender(createElement(overrides))};
}

it.each([
  [480, '2027-01-08T04:00:00Z', '2027-01-10T04:00:00Z'],
  [780, '2027-01-07T23:00:00Z', '2027-01-09T23:00:00Z'],
  [-660, '2027-01-08T23:00:00Z', '2027-01-10T23:00:00Z'],
])('passes local noon of each date at a UTC offset of %i minutes', (offset, expectedValue, expectedMaximum) => {
  renderPicker(offset);

  expect(getNativeProps()).toMatchObject({value: new Date(expectedValue), maximumDate: new Date(expectedMaximum)});
});

it.each([
  ['2027-01-04T23:00:00Z', 780, '2027-01-05'],
  ['2027-01-05T02:00:00Z', -480, '2027-01-04'],
])('reports %s at a UTC offset of %i minutes as %s', (instant, offset, expectedDate) => {
  const onSelect = jest.fn();
  renderPicker(offset, {onSelect});

  getNativeProps().onValueChange({nativeEvent: {timestamp: Date.parse(instant), utcOffset: 0}});

  expect(onSelect).toHaveBeenCalledWith(expectedDate);
});

it("uses the app's theme", () => {
  renderPicker(0);

  expect(getNativeProps()).toMatchObject({themeVariant: 'dark', accentColor: THEMES.dark.colors.accentText});
});

it('keeps the native callbacks when the parent passes new ones', () => {
  const {updateProps} = renderPicker(0);
  const {onValueChange, onDismiss} = getNativeProps();

  updateProps({onSelect: jest.fn(), onDismiss: jest.fn()});

  expect(getNativeProps().onValueChange).toBe(onValueChange);
  expect(getNativeProps().onDismiss).toBe(onDismiss);
});

it('calls the latest onDismiss', () => {
  const onDismiss = jest.fn();
  renderPicker(0).updateProps({onDismiss});

  getNativeProps().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
