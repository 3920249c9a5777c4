import {LEAD_PATH, LINE_PATH, LINE_WIDTH} from '../../../assets/brand/paths';
import {THEMES} from '../../../stylesheets/themes';

export interface Shape {
  path: string;
  color: string;
  /** Omitted for a filled shape. */
  strokeWidth?: number;
}

/** Shapes in a square of `size`, centred on the canvas and enlarged by `scale`. */
export interface Layer {
  size: number;
  scale: number;
  shapes: Shape[];
}

const MARK_SIZE = 48;
/** As in components/app/StartupScreen.tsx. */
export const SPLASH_LOGO_DP = 120;
/** An adaptive icon's canvas; launchers show at most the middle 72. */
export const ICON_CANVAS_SIZE = 108;
export const ICON_VISIBLE_SIZE = 72;
export const NOTIFICATION_ICON_DP = 24;

function createMark(size: number): Layer {
  const color = THEMES.light.colors.onNavigationBar;
  return {
    size: MARK_SIZE,
    scale: size / MARK_SIZE,
    shapes: [
      {path: LINE_PATH, color, strokeWidth: LINE_WIDTH},
      {path: LEAD_PATH, color},
    ],
  };
}

/** Water that darkens in two steps, like the bands of a depth map. */
function createWater([shallow, middle, deep]: string[]): Layer {
  return {
    size: ICON_CANVAS_SIZE,
    scale: 1,
    shapes: [
      {path: 'M0 0H108V108H0Z', color: shallow},
      {path: 'M0 54C30 50 44 68 66 66S92 54 108 56V108H0Z', color: middle},
      {path: 'M0 72C26 68 40 86 62 84S92 70 108 72V108H0Z', color: deep},
    ],
  };
}

export const SPLASH_MARK = createMark(SPLASH_LOGO_DP);
export const ICON_MARK = createMark(50);
export const NOTIFICATION_MARK = createMark(NOTIFICATION_ICON_DP);
export const LIGHT_WATER = createWater([
  THEMES.light.colors.navigationBar,
  '#095C90',
  '#084A76',
]);
export const DARK_WATER = createWater([
  '#11334B',
  THEMES.dark.colors.navigationBar,
  '#071722',
]);
/** iOS colours a greyscale icon with the user's tint. */
export const GREY_WATER = createWater(['#262626', '#171717', '#000000']);
