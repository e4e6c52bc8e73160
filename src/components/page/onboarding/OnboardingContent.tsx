import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {INSETS} from '../../../theme/metrics';
import {Column} from '../../common/flexLayouts';
import {ThemedText} from '../../common/ThemedText';

interface Props {
  title: string;
  introduction: string;
  children: ReactNode;
}

export function OnboardingContent({title, introduction, children}: Props) {
  return (
    <Container $gap={20}>
      <Column $gap={8}>
        <ThemedText variant="title" role="heading">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary">{introduction}</ThemedText>
      </Column>
      {children}
    </Container>
  );
}

const Container = styled(Column)`
  padding: 14px ${INSETS.text}px;
  background-color: ${({theme}) => theme.colors.background};
`;
