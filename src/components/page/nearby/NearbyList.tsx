import {ScrollView} from 'react-native';
import {MAX_NEARBY_COUNT, NEARBY_RADIUS_KM, type NearbyResult} from '../../../domain/geo/findNearbyLocales';
import {formatRadius} from '../../../domain/geo/formatDistance';
import {hasConstraints, type ServiceFilter} from '../../../domain/schedule/serviceFilter';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {InsetNotice} from '../../common/Notice';
import {LocaleRow} from '../../section/LocaleRow';
import {SavedDataNotice} from '../../section/SavedDataNotice';
import {SectionHeader} from '../../section/SectionHeader';
import {FixNotice} from './FixNotice';
import {NearestLocaleCard} from './NearestLocaleCard';
import {PlaceHeading} from './PlaceHeading';
import type {NearbyOrigin} from './useNearbyOrigin';

interface Props {
  origin: NearbyOrigin;
  filter: ServiceFilter;
  result: NearbyResult;
}

function formatOutOfRadiusMessage(filter: ServiceFilter, usesMetricSystem: boolean): string {
  const miles = usesMetricSystem ? '' : ` (${formatRadius(NEARBY_RADIUS_KM, false)})`;
  const subject = hasConstraints(filter) ? 'With these filters, there are' : 'There are';
  return `${subject} none within ${NEARBY_RADIUS_KM} km${miles}. These are the nearest listed locales.`;
}

/** At most 20 rows, which need no virtualized list. */
export function NearbyList({origin, filter, result: {matches, isWithinRadius}}: Props) {
  const usesMetricSystem = useAppSelector(state => state.device.usesMetricSystem);
  const [nearestMatch, ...otherMatches] = matches;
  const devicePosition = origin.kind === 'device' ? origin.fix.position : undefined;
  const listsWholeRadius = isWithinRadius && matches.length < MAX_NEARBY_COUNT;
  const sectionTitle = listsWholeRadius
    ? `${otherMatches.length} more within ${formatRadius(NEARBY_RADIUS_KM, usesMetricSystem)}`
    : `Next ${otherMatches.length} nearest`;

  return (
    <ScrollView>
      <SavedDataNotice />
      {origin.kind === 'place' ? <PlaceHeading place={origin.place} /> : <FixNotice fix={origin.fix} />}
      {!isWithinRadius && (
        <InsetNotice icon="map-marker-distance" message={formatOutOfRadiusMessage(filter, usesMetricSystem)} />
      )}
      {nearestMatch && (
        <NearestLocaleCard
          locale={nearestMatch.locale}
          isNearPlace={origin.kind === 'place'}
          filter={filter}
          devicePosition={devicePosition}
        />
      )}
      {otherMatches.length > 0 && (
        <SectionHeader
          title={sectionTitle}
          note={origin.kind === 'device' ? 'Straight-line distance' : `Around ${origin.place.name}`}
        />
      )}
      {otherMatches.map(({locale}) => (
        <LocaleRow key={locale.id} locale={locale} filter={filter} devicePosition={devicePosition} />
      ))}
    </ScrollView>
  );
}
