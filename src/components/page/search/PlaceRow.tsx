import type {Place, PlaceKind} from '../../../domain/search/Place';
import {formatCount} from '../../../domain/text/formatCount';
import {joinDefined} from '../../../domain/text/joinDefined';
import {Icon, type IconName} from '../../common/Icon';
import type {StackParamList} from '../../navigator/routes';
import {HighlightedText} from '../../section/HighlightedText';
import {ListRow, TouchableRowBody} from '../../section/listRowParts';
import {RowText} from '../../section/RowText';

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  city: 'city-variant-outline',
  region: 'map-marker-radius-outline',
  country: 'earth',
};

interface Props {
  place: Place;
  query: string;
  /** The tab that a tap leads to. */
  target: StackParamList['Search']['placeTarget'];
  onPress: () => void;
}

function formatPlaceArea({kind, name, region, countryName}: Place): string | undefined {
  switch (kind) {
    case 'city':
      return joinDefined([region !== name && region, countryName], ', ');
    case 'region':
      return `Region · ${countryName}`;
    case 'country':
      return undefined;
  }
}

export function PlaceRow({place, query, target, onPress}: Props) {
  const subtitle = joinDefined([formatPlaceArea(place), formatCount(place.localeCount, 'locale')], ' · ');

  return (
    <ListRow>
      <TouchableRowBody aria-label={`${place.name}, ${subtitle}`} onPress={onPress}>
        <Icon name={PLACE_ICONS[place.kind]} />
        <RowText title={<HighlightedText text={place.name} query={query} variant="rowTitle" />} subtitle={subtitle} />
        <Icon name={target === 'Map' ? 'map-outline' : 'chevron-right'} color="outline" size={22} />
      </TouchableRowBody>
    </ListRow>
  );
}
