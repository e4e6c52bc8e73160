import {useState} from 'react';
import {getDistanceKm} from '../../../domain/geo/getDistanceKm';
import {getEnclosingBounds} from '../../../domain/geo/getEnclosingBounds';
import type {Bounds, Position} from '../../../domain/geo/Position';
import {getUserViewBounds} from '../../../domain/map/getUserViewBounds';
import type {Place} from '../../../domain/search/Place';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectCurrentPosition} from '../../../provider/redux/slices/locationSlice';
import {locateDevice} from '../../../provider/redux/thunks/locationThunks';

const OPENING_RADIUS_KM = 14;
/** Close enough for pins to be drawn singly. */
const LOCATE_RADIUS_KM = 1.3;
/** A new fix that is closer than this to the one on screen does not interrupt the user with a second move. */
const MIN_RECENTER_DISTANCE_KM = 0.5;

interface CameraTarget {
  /** The value of the place parameter when this target was set. */
  place: Place | undefined;
  /** Undefined until there is a place or a position to show. */
  bounds: Bounds | undefined;
}

/** The camera shows the latest of: the whole dataset, the first known position, a searched place, a locate-me tap. */
export function useMapCamera(pins: readonly Position[], place: Place | undefined) {
  const dispatch = useAppDispatch();
  const directory = useDirectory();
  const userPosition = useAppSelector(selectCurrentPosition);
  const locationStatus = useAppSelector(state => state.location.status);
  const [target, setTarget] = useState<CameraTarget>({place, bounds: place?.bounds});
  // Computed once, so that a dataset refresh does not move the camera.
  const [datasetBounds] = useState(() => getEnclosingBounds(pins));
  const [hasTappedLocate, setHasTappedLocate] = useState(false);

  if (place !== target.place) {
    setTarget({place, bounds: place?.bounds});
    setHasTappedLocate(false);
  } else if (userPosition && !target.bounds) {
    setTarget({place, bounds: getUserViewBounds(directory, userPosition, OPENING_RADIUS_KM)});
  }

  const centerOnUser = async () => {
    setHasTappedLocate(true);
    if (userPosition) {
      setTarget({place, bounds: getUserViewBounds(directory, userPosition, LOCATE_RADIUS_KM)});
    }
    const position = await dispatch(locateDevice());
    if (position && (!userPosition || getDistanceKm(userPosition, position) >= MIN_RECENTER_DISTANCE_KM)) {
      const bounds = getUserViewBounds(directory, position, LOCATE_RADIUS_KM);
      // A place that was chosen during the wait keeps the camera.
      setTarget(currentTarget => (currentTarget.place === place ? {place, bounds} : currentTarget));
    }
  };

  return {
    cameraBounds: target.bounds ?? datasetBounds,
    userPosition,
    locateStatus: hasTappedLocate ? locationStatus : 'idle',
    locateUser: () => void centerOnUser(),
  };
}
