import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import type {Position} from '../geo/Position';
import type {LanguageCode} from '../schedule/scheduleLabels';
import type {TimeContext} from '../time/TimeContext';
import type {AssistantQuery} from './AssistantQuery';

export interface AssistantContext {
  directory: LocaleDirectory;
  timeContext: TimeContext;
  position: Position | undefined;
  usesMetricSystem: boolean;
  /** The language of the reply. A question is understood in either language. */
  languageCode: LanguageCode;
  previousQuery: AssistantQuery | undefined;
}
