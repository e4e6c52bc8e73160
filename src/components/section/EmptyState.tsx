import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {Column} from '../common/flexLayouts';
import type {IconName} from '../common/Icon';
import {ThemedText} from '../common/ThemedText';
import {StateIllustration} from './StateIllustration';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Controls for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no list to show: before a first action, or when empty, failed or not permitted. */
export function EmptyState({icon, title, message, children}: Props) {
  return (
    <Container>
      <StateIllustration icon={icon} />
      <Column $gap={8} aria-live="polite">
        <ThemedText variant="heading" align="center" role="heading">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </Column>
      <Column $gap={10}>{children}</Column>
    </Container>
  );
}

const Container = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: 'handled',
  alwaysBounceVertical: false,
  contentContainerStyle: {flexGrow: 1, justifyContent: 'center', gap: 20, paddingHorizontal: 30, paddingVertical: 16},
})`
  flex: 1;
`;
