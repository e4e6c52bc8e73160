import styled from 'styled-components/native';
import {INSETS} from '../../theme/metrics';
import {WrappingRow} from '../common/flexLayouts';
import {ThemedText} from '../common/ThemedText';

interface Props {
  title: string;
  note?: string;
}

export function SectionHeader({title, note}: Props) {
  return (
    <Container $gap={12}>
      <ThemedText variant="secondary" weight="semiBold" color="textSecondary" role="heading">
        {title}
      </ThemedText>
      {note !== undefined && (
        <ThemedText variant="secondary" color="textSecondary">
          {note}
        </ThemedText>
      )}
    </Container>
  );
}

const Container = styled(WrappingRow)`
  justify-content: space-between;
  padding: 7px ${INSETS.text}px;
  background-color: ${({theme}) => theme.colors.surfaceVariant};
`;
