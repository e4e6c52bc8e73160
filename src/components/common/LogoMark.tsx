import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

interface Props {
  size: number;
}

/** The logo's shapes in a 48 x 48 box, for use inside another Svg. */
export function LogoShapes() {
  const {colors} = useTheme();

  return (
    <G>
      <Path
        d="M24 2C13.5 2 5 10.3 5 20.6 5 33 19 43.5 22.3 46a2.8 2.8 0 0 0 3.4 0C29 43.5 43 33 43 20.6 43 10.3 34.5 2 24 2z"
        fill={colors.accent}
      />
      <Circle cx={24} cy={20.5} r={11.5} fill={colors.onAccent} />
      <Path
        d="M24 13.5v7.3l4.8 3"
        stroke={colors.onHero}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </G>
  );
}

export function LogoMark({size}: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <LogoShapes />
    </Svg>
  );
}
