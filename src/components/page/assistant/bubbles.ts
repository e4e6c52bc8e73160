import styled from 'styled-components/native';
import {RADII} from '../../../theme/metrics';

const Bubble = styled.View`
  max-width: 88%;
  padding: 11px 15px;
  border-radius: ${RADII.card}px;
`;

export const QuestionBubble = styled(Bubble)`
  align-self: flex-end;
  border-bottom-right-radius: ${RADII.tag}px;
  background-color: ${({theme}) => theme.colors.accent};
`;

export const ReplyBubble = styled(Bubble)`
  align-self: flex-start;
  border-bottom-left-radius: ${RADII.tag}px;
  background-color: ${({theme}) => theme.colors.surfaceVariant};
`;
