import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {VisitDates} from '../../../domain/saved/visitRules';
import {formatCalendarDate} from '../../../domain/time/timeFormats';
import {useServices} from '../../../hooks/services/useServices';
import {ChoiceChip} from '../../common/Chip';
import {Column, WrappingRow} from '../../common/flexLayouts';
import {ThemedText} from '../../common/ThemedText';

interface Props {
  date: string;
  dates: VisitDates;
  onChange: (date: string) => void;
}

export function VisitDateField({date, dates: {today, yesterday, latestAllowed}, onChange}: Props) {
  const {DatePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOtherDate = date !== today && date !== yesterday;

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const selectDate = (selectedDate: string) => {
    setIsPickerOpen(false);
    onChange(selectedDate);
  };

  return (
    <Column $gap={2}>
      <ThemedText variant="secondary" weight="semiBold" color="textSecondary">
        Date
      </ThemedText>
      <WrappingRow $gap={8} role="radiogroup" aria-label="Date">
        <ChoiceChip label="Today" isSelected={date === today} onPress={() => selectDate(today)} />
        <ChoiceChip label="Yesterday" isSelected={date === yesterday} onPress={() => selectDate(yesterday)} />
        <ChoiceChip
          label={isOtherDate ? formatCalendarDate(date) : 'Pick a date'}
          icon="calendar-outline"
          isSelected={isOtherDate}
          onPress={openPicker}
        />
      </WrappingRow>
      {isPickerOpen && (
        <DatePicker
          date={date}
          maxDate={latestAllowed}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
