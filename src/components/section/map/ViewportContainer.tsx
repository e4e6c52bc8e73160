import {useState, type ReactNode} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';
import styled from 'styled-components/native';
import type {Viewport} from '../../../domain/map/Camera';
import type {MapSurfaceProps} from '../../../services/MapSurfaceProps';

interface Props {
  overlayInsets: MapSurfaceProps['overlayInsets'];
  children: (viewport: Viewport) => ReactNode;
}

/** Keeps the camera arithmetic valid when large text makes the overlays cover nearly the whole map. */
const MIN_VIEWPORT_HEIGHT_DP = 150;

function getViewport({width, height}: LayoutRectangle, {top, bottom}: Props['overlayInsets']): Viewport {
  return {width, height: Math.max(height - top - bottom, MIN_VIEWPORT_HEIGHT_DP)};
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
      {mapLayout && children(getViewport(mapLayout, overlayInsets))}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
`;
