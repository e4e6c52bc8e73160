import {ViewportContainer} from '../../src/components/section/map/ViewportContainer';
import {getCameraForBounds} from '../../src/domain/map/getCameraForBounds';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';
import {setCamera} from './leafletCamera';
import {MapContainer} from './MapContainer';
import {MapContent} from './MapContent';

/** Stands in for the phone's map in the browser: Natural Earth land, the dataset's names and the app's own markers. */
export function PreviewMapSurface(props: MapSurfaceProps) {
  const {pins, cameraBounds} = props;

  return (
    <ViewportContainer overlayInsets={props.overlayInsets}>
      {({viewport, overlayInsets}) => (
        <MapContainer
          onCreate={map => setCamera(map, getCameraForBounds(cameraBounds, viewport, pins), overlayInsets, false)}
        >
          {map => <MapContent {...props} map={map} viewport={viewport} overlayInsets={overlayInsets} />}
        </MapContainer>
      )}
    </ViewportContainer>
  );
}
