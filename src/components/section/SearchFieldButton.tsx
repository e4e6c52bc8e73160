import styled, {css} from 'styled-components/native';
import {RADII} from '../../theme/metrics';
import {Icon} from '../common/Icon';
import {ThemedText} from '../common/ThemedText';
import {Touchable} from '../common/Touchable';

export const SEARCH_PLACEHOLDER = 'Search locale, city or country';

interface Props {
  placeholder: string;
  testID?: string;
  onPress: () => void;
}

/** Looks like the search field, and opens the Search screen. */
export function SearchFieldButton({placeholder, testID, onPress}: Props) {
  return (
    <Field aria-label={placeholder} testID={testID} onPress={onPress}>
      <Icon name="magnify" />
      <Placeholder color="textSecondary" numberOfLines={1}>
        {placeholder}
      </Placeholder>
    </Field>
  );
}

export const searchFieldStyle = css`
  flex-direction: row;
  align-items: center;
  min-height: 52px;
  padding-left: 14px;
  border: 2px solid ${({theme}) => theme.colors.accentOutline};
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Field = styled(Touchable)`
  ${searchFieldStyle}
`;

const Placeholder = styled(ThemedText)`
  flex: 1;
  padding: 4px 10px;
`;
