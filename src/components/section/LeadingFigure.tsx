import styled from 'styled-components/native';
import {ThemedText} from '../common/ThemedText';

/** A longer figure, such as "11,142.6", uses smaller type to stay within the column. */
const MAX_FULL_SIZE_LENGTH = 5;

interface Props {
  figure: string;
  caption: string;
  isMuted?: boolean;
}

/** The teal number or weekday at the start of a row. */
export function LeadingFigure({figure, caption, isMuted = false}: Props) {
  return (
    <LeadingColumn>
      <ThemedText
        variant={figure.length > MAX_FULL_SIZE_LENGTH ? 'secondary' : 'figure'}
        weight="bold"
        color={isMuted ? 'textSecondary' : 'accentText'}
      >
        {figure}
      </ThemedText>
      <ThemedText variant="caption" weight="regular" color="textSecondary">
        {caption}
      </ThemedText>
    </LeadingColumn>
  );
}

export const LeadingColumn = styled.View`
  align-items: center;
  min-width: 60px;
  margin-left: -4px;
`;
