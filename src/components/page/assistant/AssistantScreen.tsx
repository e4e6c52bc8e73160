import styled from 'styled-components/native';
import {ASSISTANT_SCREEN_TEXT} from '../../../domain/assistant/assistantScreenText';
import type {LanguageCode} from '../../../domain/schedule/scheduleLabels';
import {useSetting} from '../../../hooks/settings/useSetting';
import {Chip, ChipScroller} from '../../common/Chip';
import {SegmentedControl, type Option} from '../../common/SegmentedControl';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenHeader} from '../../layout/ScreenHeader';
import {ExchangeList} from './ExchangeList';
import {QuestionInput} from './QuestionInput';
import {useConversation} from './useConversation';

const LANGUAGE_OPTIONS: Option<LanguageCode>[] = [
  {value: 'en', label: 'EN'},
  {value: 'fil', label: 'FIL'},
];

export function AssistantScreen() {
  const [languageCode, setLanguageCode] = useSetting('assistantLang');
  const {exchanges, suggestions, askQuestion} = useConversation(languageCode);
  const screenText = ASSISTANT_SCREEN_TEXT[languageCode];

  return (
    <ScreenContainer hasTextInput>
      <ScreenHeader title="Assistant">
        <ToggleFrame>
          <SegmentedControl
            label="Assistant language"
            options={LANGUAGE_OPTIONS}
            value={languageCode}
            onChange={setLanguageCode}
          />
        </ToggleFrame>
      </ScreenHeader>
      <ExchangeList screenText={screenText} exchanges={exchanges} onAsk={askQuestion} />
      <ChipScroller key={suggestions.join()}>
        {suggestions.map(suggestion => (
          <Chip key={suggestion} label={suggestion} onPress={() => askQuestion(suggestion)} />
        ))}
      </ChipScroller>
      <QuestionInput screenText={screenText} onSubmit={askQuestion} />
    </ScreenContainer>
  );
}

const ToggleFrame = styled.View`
  margin-right: 8px;
`;
