import styled from 'styled-components/native';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useSheet} from '../../../hooks/modal/useSheet';
import {INSETS} from '../../../theme/metrics';
import {Chip, ChoiceChip} from '../../common/Chip';
import {WrappingRow} from '../../common/flexLayouts';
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
    <>
      <Container $gap={8}>
        <Chip
          label={selection.language ?? 'Language'}
          aria-label={`Service language: ${languageLabel}`}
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
      </Container>
      <OptionModal
        title="Service language"
        options={[undefined, ...languages].map(value => ({value, label: value ?? ANY_LANGUAGE_LABEL}))}
        value={selection.language}
        onChange={language => onChange({...selection, language})}
        {...sheetProps}
      />
    </>
  );
}

const Container = styled(WrappingRow)`
  margin: -4px 4px 8px ${INSETS.control}px;
`;
