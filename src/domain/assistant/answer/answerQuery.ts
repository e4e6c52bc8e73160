import {sortByNumber} from '../../collection/sortByNumber';
import type {Position} from '../../geo/Position';
import {findPlaceById} from '../../search/buildSearchIndex';
import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery} from '../AssistantQuery';
import {joinSegments} from '../messages/createSegments';
import {getMessages} from '../messages/getMessages';
import type {Answer} from './Answer';
import {answerArea} from './answerArea';
import {answerNamedLocales} from './answerNamedLocales';
import {askForWeekday} from './askForWeekday';
import {resolveDate} from './resolveDate';
import {createNamedScope, createPlaceScope, createRadiusScope} from './SearchScope';

/** A place or a locale that a refresh has since removed is reported as not listed. */
function answerAtLocation(query: AssistantQuery, context: AssistantContext): Answer {
  const {directory, position} = context;
  const {deviceTimezone} = context.timeContext;
  const {location} = query;
  const messages = getMessages(context);
  const answerAroundPosition = (name: string, origin: Position) =>
    answerArea(query, createRadiusScope({kind: 'around', name}, origin, context), context);

  switch (location.kind) {
    case 'device':
      return position
        ? answerArea(query, createRadiusScope({kind: 'device'}, position, context), context)
        : {segments: joinSegments([messages.needsPosition]), needsPosition: true, suggestions: []};
    case 'place': {
      const area = findPlaceById(directory.getSearchIndex(), location.placeId);
      if (!area) {
        return {segments: messages.unlisted(location.name)};
      }
      return location.isVicinity
        ? answerAroundPosition(location.name, area.place.center)
        : answerArea(query, createPlaceScope(area, context), context);
    }
    case 'locales': {
      const locales = location.localeIds.flatMap(localeId => directory.findLocaleById(localeId) ?? []);
      // Without a position, the phone's timezone is the best sign of which namesakes are closest.
      const [locale, ...namesakes] = sortByNumber(locales, ({timezone}) => (timezone === deviceTimezone ? 0 : 1));
      if (!locale) {
        return {segments: messages.unlisted(location.name)};
      }
      return location.isVicinity
        ? answerAroundPosition(location.name, createNamedScope(location.name, [locale, ...namesakes], position).origin)
        : answerNamedLocales(query, location.name, [locale, ...namesakes], context);
    }
    case 'unlisted':
      return {segments: messages.unlisted(location.name)};
    case 'wideArea':
      return {segments: messages.wideArea(location.name)};
  }
}

/** Answers query from the directory. */
export function answerQuery(query: AssistantQuery, context: AssistantContext): Answer {
  const {date, location} = query;
  if (!date || location.kind === 'unlisted' || location.kind === 'wideArea') {
    return answerAtLocation(query, context);
  }
  const day = resolveDate(query, context);
  return day ? answerAtLocation({...query, day}, context) : askForWeekday(query, context);
}
