import {useState} from 'react';
import {IconButton} from '../../common/IconButton';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenHeader} from '../../layout/ScreenHeader';
import type {TabScreenProps} from '../../navigator/routes';
import {SavedDataNotice} from '../../section/SavedDataNotice';
import {DEFAULT_SELECTION} from './filterSelection';
import {NearbyResults} from './NearbyResults';
import {NoOriginState} from './NoOriginState';
import {useNearbyOrigin} from './useNearbyOrigin';

export function NearbyScreen({route, navigation}: TabScreenProps<'Nearby'>) {
  const {originState, isLocating, findNearby} = useNearbyOrigin(route.params);
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const openCitySearch = () => navigation.navigate('Search', {placeTarget: 'Nearby'});

  return (
    <ScreenContainer>
      <ScreenHeader title="Nearby">
        {originState.status === 'ready' && (
          <IconButton icon="magnify" label="Search by city" color="accentText" onPress={openCitySearch} />
        )}
        {(originState.status === 'ready' || originState.status === 'denied') && (
          <IconButton
            icon="crosshairs-gps"
            label="Update my location"
            color="accentText"
            isBusy={isLocating && !route.params?.place}
            testID="find-nearby"
            onPress={findNearby}
          />
        )}
      </ScreenHeader>
      {originState.status === 'ready' ? (
        <NearbyResults origin={originState.origin} selection={selection} onSelectionChange={setSelection} />
      ) : (
        <>
          <SavedDataNotice />
          <NoOriginState status={originState.status} onFindNearby={findNearby} onSearchCity={openCitySearch} />
        </>
      )}
    </ScreenContainer>
  );
}
