import type {Bounds, Position} from '../geo/Position';

export type PlaceKind = 'city' | 'region' | 'country';

/** A city, region or country that has at least one locale. */
export interface Place {
  /** Derived from the names, so it stays the same between datasets. */
  id: string;
  kind: PlaceKind;
  name: string;
  /** The region that contains a city. Undefined for a region or a country. */
  region: string | undefined;
  countryCode: string;
  countryName: string;
  localeCount: number;
  /** The position of a locale in the densest cluster of the place. */
  center: Position;
  bounds: Bounds;
}
