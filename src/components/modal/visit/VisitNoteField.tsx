import styled from 'styled-components/native';
import {MAX_NOTE_LENGTH} from '../../../domain/saved/savedRecords';
import {RADII} from '../../../theme/metrics';
import {Column, WrappingRow} from '../../common/flexLayouts';
import {ThemedText} from '../../common/ThemedText';
import {ThemedTextInput} from '../../common/ThemedTextInput';

const LABEL = 'Note (optional)';

interface Props {
  note: string;
  onChange: (note: string) => void;
}

export function VisitNoteField({note, onChange}: Props) {
  return (
    <Column $gap={6}>
      <LabelRow $gap={8}>
        <ThemedText variant="secondary" weight="semiBold" color="textSecondary">
          {LABEL}
        </ThemedText>
        <ThemedText variant="secondary" color="textSecondary">
          {note.length}/{MAX_NOTE_LENGTH}
        </ThemedText>
      </LabelRow>
      <Input
        multiline
        aria-label={LABEL}
        placeholder="Who you met, how to get there…"
        textAlignVertical="top"
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={onChange}
      />
    </Column>
  );
}

const LabelRow = styled(WrappingRow)`
  justify-content: space-between;
`;

const Input = styled(ThemedTextInput)`
  min-height: 88px;
  max-height: 140px;
  padding: 12px 14px;
  border: 1px solid ${({theme}) => theme.colors.outline};
  border-radius: ${RADII.button}px;
`;
