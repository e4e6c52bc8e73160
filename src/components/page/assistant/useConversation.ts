import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {answerQuestion} from '../../../domain/assistant/answerQuestion';
import type {AssistantQuery} from '../../../domain/assistant/AssistantQuery';
import type {AssistantReply} from '../../../domain/assistant/AssistantReply';
import {ASSISTANT_SCREEN_TEXT} from '../../../domain/assistant/assistantScreenText';
import {preloadAssistant} from '../../../domain/assistant/preloadAssistant';
import type {Position} from '../../../domain/geo/Position';
import type {LanguageCode} from '../../../domain/schedule/scheduleLabels';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectCurrentPosition} from '../../../provider/redux/slices/locationSlice';
import {locateDevice} from '../../../provider/redux/thunks/locationThunks';

/** One question and its reply. Held in memory only. */
export interface Exchange {
  question: string;
  /** The query that question could refine. */
  previousQuery: AssistantQuery | undefined;
  languageCode: LanguageCode;
  reply: AssistantReply;
}

export function useConversation(languageCode: LanguageCode) {
  const dispatch = useAppDispatch();
  const directory = useDirectory();
  const timeContext = useTimeContext();
  const currentPosition = useAppSelector(selectCurrentPosition);
  const usesMetricSystem = useAppSelector(state => state.device.usesMetricSystem);
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const lastExchange = exchanges.at(-1);

  useEffect(() => preloadAssistant(directory), [directory]);

  const answerAndAnnounce = (question: string, previousQuery?: AssistantQuery, position?: Position): Exchange => {
    const context = {directory, timeContext, position, usesMetricSystem, languageCode, previousQuery};
    const reply = answerQuestion(question, context);
    AccessibilityInfo.announceForAccessibility(reply.segments.map(({text}) => text).join(''));
    return {question, previousQuery, languageCode, reply};
  };

  const askQuestion = (question: string) => {
    const previousQuery = lastExchange?.reply.query ?? lastExchange?.previousQuery;
    setExchanges([...exchanges, answerAndAnnounce(question, previousQuery, currentPosition)]);
  };

  /** Gets the position, then replaces a reply that asked for it. */
  const answerWithPosition = async (exchange: Exchange) => {
    const position = await dispatch(locateDevice());
    if (position) {
      const replacement = answerAndAnnounce(exchange.question, exchange.previousQuery, position);
      setExchanges(allExchanges => allExchanges.map(other => (other === exchange ? replacement : other)));
    }
  };

  const replySuggestions = lastExchange?.languageCode === languageCode ? lastExchange.reply.suggestions : [];
  const suggestions = replySuggestions.length > 0 ? replySuggestions : ASSISTANT_SCREEN_TEXT[languageCode].suggestions;

  return {exchanges, suggestions, askQuestion, answerWithPosition};
}
