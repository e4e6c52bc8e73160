import {useFindNearby} from '../../../hooks/navigation/useFindNearby';
import {useServices} from '../../../hooks/services/useServices';
import {Button} from '../../common/Button';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenHeader} from '../../layout/ScreenHeader';
import type {TabScreenProps} from '../../navigator/routes';
import {EmptyState} from '../../section/EmptyState';
import {LocaleMap} from './LocaleMap';

export function MapScreen({route, navigation}: TabScreenProps<'Map'>) {
  const {MapSurface} = useServices();
  const findNearby = useFindNearby();
  const openSearch = () => navigation.navigate('Search', {placeTarget: MapSurface ? 'Map' : 'Nearby'});

  if (MapSurface) {
    return <LocaleMap MapSurface={MapSurface} place={route.params?.place} onOpenSearch={openSearch} />;
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Map" />
      <EmptyState
        icon="map-outline"
        title="This version has no map"
        message="You can still find every locale and its services by distance or by name."
      >
        <Button label="Find nearby" icon="crosshairs-gps" onPress={findNearby} />
        <Button label="Search" variant="outlined" testID="open-search" onPress={openSearch} />
      </EmptyState>
    </ScreenContainer>
  );
}
