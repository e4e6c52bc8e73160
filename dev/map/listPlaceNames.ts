import type {Locale} from '../../src/domain/dataset/datasetSchema';
import type {LocaleDirectory} from '../../src/domain/dataset/LocaleDirectory';
import {getMedianPosition} from '../../src/domain/geo/getMedianPosition';
import type {Position} from '../../src/domain/geo/Position';

export type PlaceType = 'country' | 'city' | 'locale';

export interface PlaceName {
  key: string;
  type: PlaceType;
  text: string;
  position: Position;
}

/** Returns one name for each distinct key, at the median of its locales, with the most locales first. */
function groupLocales(
  locales: Locale[],
  type: PlaceType,
  getName: (locale: Locale) => Pick<PlaceName, 'key' | 'text'>,
): PlaceName[] {
  const groups = new Map<string, {text: string; members: Locale[]}>();
  for (const locale of locales) {
    const {key, text} = getName(locale);
    const group = groups.get(key) ?? {text, members: []};
    group.members.push(locale);
    groups.set(key, group);
  }

  return [...groups]
    .sort(([, first], [, second]) => second.members.length - first.members.length)
    .flatMap(([key, {text, members}]) => {
      const position = getMedianPosition(members);
      return position && text ? {key: `${type}/${key}`, type, text, position} : [];
    });
}

/** Returns the names in directory that can label the map, most important first. */
export function listPlaceNames(directory: LocaleDirectory): PlaceName[] {
  const {localeCount, countryNames} = directory.summary;
  const locales = Array.from({length: localeCount}, (_, localeIndex) => directory.getLocale(localeIndex));
  // The public directory has postal codes and service times in a few city fields.
  const localesWithCity = locales.filter(({city}) => !/\d/.test(city));

  return [
    ...groupLocales(locales, 'country', ({country}) => ({key: country, text: countryNames[country] ?? country})),
    ...groupLocales(localesWithCity, 'city', ({country, region, city}) => ({
      key: `${country}/${region}/${city}`,
      text: city,
    })),
    ...groupLocales(locales, 'locale', ({id, name}) => ({key: id, text: name})),
  ];
}
