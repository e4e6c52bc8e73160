import {useWindowDimensions} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {Icon, type IconName} from '../common/Icon';

/** On a shorter window the illustration shrinks, so that the next step needs no scrolling. */
const MIN_TALL_WINDOW_HEIGHT_DP = 740;

interface Props {
  icon: IconName;
}

export function StateIllustration({icon}: Props) {
  const size = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT_DP ? 200 : 116;
  const {colors} = useTheme();

  return (
    <Container aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={93} stroke={colors.surfaceBorder} fill="none" />
        <Circle cx={100} cy={100} r={68} fill={colors.accentBackground} />
        <Circle cx={100} cy={100} r={42} fill={colors.accent} />
        <Circle cx={20} cy={52} r={6} fill={colors.accent} />
        <Circle cx={192.5} cy={110} r={4} fill={colors.accent} />
        <Circle cx={63} cy={185.5} r={3.5} fill={colors.accent} />
      </Svg>
      <IconLayer>
        <Icon name={icon} color="onAccent" size={size / 5} />
      </IconLayer>
    </Container>
  );
}

const Container = styled.View`
  align-self: center;
`;

const IconLayer = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
`;
