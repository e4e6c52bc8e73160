import DateTimePicker, {type DateTimePickerChangeEvent} from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef, type ComponentType} from 'react';
import {Platform} from 'react-native';
import {useTheme} from 'styled-components/native';
import {formatIsoDate, parseEpochDay} from '../domain/time/localTime';
import {MS_PER_DAY, MS_PER_MINUTE} from '../domain/time/timeUnits';
import type {DatePickerProps} from '../services/DatePickerProps';
import type {Spec as PlatformModule} from './specs/NativeDaloPlatform';

/** Noon stays on isoDate even if the offset on that date differs from utcOffsetMinutes. */
function getLocalNoon(isoDate: string, utcOffsetMinutes: number): Date {
  return new Date(parseEpochDay(isoDate) * MS_PER_DAY + MS_PER_DAY / 2 - utcOffsetMinutes * MS_PER_MINUTE);
}

/** Ignores the event's own utcOffset, which is always 0 on iOS. */
function getSelectedDate(event: DateTimePickerChangeEvent, utcOffsetMinutes: number): string {
  return formatIsoDate(Math.floor((event.nativeEvent.timestamp + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY));
}

/** The native picker works in the phone's current zone. Hermes may hold an older one, so every offset is native. */
export function createDatePicker(
  platformModule: Pick<PlatformModule, 'getUtcOffsetMinutes'>,
): ComponentType<DatePickerProps> {
  return function DatePicker({date, maxDate, onSelect, onDismiss}: DatePickerProps) {
    const {colors, colorScheme} = useTheme();
    const utcOffsetMinutes = platformModule.getUtcOffsetMinutes();

    // The Android dialog resets its selection whenever it receives a new callback.
    const callbacksRef = useRef({onSelect, onDismiss});
    useEffect(() => {
      callbacksRef.current = {onSelect, onDismiss};
    });
    const handleValueChange = useCallback(
      (event: DateTimePickerChangeEvent) =>
        callbacksRef.current.onSelect(getSelectedDate(event, platformModule.getUtcOffsetMinutes())),
      [],
    );
    const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);

    return (
      <DateTimePicker
        mode="date"
        display={Platform.OS === 'ios' ? 'inline' : 'default'}
        value={getLocalNoon(date, utcOffsetMinutes)}
        maximumDate={getLocalNoon(maxDate, utcOffsetMinutes)}
        themeVariant={colorScheme}
        accentColor={colors.accentText}
        onValueChange={handleValueChange}
        onDismiss={handleDismiss}
      />
    );
  };
}
