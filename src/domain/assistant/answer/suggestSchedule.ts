import type {Locale} from '../../dataset/datasetSchema';
import type {AssistantContext} from '../AssistantContext';
import {getMessages} from '../messages/getMessages';
import {parseQuestion} from '../parse/parseQuestion';
import {describeRegion} from './describeMatch';

/** Returns the shortest question that asks for the schedule of locale and of no namesake, if there is one. */
export function suggestSchedule(locale: Locale, context: AssistantContext): string | undefined {
  const names = [locale.name, `${locale.name}, ${describeRegion(locale, context)}`, `${locale.name}, ${locale.city}`];
  return names
    .map(name => getMessages(context).askSchedule(name))
    .find(question => {
      const parsed = parseQuestion(question, {...context, previousQuery: undefined});
      const location = parsed.kind === 'query' ? parsed.query.location : undefined;
      return location?.kind === 'locales' && location.localeIds.every(localeId => localeId === locale.id);
    });
}
