import {USER_POSITION_LABEL} from '../../components/section/map/markerLabels';
import {ImageMarker} from './ImageMarker';
import {convertPositionToLatLng} from './mapCoordinates';
import {useMarkerState} from './MarkerContext';

/** Replaces showsUserLocation, which would let the map vendor's SDK track the position. */
export function UserPositionMarker() {
  const {userPosition} = useMarkerState();
  if (!userPosition) {
    return null;
  }

  return (
    <ImageMarker
      imageName="userPosition"
      coordinate={convertPositionToLatLng(userPosition)}
      label={USER_POSITION_LABEL}
    />
  );
}
