import type {ServiceSchedule} from '../dataset/datasetSchema';
import {SCHEDULE_LABELS, type LanguageCode} from './scheduleLabels';

export function getLanguageName(language: string, languageCode: LanguageCode = 'en'): string {
  return SCHEDULE_LABELS[languageCode].languageNames.get(language) ?? language;
}

/** Returns for example "English", "Cebuano + Filipino" or, for Filipino with Filipino Sign, "Filipino + Sign". */
export function formatLanguages(
  {language, secondLanguage}: Pick<ServiceSchedule, 'language' | 'secondLanguage'>,
  languageCode: LanguageCode = 'en',
): string {
  const firstName = getLanguageName(language, languageCode);
  if (secondLanguage === undefined) {
    return firstName;
  }
  const secondName = secondLanguage === `${language} Sign` ? 'Sign' : getLanguageName(secondLanguage, languageCode);
  return `${firstName} + ${secondName}`;
}
