import {useTheme} from 'styled-components/native';
import pinDark from '../../src/assets/map/pin-dark@3x.png?url';
import pinLight from '../../src/assets/map/pin-light@3x.png?url';
import selectedPinDark from '../../src/assets/map/pin-selected-dark@3x.png?url';
import selectedPinLight from '../../src/assets/map/pin-selected-light@3x.png?url';
import userPositionDark from '../../src/assets/map/user-position-dark@3x.png?url';
import userPositionLight from '../../src/assets/map/user-position-light@3x.png?url';
import {IMAGE_MARKER_METRICS, type MarkerImageName} from '../../src/components/section/map/markerMetrics';
import type {ColorScheme} from '../../src/theme/colors';

interface Props {
  name: MarkerImageName;
  label?: string;
}

const IMAGE_URLS: Record<ColorScheme, Record<MarkerImageName, string>> = {
  light: {pin: pinLight, selectedPin: selectedPinLight, userPosition: userPositionLight},
  dark: {pin: pinDark, selectedPin: selectedPinDark, userPosition: userPositionDark},
};

export function MarkerImage({name, label = ''}: Props) {
  const {colorScheme} = useTheme();
  const {size} = IMAGE_MARKER_METRICS[name];

  return <img src={IMAGE_URLS[colorScheme][name]} alt={label} width={size} height={size} draggable={false} />;
}
