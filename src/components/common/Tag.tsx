import styled from 'styled-components/native';
import type {ColorName} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {ThemedText} from './ThemedText';

interface Props {
  label: string;
  tone?: 'accent' | 'warning';
}

export function Tag({label, tone = 'accent'}: Props) {
  return (
    <Container $fill={`${tone}Background`}>
      <ThemedText variant="caption" weight="semiBold" color={`${tone}Text`}>
        {label}
      </ThemedText>
    </Container>
  );
}

const Container = styled.View<{$fill: ColorName}>`
  max-width: 100%;
  padding: 2px 8px;
  border-radius: ${RADII.tag}px;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
`;
