import type {ReactNode} from 'react';
import Svg, {Circle} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {INSETS, RADII} from '../../theme/metrics';

const ARC_RADII_DP = [170, 110];
const ARTWORK_SIZE_DP = 170;

interface Props {
  children: ReactNode;
}

/** The dark teal card that holds a next service. */
export function HeroCard({children}: Props) {
  const {colors} = useTheme();

  return (
    <Card>
      <Artwork aria-hidden>
        <Svg width={ARTWORK_SIZE_DP} height={ARTWORK_SIZE_DP}>
          {ARC_RADII_DP.map(radius => (
            <Circle key={radius} cx={180} cy={200} r={radius} fill={colors.accent} opacity={0.07} />
          ))}
        </Svg>
      </Artwork>
      {children}
    </Card>
  );
}

const Card = styled.View`
  margin: 0 ${INSETS.control}px 12px;
  overflow: hidden;
  border-radius: ${RADII.card}px;
  background-color: ${({theme}) => theme.colors.heroBackground};
`;

const Artwork = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
`;
