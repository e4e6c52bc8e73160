import {weakMapMemoize} from '@reduxjs/toolkit';
import {useEffect, useMemo} from 'react';
import {answerQuestion} from '../../../domain/assistant/answerQuestion';
import type {AssistantQuery} from '../../../domain/assistant/AssistantQuery';
import type {AssistantReply} from '../../../domain/assistant/AssistantReply';
import {preloadAssistant} from '../../../domain/assistant/preloadAssistant';
import type {LanguageCode} from '../../../domain/schedule/scheduleLabels';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectCurrentPosition} from '../../../provider/redux/slices/locationSlice';

/** Held in memory only. */
export interface Question {
  id: number;
  text: string;
  languageCode: LanguageCode;
  /** The query that text may refine. */
  previousQuery: AssistantQuery | undefined;
}

export interface Exchange {
  question: Question;
  reply: AssistantReply;
}

/** Answers questions for the current time, position and dataset, so that no reply on screen is out of date. */
export function useExchanges(questions: Question[]): Exchange[] {
  const directory = useDirectory();
  const timeContext = useTimeContext();
  const position = useAppSelector(selectCurrentPosition);
  const usesMetricSystem = useAppSelector(state => state.device.usesMetricSystem);

  useEffect(() => preloadAssistant(directory), [directory]);

  const getReply = useMemo(
    () =>
      weakMapMemoize(({text, languageCode, previousQuery}: Question) =>
        answerQuestion(text, {directory, timeContext, position, usesMetricSystem, languageCode, previousQuery}),
      ),
    [directory, timeContext, position, usesMetricSystem],
  );

  return questions.map(question => ({question, reply: getReply(question)}));
}
