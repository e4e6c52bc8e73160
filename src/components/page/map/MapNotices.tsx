import styled, {css} from 'styled-components/native';
import {useFindNearby} from '../../../hooks/navigation/useFindNearby';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {useOpenAppSettings} from '../../../hooks/services/useOpenAppSettings';
import type {LocationStatus} from '../../../provider/redux/slices/locationSlice';
import {RADII} from '../../../theme/metrics';
import {Notice} from '../../common/Notice';
import {SavedDataNotice} from '../../section/SavedDataNotice';

interface Props {
  locateStatus: LocationStatus;
  onRetryLocate: () => void;
}

export function MapNotices({locateStatus, onRetryLocate}: Props) {
  const isOnline = useAppSelector(state => state.device.isOnline);
  const findNearby = useFindNearby();
  const openAppSettings = useOpenAppSettings();

  return (
    <>
      {isOnline ? (
        <OutlinedSavedDataNotice />
      ) : (
        <OutlinedNotice
          icon="wifi-off"
          message="Map tiles unavailable offline."
          action={{label: 'Open Nearby', onPress: findNearby}}
        />
      )}
      {locateStatus === 'denied' && (
        <OutlinedNotice
          icon="map-marker-off-outline"
          message="Location is turned off for Dalo."
          action={{label: 'Open Settings', onPress: openAppSettings}}
        />
      )}
      {locateStatus === 'unavailable' && (
        <OutlinedNotice
          icon="crosshairs-question"
          message="Couldn’t find your location."
          action={{label: 'Retry', onPress: onRetryLocate}}
        />
      )}
    </>
  );
}

/** The outline separates a notice from the map under it. */
const outlineStyle = css`
  margin: 0;
  border: 1px solid ${({theme}) => theme.colors.warningBorder};
  border-radius: ${RADII.button + 1}px;
`;

const OutlinedNotice = styled(Notice)`
  ${outlineStyle}
`;

const OutlinedSavedDataNotice = styled(SavedDataNotice)`
  ${outlineStyle}
`;
