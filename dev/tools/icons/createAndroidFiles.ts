import {THEMES, type ThemeColors} from '../../../stylesheets/themes';
import {
  ICON_CANVAS_SIZE,
  ICON_MARK,
  type Layer,
  LIGHT_WATER,
  NOTIFICATION_ICON_DP,
  NOTIFICATION_MARK,
  type Shape,
  SPLASH_MARK,
} from './artwork';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
/** Android 12 draws its splash icon at this size. */
const SPLASH_CANVAS_DP = 288;
const HEADER = '<!-- Written by `npm run generate-icons`. -->';

function formatPath({path, color, strokeWidth}: Shape): string {
  const paint = strokeWidth
    ? `android:strokeColor="${color}" android:strokeWidth="${strokeWidth}" android:strokeLineCap="round"`
    : `android:fillColor="${color}"`;
  return `    <path ${paint} android:pathData="${path}" />`;
}

function formatVector({size, scale, shapes}: Layer, canvasDp: number): string {
  const offset = (canvasDp - size * scale) / 2;
  const factor = scale.toFixed(4);
  return `${HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${canvasDp}dp"
  android:height="${canvasDp}dp"
  android:viewportWidth="${canvasDp}"
  android:viewportHeight="${canvasDp}">
  <group android:scaleX="${factor}" android:scaleY="${factor}" android:translateX="${offset}" android:translateY="${offset}">
${shapes.map(formatPath).join('\n')}
  </group>
</vector>
`;
}

function formatColors({navigationBar, accent}: ThemeColors): string {
  return `${HEADER}
<resources>
  <color name="splash_background">${navigationBar}</color>
  <color name="accent">${accent}</color>
</resources>
`;
}

/** File contents by path. Android 8 and later draw vectors, so there is no bitmap. */
export function createAndroidFiles(): Record<string, string> {
  const drawables = `${RESOURCE_DIRECTORY}/drawable`;
  return {
    [`${drawables}/ic_launcher_background.xml`]: formatVector(
      LIGHT_WATER,
      ICON_CANVAS_SIZE,
    ),
    [`${drawables}/ic_launcher_foreground.xml`]: formatVector(
      ICON_MARK,
      ICON_CANVAS_SIZE,
    ),
    [`${drawables}/ic_notification.xml`]: formatVector(
      NOTIFICATION_MARK,
      NOTIFICATION_ICON_DP,
    ),
    [`${drawables}/splash_logo.xml`]: formatVector(
      SPLASH_MARK,
      SPLASH_CANVAS_DP,
    ),
    [`${RESOURCE_DIRECTORY}/values/colors.xml`]: formatColors(
      THEMES.light.colors,
    ),
    [`${RESOURCE_DIRECTORY}/values-night/colors.xml`]: formatColors(
      THEMES.dark.colors,
    ),
  };
}
