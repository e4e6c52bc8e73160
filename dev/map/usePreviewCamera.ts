import type {Map as LeafletMap} from 'leaflet';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {Camera, Viewport} from '../../src/domain/map/Camera';
import {getCameraForBounds} from '../../src/domain/map/getCameraForBounds';
import {getCameraShowingPin} from '../../src/domain/map/getCameraShowingPin';
import {useReduceMotion} from '../../src/hooks/accessibility/useReduceMotion';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';
import {getCamera, setCamera} from './leafletCamera';

/** Moves the camera in response to the surface's props, and returns a function for other moves. */
export function usePreviewCamera(map: LeafletMap, props: MapSurfaceProps, viewport: Viewport) {
  const {pins, cameraBounds, selectedPinIndex, overlayInsets, isFocused} = props;
  const isReduceMotionEnabled = useReduceMotion();
  const appliedBoundsRef = useRef(cameraBounds);
  const selectedPin = selectedPinIndex === undefined ? undefined : pins[selectedPinIndex];

  function moveCamera(target: Camera) {
    setCamera(map, target, overlayInsets, !isReduceMotionEnabled);
  }

  const syncCamera = useEffectEvent(() => {
    const hasNewBounds = cameraBounds !== appliedBoundsRef.current;
    appliedBoundsRef.current = cameraBounds;
    if (hasNewBounds) {
      moveCamera(getCameraForBounds(cameraBounds, viewport, pins));
    } else if (selectedPin) {
      moveCamera(getCameraShowingPin(getCamera(map, overlayInsets), viewport, selectedPin));
    }
  });

  useEffect(() => {
    if (isFocused) {
      syncCamera();
    }
  }, [cameraBounds, selectedPin, viewport.height, isFocused]);

  return moveCamera;
}
