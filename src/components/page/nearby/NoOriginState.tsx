import {useOpenAppSettings} from '../../../hooks/services/useOpenAppSettings';
import {Button} from '../../common/Button';
import {ThemedText} from '../../common/ThemedText';
import {EmptyState} from '../../section/EmptyState';
import {LoadingRows} from '../../section/LoadingRows';
import {SearchFieldButton} from '../../section/SearchFieldButton';
import type {NoOriginStatus} from './useNearbyOrigin';

interface Props {
  status: NoOriginStatus;
  onFindNearby: () => void;
  onSearchCity: () => void;
}

/** Nearby while it has neither a position nor a city. Every state offers the city search. */
export function NoOriginState({status, onFindNearby, onSearchCity}: Props) {
  const openAppSettings = useOpenAppSettings();
  const citySearchButton = <Button label="Search by city" variant="outlined" onPress={onSearchCity} />;

  switch (status) {
    case 'notRequested':
      return (
        <EmptyState
          icon="navigation-variant"
          title="Find a locale near you"
          message="See the closest locales and their next services. Your location stays on this device."
        >
          <Button label="Find nearby" icon="crosshairs-gps" testID="find-nearby" onPress={onFindNearby} />
          {citySearchButton}
        </EmptyState>
      );
    case 'locating':
      return (
        <LoadingRows title="Finding your location…" message="With no signal, this can take a minute.">
          {citySearchButton}
        </LoadingRows>
      );
    case 'noFix':
      return (
        <EmptyState
          icon="crosshairs-question"
          title="Couldn’t find your location"
          message="Check that your phone’s location is on, or move near a window and retry."
        >
          <Button label="Retry" icon="refresh" onPress={onFindNearby} />
          {citySearchButton}
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState
          icon="map-marker-off"
          title="Location is turned off for Dalo"
          message="Allow location to find locales near you. It stays on this device."
        >
          <Button label="Open Settings" onPress={openAppSettings} />
          <ThemedText variant="secondary" color="textSecondary" align="center">
            or look up a city
          </ThemedText>
          <SearchFieldButton placeholder="City or town" onPress={onSearchCity} />
        </EmptyState>
      );
  }
}
