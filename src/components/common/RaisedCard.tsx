import type {ViewProps} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {RADII} from '../../theme/metrics';

export const OutlinedCard = styled.View`
  border: 1px solid ${({theme}) => theme.colors.surfaceBorder};
  border-radius: ${RADII.card}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

/** styled-components converts box-shadow to properties that Android ignores, so the shadow is a plain style. */
export function RaisedCard({style, ...viewProps}: ViewProps) {
  const boxShadow = `0px 4px 16px ${useTheme().colors.shadow}`;
  return <OutlinedCard style={[{boxShadow}, style]} {...viewProps} />;
}
