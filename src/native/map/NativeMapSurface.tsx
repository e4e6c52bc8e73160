import {ViewportContainer} from '../../components/section/map/ViewportContainer';
import type {MapSurfaceProps} from '../../services/MapSurfaceProps';
import {ClusteredMap} from './ClusteredMap';

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapSurface(props: MapSurfaceProps) {
  return (
    <ViewportContainer overlayInsets={props.overlayInsets}>
      {area => <ClusteredMap {...props} {...area} />}
    </ViewportContainer>
  );
}
