import styled from 'styled-components/native';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useSheet} from '../../../hooks/modal/useSheet';
import {Chip, ChipScroller, ChoiceChip} from '../../common/Chip';
import {OptionModal} from '../../modal/OptionModal';
import type {FilterSelection} from './filterSelection';

const ANY_LANGUAGE_LABEL = 'Any language';

interface Props {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function FilterChips({selection, onChange}: Props) {
  const {languages} = useDirectory().summary;
  const {openSheet, sheetProps} = useSheet();
  const languageLabel = selection.language ?? ANY_LANGUAGE_LABEL;

  return (
    <Container>
      <ChipScroller>
        <Chip
          label={languageLabel}
          aria-label={`Service language: ${languageLabel}`}
          icon="translate"
          trailingIcon="chevron-down"
          isSelected={selection.language !== undefined}
          onPress={openSheet}
        />
        <ChoiceChip
          label="Today"
          isSelected={selection.period === 'today'}
          onPress={() => onChange({...selection, period: 'today'})}
        />
        <ChoiceChip
          label="This week"
          isSelected={selection.period === 'week'}
          onPress={() => onChange({...selection, period: 'week'})}
        />
      </ChipScroller>
      <OptionModal
        title="Service language"
        options={[undefined, ...languages].map(value => ({value, label: value ?? ANY_LANGUAGE_LABEL}))}
        value={selection.language}
        onChange={language => onChange({...selection, language})}
        {...sheetProps}
      />
    </Container>
  );
}

const Container = styled.View`
  margin: -4px 0 8px;
`;
