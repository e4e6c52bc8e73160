import type {LatLng} from 'react-native-maps';
import {ImageMarker} from './ImageMarker';
import {useMarkerState} from './MarkerContext';

interface Props {
  pinIndex: number;
  /** The clustering library indexes the direct children that have a prop of this name. */
  coordinate: LatLng;
}

export function PinMarker({pinIndex, coordinate}: Props) {
  const {selectedPinIndex, getPinLabel, onPinPress} = useMarkerState();
  if (pinIndex === selectedPinIndex) {
    return null;
  }

  return (
    <ImageMarker
      imageName="pin"
      coordinate={coordinate}
      label={getPinLabel(pinIndex)}
      onPress={() => onPinPress(pinIndex)}
    />
  );
}
