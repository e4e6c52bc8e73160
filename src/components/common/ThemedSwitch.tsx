import {Animated} from 'react-native';
import styled from 'styled-components/native';
import {useAnimatedNumber} from '../../hooks/animation/useAnimatedNumber';
import {SIZES} from '../../theme/metrics';
import {Touchable} from './Touchable';

const TRACK_WIDTH_DP = 48;
const TRACK_PADDING_DP = 3;
const THUMB_SIZE_DP = 22;
const THUMB_TRAVEL_DP = TRACK_WIDTH_DP - THUMB_SIZE_DP - 2 * TRACK_PADDING_DP;

interface Props {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** React Native's Switch is smaller than the minimum touch target, and hitSlop does not extend a native control. */
export function ThemedSwitch({label, value, onChange}: Props) {
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL_DP : 0);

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
  width: ${TRACK_WIDTH_DP}px;
  padding: ${TRACK_PADDING_DP}px;
  border-radius: ${THUMB_SIZE_DP}px;
  background-color: ${({theme, $isOn}) => ($isOn ? theme.colors.switchTrack : theme.colors.outline)};
`;

const Thumb = styled(Animated.View)`
  width: ${THUMB_SIZE_DP}px;
  height: ${THUMB_SIZE_DP}px;
  border-radius: ${THUMB_SIZE_DP / 2}px;
  background-color: ${({theme}) => theme.colors.switchThumb};
`;
