import {View} from 'react-native';
import type {Option} from '../common/SegmentedControl';
import {RadioRow} from '../section/RadioRow';
import {BottomSheet, type SheetProps} from './BottomSheet';

interface Props<Value> extends SheetProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet with a single choice. Choosing closes it. */
export function OptionModal<Value>({title, options, value, onChange, isVisible, onClose}: Props<Value>) {
  const selectValue = (selectedValue: Value) => {
    onClose();
    onChange(selectedValue);
  };

  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <RadioRow
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
