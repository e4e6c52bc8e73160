import styled from 'styled-components/native';

interface GapProps {
  $gap?: number;
}

export const Column = styled.View<GapProps>`
  gap: ${({$gap = 0}) => $gap}px;
`;

/** Takes the space that its siblings leave. */
export const FlexColumn = styled(Column)`
  flex: 1;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** Moves children to further lines when they do not fit, as with large text. */
export const WrappingRow = styled.View<GapProps & {$rowGap?: number}>`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${({$gap = 0}) => $gap}px;
  row-gap: ${({$rowGap = 0}) => $rowGap}px;
`;
