import {useState, type ReactNode} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';
import styled from 'styled-components/native';
import type {Viewport} from '../../../domain/map/Camera';
import type {MapSurfaceProps} from '../../../services/MapSurfaceProps';

type OverlayInsets = MapSurfaceProps['overlayInsets'];

interface MapArea {
  viewport: Viewport;
  /** Reduced where needed, so that the insets and the viewport add up to the map's height. */
  overlayInsets: OverlayInsets;
}

interface Props {
  overlayInsets: OverlayInsets;
  children: (area: MapArea) => ReactNode;
}

/** Keeps the camera arithmetic valid when large text makes the overlays cover nearly the whole map. */
const MIN_VIEWPORT_HEIGHT_DP = 150;

function getMapArea({width, height}: LayoutRectangle, requestedInsets: OverlayInsets): MapArea {
  const maxTotalInset = Math.max(height - MIN_VIEWPORT_HEIGHT_DP, 0);
  const top = Math.min(requestedInsets.top, maxTotalInset);
  const bottom = Math.min(requestedInsets.bottom, maxTotalInset - top);
  return {viewport: {width, height: height - top - bottom}, overlayInsets: {top, bottom}};
}

/** Fills its parent, and renders a map once the size of the area that overlayInsets leaves uncovered is known. */
export function ViewportContainer({overlayInsets, children}: Props) {
  const [mapLayout, setMapLayout] = useState<LayoutRectangle>();

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden screen reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setMapLayout(layout);
    }
  }

  return (
    <Container testID="map-surface" onLayout={handleLayout}>
      {mapLayout && children(getMapArea(mapLayout, overlayInsets))}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
`;
