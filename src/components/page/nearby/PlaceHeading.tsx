import styled from 'styled-components/native';
import type {Place} from '../../../domain/search/Place';
import {useFindNearby} from '../../../hooks/navigation/useFindNearby';
import {INSETS} from '../../../theme/metrics';
import {WrappingRow} from '../../common/flexLayouts';
import {TextButton} from '../../common/TextButton';
import {ThemedText} from '../../common/ThemedText';

interface Props {
  place: Place;
}

export function PlaceHeading({place}: Props) {
  const findNearby = useFindNearby();

  return (
    <Container>
      <Title variant="figure" role="heading">
        Near {place.name}
      </Title>
      <TextButton label="Use my location" onPress={findNearby} />
    </Container>
  );
}

const Container = styled(WrappingRow)`
  justify-content: space-between;
  padding: 0 8px 4px;
`;

const Title = styled(ThemedText)`
  padding: 0 ${INSETS.text - 8}px;
`;
