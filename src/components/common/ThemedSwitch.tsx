import {Animated} from 'react-native';
import styled from 'styled-components/native';
import {useAnimatedNumber} from '../../hooks/animation/useAnimatedNumber';
import {SIZES} from '../../theme/metrics';
import {Touchable} from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface Props {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** React Native's Switch is smaller than the minimum touch target, and hitSlop does not extend a native control. */
export function ThemedSwitch({label, value, onChange}: Props) {
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);

  return (
    <Target role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <Track $isOn={value}>
        <Thumb style={{transform: [{translateX}]}} />
      </Track>
    </Target>
  );
}

const Target = styled(Touchable)`
  justify-content: center;
  height: ${SIZES.touchTarget}px;
  padding: 0 12px;
  border-radius: ${SIZES.touchTarget / 2}px;
`;

const Track = styled.View<{$isOn: boolean}>`
  width: ${TRACK_WIDTH}px;
  padding: ${TRACK_PADDING}px;
  border-radius: ${THUMB_SIZE}px;
  background-color: ${({theme, $isOn}) => ($isOn ? theme.colors.switchTrack : theme.colors.outline)};
`;

const Thumb = styled(Animated.View)`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${THUMB_SIZE / 2}px;
  background-color: ${({theme}) => theme.colors.switchThumb};
`;
