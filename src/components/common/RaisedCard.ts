import styled from 'styled-components/native';
import {RADII} from '../../theme/metrics';

export const RaisedCard = styled.View.attrs(({theme}) => ({style: {boxShadow: `0 4px 16px ${theme.colors.shadow}`}}))`
  border: 1px solid ${({theme}) => theme.colors.surfaceBorder};
  border-radius: ${RADII.card}px;
  background-color: ${({theme}) => theme.colors.surface};
`;
