import {useState} from 'react';
import styled from 'styled-components/native';
import type {AssistantScreenText} from '../../../domain/assistant/assistantScreenText';
import {INSETS, SIZES} from '../../../theme/metrics';
import {Row} from '../../common/flexLayouts';
import {IconButton} from '../../common/IconButton';
import {ThemedTextInput} from '../../common/ThemedTextInput';

const MAX_QUESTION_LENGTH = 300;

interface Props {
  screenText: AssistantScreenText;
  onSubmit: (question: string) => void;
}

export function QuestionInput({screenText, onSubmit}: Props) {
  const [text, setText] = useState('');

  const submitQuestion = () => {
    const question = text.trim();
    if (question !== '') {
      onSubmit(question);
      setText('');
    }
  };

  return (
    <Container $gap={10}>
      <Input
        aria-label={screenText.placeholder}
        placeholder={screenText.placeholder}
        // Autocorrect replaces Filipino words and locale names.
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        maxLength={MAX_QUESTION_LENGTH}
        testID="assistant-input"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitQuestion}
      />
      <IconButton
        icon="arrow-up"
        label={screenText.sendLabel}
        color="onAccent"
        fill="accent"
        testID="assistant-send"
        onPress={submitQuestion}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: 4px ${INSETS.control}px 10px;
`;

const Input = styled(ThemedTextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${SIZES.touchTarget}px;
  padding: 0 18px;
  border: 1px solid ${({theme}) => theme.colors.outline};
  border-radius: ${SIZES.touchTarget / 2}px;
  background-color: ${({theme}) => theme.colors.surfaceVariant};
`;
