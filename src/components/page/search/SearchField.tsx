import styled from 'styled-components/native';
import {SIZES} from '../../../theme/metrics';
import {Icon} from '../../common/Icon';
import {IconButton} from '../../common/IconButton';
import {ThemedTextInput} from '../../common/ThemedTextInput';
import {SEARCH_PLACEHOLDER, searchFieldStyle} from '../../section/SearchFieldButton';

interface Props {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({text, onChange}: Props) {
  return (
    <Field>
      <Icon name="magnify" />
      <Input
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        aria-label={SEARCH_PLACEHOLDER}
        placeholder={SEARCH_PLACEHOLDER}
        testID="search-input"
        value={text}
        onChangeText={onChange}
      />
      {text !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="outline" onPress={() => onChange('')} />
      )}
    </Field>
  );
}

const Field = styled.View`
  ${searchFieldStyle}
  flex: 1;
`;

const Input = styled(ThemedTextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${SIZES.touchTarget}px;
  padding: 0 0 0 10px;
`;
