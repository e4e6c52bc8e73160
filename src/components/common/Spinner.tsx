import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorName} from '../../theme/colors';

interface Props {
  color?: ColorName;
}

/** Hidden from screen readers: its container reports the busy state. */
export function Spinner({color = 'accentText'}: Props) {
  const {colors} = useTheme();
  return <ActivityIndicator color={colors[color]} aria-hidden />;
}
