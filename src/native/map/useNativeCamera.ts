import {useEffect, useEffectEvent, useRef, useState} from 'react';
import MapView, {type Details, type Region} from 'react-native-maps';
import type {Camera, Viewport} from '../../domain/map/Camera';
import {getCameraForBounds} from '../../domain/map/getCameraForBounds';
import {getCameraShowingPin} from '../../domain/map/getCameraShowingPin';
import {useReduceMotion} from '../../hooks/accessibility/useReduceMotion';
import type {MapSurfaceProps} from '../../services/MapSurfaceProps';
import {convertCameraToRegion, convertRegionToCamera} from './mapCoordinates';

const MOVE_DURATION_MS = 350;

/** On Android a mapPadding change cancels a move in progress, so a move waits until the overlays are laid out. */
const MOVE_DEBOUNCE_MS = 80;

/** Moves the camera in response to the surface's props. Spread cameraProps onto the map. */
export function useNativeCamera(
  {pins, cameraBounds, selectedPinIndex, isFocused}: MapSurfaceProps,
  viewport: Viewport,
) {
  const isReduceMotionEnabled = useReduceMotion();
  const mapViewRef = useRef<MapView>(null);
  const appliedBoundsRef = useRef(cameraBounds);
  const isMovePendingRef = useRef(false);
  // The target of the move in progress, or else the last camera that the map reported.
  const [camera, setCamera] = useState(() => getCameraForBounds(cameraBounds, viewport, pins));
  // A map that is mounted again reports ready again, and Android drops the moves that arrive before that.
  const [readyCount, setReadyCount] = useState(0);
  const selectedPin = selectedPinIndex === undefined ? undefined : pins[selectedPinIndex];

  function moveCamera(target: Camera) {
    setCamera(target);
    const durationMs = isReduceMotionEnabled ? 0 : MOVE_DURATION_MS;
    mapViewRef.current?.animateToRegion(convertCameraToRegion(target, viewport), durationMs);
  }

  const syncCamera = useEffectEvent(() => {
    const hasNewBounds = cameraBounds !== appliedBoundsRef.current;
    appliedBoundsRef.current = cameraBounds;
    isMovePendingRef.current = false;
    if (hasNewBounds) {
      moveCamera(getCameraForBounds(cameraBounds, viewport, pins));
    } else {
      moveCamera(selectedPin ? getCameraShowingPin(camera, viewport, selectedPin) : camera);
    }
  });

  useEffect(() => {
    if (!isFocused || readyCount === 0) {
      return undefined;
    }
    isMovePendingRef.current = true;
    const timer = setTimeout(() => syncCamera(), MOVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [cameraBounds, selectedPin, viewport.height, isFocused, readyCount]);

  function handleRegionChangeComplete(region: Region, {isGesture}: Details) {
    // A cancelled move reports where it stopped, which must not replace the target that the pending move resumes.
    if (isGesture || !isMovePendingRef.current) {
      setCamera(convertRegionToCamera(region, viewport));
    }
  }

  const cameraProps = {
    // A map reads this once, so one that is mounted again opens where the last one was.
    initialRegion: convertCameraToRegion(camera, viewport),
    // The clustering library declares the argument as a ref, but passes the instance.
    mapRef: (instance: unknown) => {
      mapViewRef.current = instance instanceof MapView ? instance : null;
    },
    onMapReady: () => setReadyCount(count => count + 1),
    onRegionChangeComplete: handleRegionChangeComplete,
  };

  return {camera, moveCamera, cameraProps};
}
