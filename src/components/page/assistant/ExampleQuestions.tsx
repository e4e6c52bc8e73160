import styled from 'styled-components/native';
import type {AssistantScreenText, ExampleTopic} from '../../../domain/assistant/assistantScreenText';
import {Icon, type IconName} from '../../common/Icon';
import {ThemedText} from '../../common/ThemedText';
import {ListRow, TouchableRowBody} from '../../section/listRowParts';
import {SectionHeader} from '../../section/SectionHeader';
import {RowCard} from './RowCard';

const TOPIC_ICONS: Record<ExampleTopic, IconName> = {
  time: 'clock-outline',
  language: 'translate',
  place: 'city-variant-outline',
  children: 'human-male-child',
};

interface Props {
  screenText: AssistantScreenText;
  onAsk: (question: string) => void;
}

export function ExampleQuestions({screenText: {examplesTitle, examples}, onAsk}: Props) {
  return (
    <RowCard>
      <SectionHeader title={examplesTitle} />
      {examples.map(({topic, question}) => (
        <ListRow key={topic}>
          <TouchableRowBody aria-label={question} onPress={() => onAsk(question)}>
            <Icon name={TOPIC_ICONS[topic]} />
            <Question>{question}</Question>
          </TouchableRowBody>
        </ListRow>
      ))}
    </RowCard>
  );
}

const Question = styled(ThemedText)`
  flex: 1;
`;
