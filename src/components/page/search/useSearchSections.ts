import {useMemo} from 'react';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import type {LocaleDirectory} from '../../../domain/dataset/LocaleDirectory';
import type {Position} from '../../../domain/geo/Position';
import {listSuggestedPlaces} from '../../../domain/search/listSuggestedPlaces';
import type {Place} from '../../../domain/search/Place';
import {searchDirectory} from '../../../domain/search/searchDirectory';
import {formatNumber} from '../../../domain/text/formatNumber';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectCurrentPosition} from '../../../provider/redux/slices/locationSlice';
import type {Section} from '../../section/SectionedList';

export type SearchItem = Place | Locale;

function getSuggestionSections(directory: LocaleDirectory, position: Position | undefined): Section<SearchItem>[] {
  const {nearbyCities, popularPlaces} = listSuggestedPlaces(directory, position);
  return [
    {title: 'Near you', items: nearbyCities},
    {title: 'Places with many locales', items: popularPlaces},
  ];
}

function getResultSections(
  directory: LocaleDirectory,
  query: string,
  position: Position | undefined,
): Section<SearchItem>[] {
  const {places, locales, totalLocaleCount} = searchDirectory(directory, query, position);
  const isTruncated = totalLocaleCount > locales.length;
  const note = isTruncated ? `First ${locales.length} of ${formatNumber(totalLocaleCount)}` : undefined;
  return [
    {title: 'Places', items: places},
    {title: 'Locales', note, items: locales},
  ];
}

/** Returns suggestions for an empty query, and results otherwise. Sections with no items are omitted. */
export function useSearchSections(query: string): Section<SearchItem>[] {
  const directory = useDirectory();
  const position = useAppSelector(selectCurrentPosition);

  return useMemo(() => {
    const sections =
      query === '' ? getSuggestionSections(directory, position) : getResultSections(directory, query, position);
    return sections.filter(section => section.items.length > 0);
  }, [directory, query, position]);
}
