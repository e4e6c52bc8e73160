import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from 'styled-components/native';
import type {ColorName} from '../../theme/colors';
import {SIZES} from '../../theme/metrics';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({name, color = 'accentText', size = SIZES.icon}: Props) {
  const {colors} = useTheme();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
