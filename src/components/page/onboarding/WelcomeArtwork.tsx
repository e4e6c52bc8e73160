import Svg, {Ellipse, G, Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {LogoShapes} from '../../common/LogoMark';

const ARCH_PATHS = [
  'M50 270V190a190 190 0 0 1 380 0V270z',
  'M100 270V190a140 140 0 0 1 280 0V270z',
  'M148 270V190a92 92 0 0 1 184 0V270z',
];

const DOOR_AND_WINDOWS_PATH = [
  'M227 232V208.8Q227 195.8 240 188Q253 195.8 253 208.8V232z',
  'M234 176V157.6Q234 151.6 240 148Q246 151.6 246 157.6V176z',
  'M202.5 190V167.6Q202.5 164.1 206 162Q209.5 164.1 209.5 167.6V190z',
  'M270.5 190V167.6Q270.5 164.1 274 162Q277.5 164.1 277.5 167.6V190z',
].join('');

export function WelcomeArtwork() {
  const {colors} = useTheme();

  return (
    <Frame aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 390 290" preserveAspectRatio="xMidYMax slice">
        {ARCH_PATHS.map(path => (
          <Path key={path} d={path} fill={colors.accent} opacity={0.11} />
        ))}
        <Path d="M170 232V178L178 128L186 178V232zM294 232V178L302 128L310 178V232z" fill={colors.onHero} />
        <Path
          d="M178 128L186 178V232H178zM302 128L310 178V232H302zM186 232V190H294V232z"
          fill={colors.onHeroSecondary}
        />
        <Path
          d="M212 232V160L240 116L268 160V232zM195 232V150L206 62L217 150V232zM263 232V150L274 62L285 150V232z"
          fill={colors.onHero}
        />
        <Path d="M206 62L217 150V232H206zM274 62L285 150V232H274z" fill={colors.onHeroSecondary} />
        <Path d={DOOR_AND_WINDOWS_PATH} fill={colors.heroBackground} />
        <Path d="M0 250Q110 222 240 228T390 236V286H0z" fill={colors.accent} />
        <Path
          d="M82 256Q170 270 240 236"
          stroke={colors.onAccent}
          strokeWidth={3.5}
          strokeDasharray="0.1 10"
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M0 282Q200 262 390 280V292H0z" fill={colors.background} />
        <Ellipse cx={78} cy={255} rx={10} ry={3.5} fill={colors.onAccent} />
        <G transform="translate(48 172) scale(1.25)">
          <LogoShapes />
        </G>
      </Svg>
    </Frame>
  );
}

/** The content overlaps the last dp, where a fractional height would otherwise leave a line. */
const Frame = styled.View`
  width: 100%;
  aspect-ratio: ${390 / 290};
  margin-bottom: -1px;
  background-color: ${({theme}) => theme.colors.heroBackground};
`;
