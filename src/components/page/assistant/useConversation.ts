import {useEffect, useEffectEvent, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ASSISTANT_SCREEN_TEXT} from '../../../domain/assistant/assistantScreenText';
import type {LanguageCode} from '../../../domain/schedule/scheduleLabels';
import {useExchanges, type Question} from './useExchanges';

/** Bounds the work of answering every question again each minute. */
const MAX_QUESTION_COUNT = 20;

export function useConversation(languageCode: LanguageCode) {
  const [questions, setQuestions] = useState<Question[]>([]);
  const exchanges = useExchanges(questions);
  const {question: lastQuestion, reply: lastReply} = exchanges.at(-1) ?? {};

  const announceLastReply = useEffectEvent(() => {
    if (lastReply) {
      AccessibilityInfo.announceForAccessibility(lastReply.segments.map(({text}) => text).join(''));
    }
  });
  // A new reply is announced, and so is one that has just received its position. A minute's update is not.
  useEffect(() => announceLastReply(), [lastQuestion, lastReply?.needsPosition]);

  const askQuestion = (text: string) => {
    const id = (lastQuestion?.id ?? 0) + 1;
    const previousQuery = lastReply?.query ?? lastQuestion?.previousQuery;
    setQuestions([...questions, {id, text, languageCode, previousQuery}].slice(-MAX_QUESTION_COUNT));
  };

  const replySuggestions = lastQuestion?.languageCode === languageCode ? lastReply?.suggestions : undefined;
  const suggestions = replySuggestions?.length ? replySuggestions : ASSISTANT_SCREEN_TEXT[languageCode].suggestions;

  return {exchanges, suggestions, askQuestion};
}
