import styled from 'styled-components/native';
import {FONT_FAMILIES, TEXT_VARIANTS} from '../../theme/typography';

export const ThemedTextInput = styled.TextInput.attrs(({theme}) => ({
  placeholderTextColor: theme.colors.textSecondary,
  selectionColor: theme.colors.selection,
  selectionHandleColor: theme.colors.accentText,
  cursorColor: theme.colors.accentText,
  keyboardAppearance: theme.colorScheme,
}))`
  color: ${({theme}) => theme.colors.text};
  font-family: ${FONT_FAMILIES.regular};
  font-size: ${TEXT_VARIANTS.body.fontSize}px;
`;
