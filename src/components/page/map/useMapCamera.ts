import {useMemo, useState} from 'react';
import type {Position} from '../../../domain/geo/Position';
import {getBoundsAround} from '../../../domain/map/getBoundsAround';
import {getEnclosingBounds} from '../../../domain/map/getEnclosingBounds';
import type {Place} from '../../../domain/search/Place';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectCurrentPosition} from '../../../provider/redux/slices/locationSlice';
import {locateDevice} from '../../../provider/redux/thunks/locationThunks';

const USER_VIEW_RADIUS_KM = 4;

/** The camera shows the latest of: the whole dataset, the first known position, a searched place, a locate-me tap. */
export function useMapCamera(pins: readonly Position[], place: Place | undefined) {
  const dispatch = useAppDispatch();
  const userPosition = useAppSelector(selectCurrentPosition);
  const locationStatus = useAppSelector(state => state.location.status);
  const [target, setTarget] = useState<{place?: Place; position?: Position}>({place});
  const [hasTappedLocate, setHasTappedLocate] = useState(false);

  if (place !== target.place) {
    setTarget({place});
    setHasTappedLocate(false);
  } else if (userPosition && !target.place && !target.position) {
    setTarget({position: userPosition});
  }

  const targetBounds = useMemo(
    () => (target.position ? getBoundsAround(target.position, USER_VIEW_RADIUS_KM) : target.place?.bounds),
    [target],
  );
  // Computed once, so that a dataset refresh does not move the camera.
  const [datasetBounds] = useState(() => getEnclosingBounds(pins));

  const centerOnUser = async () => {
    setHasTappedLocate(true);
    if (userPosition) {
      setTarget({place, position: userPosition});
    }
    const position = await dispatch(locateDevice());
    if (position) {
      // A place that was chosen during the wait keeps the camera.
      setTarget(currentTarget => (currentTarget.place === place ? {place, position} : currentTarget));
    }
  };

  return {
    cameraBounds: targetBounds ?? datasetBounds,
    userPosition,
    locateStatus: hasTappedLocate ? locationStatus : 'idle',
    locateUser: () => void centerOnUser(),
  };
}
