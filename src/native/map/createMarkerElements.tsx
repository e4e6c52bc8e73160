import type {ReactElement} from 'react';
import type {Position} from '../../domain/geo/Position';
import {convertPositionToLatLng} from './mapCoordinates';
import {PinMarker} from './PinMarker';
import {SelectedPinMarker} from './SelectedPinMarker';
import {UserPositionMarker} from './UserPositionMarker';

/** Returns all of the map's children as one array. The clustering library rebuilds its index when the array changes. */
export function createMarkerElements(pins: readonly Position[]): ReactElement[] {
  return [
    ...pins.map((pin, pinIndex) => (
      <PinMarker key={pinIndex} pinIndex={pinIndex} coordinate={convertPositionToLatLng(pin)} />
    )),
    <SelectedPinMarker key="selectedPin" pins={pins} />,
    <UserPositionMarker key="userPosition" />,
  ];
}
