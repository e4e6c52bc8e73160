import type {Position} from '../../domain/geo/Position';
import {ImageMarker} from './ImageMarker';
import {convertPositionToLatLng} from './mapCoordinates';
import {useMarkerState} from './MarkerContext';

interface Props {
  pins: readonly Position[];
}

/** Lies outside the cluster index, so the selection stays visible at every zoom level. */
export function SelectedPinMarker({pins}: Props) {
  const {selectedPinIndex, getPinLabel, onPinPress} = useMarkerState();
  if (selectedPinIndex === undefined || !pins[selectedPinIndex]) {
    return null;
  }

  // Google Maps reads a marker's label only when the marker is added, so each selection gets its own.
  return (
    <ImageMarker
      key={selectedPinIndex}
      imageName="selectedPin"
      coordinate={convertPositionToLatLng(pins[selectedPinIndex])}
      label={getPinLabel(selectedPinIndex)}
      onPress={() => onPinPress(selectedPinIndex)}
    />
  );
}
