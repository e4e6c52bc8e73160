import type {LanguageCode} from '../../schedule/scheduleLabels';
import type {AssistantMessages} from './AssistantMessages';
import {ENGLISH_MESSAGES} from './englishMessages';
import {FILIPINO_MESSAGES} from './filipinoMessages';

const MESSAGES: Record<LanguageCode, AssistantMessages> = {en: ENGLISH_MESSAGES, fil: FILIPINO_MESSAGES};

export function getMessages({languageCode}: {languageCode: LanguageCode}): AssistantMessages {
  return MESSAGES[languageCode];
}
