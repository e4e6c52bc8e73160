import {Platform, type ImageRequireSource} from 'react-native';
import {Marker, type LatLng} from 'react-native-maps';
import styled, {useTheme} from 'styled-components/native';
import pinDark from '../../assets/map/pin-dark.png';
import pinLight from '../../assets/map/pin-light.png';
import selectedPinDark from '../../assets/map/pin-selected-dark.png';
import selectedPinLight from '../../assets/map/pin-selected-light.png';
import userPositionDark from '../../assets/map/user-position-dark.png';
import userPositionLight from '../../assets/map/user-position-light.png';
import {IMAGE_MARKER_METRICS, type MarkerImageName} from '../../components/section/map/markerMetrics';
import type {ColorScheme} from '../../theme/colors';

interface Props {
  imageName: MarkerImageName;
  coordinate: LatLng;
  label: string;
  onPress?: () => void;
}

const IMAGES: Record<ColorScheme, Record<MarkerImageName, ImageRequireSource>> = {
  light: {pin: pinLight, selectedPin: selectedPinLight, userPosition: userPositionLight},
  dark: {pin: pinDark, selectedPin: selectedPinDark, userPosition: userPositionDark},
};

export function ImageMarker({imageName, coordinate, label, onPress}: Props) {
  const {colorScheme} = useTheme();
  const image = IMAGES[colorScheme][imageName];
  const {size, anchorY, zIndex} = IMAGE_MARKER_METRICS[imageName];
  const markerProps = {coordinate, zIndex, onPress, accessibilityLabel: label};

  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={image} anchor={{x: 0.5, y: anchorY}} tracksViewChanges={false} />;
  }

  // On iOS the image prop draws nothing: it loads through RCTBridge.currentBridge, which is nil in React Native 0.89.
  return (
    <Marker {...markerProps} centerOffset={{x: 0, y: (0.5 - anchorY) * size}}>
      <Artwork source={image} $size={size} />
    </Marker>
  );
}

const Artwork = styled.Image<{$size: number}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
`;
