import {Animated} from 'react-native';
import styled from 'styled-components/native';
import {useAnimatedNumber} from '../../hooks/animation/useAnimatedNumber';
import {RADII, SIZES} from '../../theme/metrics';
import {WrappingRow} from './flexLayouts';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({label, isSelected, onPress}: SegmentProps) {
  const opacity = useAnimatedNumber(isSelected ? 1 : 0);

  return (
    <Target role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress}>
      <Fill style={{opacity}} />
      <ThemedText variant="label" color={isSelected ? 'onAccent' : 'textSecondary'}>
        {label}
      </ThemedText>
    </Target>
  );
}

export function SegmentedControl<Value>({label, options, value, onChange}: Props<Value>) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Segment
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Track>
  );
}

const Track = styled(WrappingRow)`
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.surfaceVariant};
`;

const Target = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-width: 56px;
  min-height: ${SIZES.touchTarget}px;
  padding: 8px;
  border-radius: ${RADII.button}px;
`;

const Fill = styled(Animated.View)`
  position: absolute;
  inset: 4px;
  border-radius: ${RADII.button - 3}px;
  background-color: ${({theme}) => theme.colors.accent};
`;
