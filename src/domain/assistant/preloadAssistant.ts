import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {getWorldPlaceNames} from '../search/worldPlaceNames';
import {getVocabulary} from './vocabulary/getVocabulary';

/** Loads the indexes and the vocabulary, so that the first answer does not wait for them. */
export function preloadAssistant(directory: LocaleDirectory): void {
  directory.getSearchIndex();
  directory.getScheduleIndex();
  getVocabulary();
  getWorldPlaceNames();
}
