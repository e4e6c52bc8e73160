import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {INSETS, SIZES} from '../../theme/metrics';
import {Row, WrappingRow} from '../common/flexLayouts';
import {IconButton} from '../common/IconButton';
import {ThemedText} from '../common/ThemedText';

interface Props {
  title?: string;
  /** Adds a back button, for a stack screen. */
  onBack?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({title, onBack, children}: Props) {
  return (
    <Container $gap={4} $hasBackButton={onBack !== undefined}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {title !== undefined && (
        <ThemedText variant={onBack ? 'heading' : 'title'} role="heading">
          {title}
        </ThemedText>
      )}
      <Actions>{children}</Actions>
    </Container>
  );
}

const Container = styled(WrappingRow)<{$hasBackButton: boolean}>`
  align-content: center;
  min-height: ${SIZES.header}px;
  padding: 4px 8px 4px ${({$hasBackButton}) => ($hasBackButton ? 4 : INSETS.text)}px;
`;

const Actions = styled(Row)`
  flex-grow: 1;
  justify-content: flex-end;
`;
