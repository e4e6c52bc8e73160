import type {LogoColors} from './drawLogo';
import {LOGO_METRICS, type Logo} from './readLogo';

/** Lengths are in dp. */
export interface DrawableLayout {
  canvasSize: number;
  logoSize: number;
}

function formatVector(paths: string[], {canvasSize, logoSize}: DrawableLayout): string {
  const scale = Number((logoSize / LOGO_METRICS.size).toFixed(4));
  const offset = (canvasSize - logoSize) / 2;

  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSize}dp"
    android:height="${canvasSize}dp"
    android:viewportWidth="${canvasSize}"
    android:viewportHeight="${canvasSize}">
    <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${offset}" android:translateY="${offset}">
        ${paths.join('\n        ')}
    </group>
</vector>`;
}

function formatHandsPath(logo: Logo, color: string): string {
  return `<path android:strokeColor="${color}" android:strokeWidth="${logo.handsStrokeWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="${logo.handsPath}" />`;
}

export function formatLogoDrawable(logo: Logo, colors: LogoColors, layout: DrawableLayout): string {
  return formatVector(
    [
      `<path android:fillColor="${colors.pin}" android:pathData="${logo.pinPath}" />`,
      `<path android:fillColor="${colors.dial}" android:pathData="${logo.dialPath}" />`,
      formatHandsPath(logo, colors.hands),
    ],
    layout,
  );
}

/** Android uses only the alpha channel of themed and notification icons, so the dial is a hole in the pin. */
export function formatSilhouetteDrawable(logo: Logo, layout: DrawableLayout): string {
  const color = '#FFFFFF';

  return formatVector(
    [
      `<path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${logo.pinPath} ${logo.dialPath}" />`,
      formatHandsPath(logo, color),
    ],
    layout,
  );
}
