import styled from 'styled-components/native';
import {formatNumber} from '../../../domain/text/formatNumber';
import {FONT_FAMILIES, TEXT_VARIANTS} from '../../../theme/typography';
import {getClusterMetrics} from './markerMetrics';

interface Props {
  localeCount: number;
}

const HALO_WIDTH_DP = 6;

/** Android draws a marker into a bitmap, so the root has a fixed size and is excluded from view flattening. */
export function ClusterBubble({localeCount}: Props) {
  const {size} = getClusterMetrics(localeCount);

  return (
    <Container collapsable={false} $size={size}>
      <Halo $size={size} />
      <Circle $size={size - 2 * HALO_WIDTH_DP}>
        <Count allowFontScaling={false}>{formatNumber(localeCount)}</Count>
      </Circle>
    </Container>
  );
}

const Container = styled.View<{$size: number}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
`;

const Circle = styled(Container)`
  border-radius: ${({$size}) => $size / 2}px;
  background-color: ${({theme}) => theme.colors.accent};
`;

const Halo = styled(Circle)`
  position: absolute;
  opacity: 0.28;
`;

const Count = styled.Text`
  color: ${({theme}) => theme.colors.onAccent};
  font-family: ${FONT_FAMILIES.bold};
  font-size: ${TEXT_VARIANTS.label.fontSize}px;
`;
