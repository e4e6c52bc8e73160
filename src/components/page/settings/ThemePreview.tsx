import Svg, {ClipPath, Defs, G, Rect} from 'react-native-svg';
import type {ThemePreference} from '../../../domain/settings/settingsSchema';
import {COLORS, type Colors} from '../../../theme/colors';

interface Props {
  preference: ThemePreference;
}

function ScreenSketch({colors}: {colors: Colors}) {
  return (
    <G>
      <Rect width={110} height={84} fill={colors.background} />
      <Rect x={12} y={12} width={86} height={26} rx={7} fill={colors.heroBackground} />
      <Rect x={12} y={47} width={60} height={8} rx={4} fill={colors.accent} />
      <Rect x={12} y={63} width={38} height={8} rx={4} fill={colors.outline} />
    </G>
  );
}

/** A miniature screen in one theme. For system, its right half is dark. */
export function ThemePreview({preference}: Props) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 110 84" preserveAspectRatio="none">
      <ScreenSketch colors={preference === 'dark' ? COLORS.dark : COLORS.light} />
      {preference === 'system' && (
        <>
          <Defs>
            <ClipPath id="rightHalf">
              <Rect x={55} width={55} height={84} />
            </ClipPath>
          </Defs>
          <G clipPath="url(#rightHalf)">
            <ScreenSketch colors={COLORS.dark} />
          </G>
        </>
      )}
    </Svg>
  );
}
