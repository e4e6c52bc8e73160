import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import type {Position} from '../geo/Position';

/** Returns the position of every locale, by localeIndex, without loading any record. */
export function listPins(directory: LocaleDirectory): Position[] {
  return Array.from({length: directory.summary.localeCount}, (_, localeIndex) => directory.getPosition(localeIndex));
}
