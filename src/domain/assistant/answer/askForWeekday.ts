import {getWeekdayName} from '../../schedule/scheduleLabels';
import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery} from '../AssistantQuery';
import {joinSegments} from '../messages/createSegments';
import {getMessages} from '../messages/getMessages';
import type {Answer} from './Answer';

/** Wednesday, Thursday, Saturday and Sunday. */
const USUAL_SERVICE_DAYS = [3, 4, 6, 0];

/** Asks for a day of the week in place of a date. A weekday that query states is suggested first. */
export function askForWeekday({day}: AssistantQuery, context: AssistantContext): Answer {
  const messages = getMessages(context);
  const daysOfWeek = new Set([...(day?.kind === 'weekly' ? day.daysOfWeek : []), ...USUAL_SERVICE_DAYS]);
  return {
    segments: joinSegments([messages.needsWeekday]),
    suggestions: [...daysOfWeek].map(dayOfWeek => messages.askWeekday(getWeekdayName(dayOfWeek, context.languageCode))),
  };
}
