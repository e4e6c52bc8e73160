import {useRef, type ComponentRef} from 'react';
import {ScrollView, type LayoutChangeEvent} from 'react-native';
import styled from 'styled-components/native';
import type {AssistantScreenText} from '../../../domain/assistant/assistantScreenText';
import {useReduceMotion} from '../../../hooks/accessibility/useReduceMotion';
import {INSETS} from '../../../theme/metrics';
import {ThemedText} from '../../common/ThemedText';
import {QuestionBubble, ReplyBubble} from './bubbles';
import {ExampleQuestions} from './ExampleQuestions';
import {ReplyContent} from './ReplyContent';
import type {Exchange} from './useExchanges';

interface Props {
  screenText: AssistantScreenText;
  exchanges: Exchange[];
  onAsk: (question: string) => void;
}

export function ExchangeList({screenText, exchanges, onAsk}: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const animated = !useReduceMotion();

  // Scrolling to the end would hide the reply's text above its cards. The native content size updates a frame later.
  const scrollToExchange = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({y: layout.y, animated}));
  };

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <MessageGroup>
        <ReplyBubble>
          <ThemedText>{screenText.greeting}</ThemedText>
        </ReplyBubble>
        {exchanges.length === 0 && <ExampleQuestions screenText={screenText} onAsk={onAsk} />}
      </MessageGroup>
      {exchanges.map((exchange, index) => {
        const isLatest = index === exchanges.length - 1;
        return (
          <MessageGroup key={exchange.question.id} onLayout={isLatest ? scrollToExchange : undefined}>
            <QuestionBubble>
              <ThemedText color="onAccent">{exchange.question.text}</ThemedText>
            </QuestionBubble>
            <ReplyContent exchange={exchange} isLatest={isLatest} />
          </MessageGroup>
        );
      })}
    </ScrollView>
  );
}

const MessageGroup = styled.View`
  gap: 10px;
  padding: 6px ${INSETS.control}px;
`;
