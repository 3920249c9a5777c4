import type {CanvasKit} from 'canvaskit-wasm';

import {THEMES} from '../../../stylesheets/themes';
import {
  DARK_WATER,
  GREY_WATER,
  ICON_MARK,
  ICON_VISIBLE_SIZE,
  LIGHT_WATER,
  SPLASH_LOGO_DP,
  SPLASH_MARK,
} from './artwork';
import {renderPng} from './renderPng';

type Files = Record<string, string | Uint8Array>;

const CATALOG_DIRECTORY = 'ios/Leadline/Images.xcassets';
const ICON_SIZE_PX = 1024;
const ICON_WATERS = {light: LIGHT_WATER, dark: DARK_WATER, tinted: GREY_WATER};
const SCREEN_SCALES = [2, 3];

function formatContents(contents: object): string {
  const info = {author: 'xcode', version: 1};
  return `${JSON.stringify({...contents, info}, null, 2)}\n`;
}

/** The light variant is the default, and has no appearance. */
function getAppearance(variant: string): object {
  return variant === 'light'
    ? {}
    : {appearances: [{appearance: 'luminosity', value: variant}]};
}

function createAppIcon(canvasKit: CanvasKit): Files {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const files: Files = {};
  const images = [];
  for (const [variant, water] of Object.entries(ICON_WATERS)) {
    const filename = `${variant}.png`;
    files[`${directory}/${filename}`] = renderPng(canvasKit, {
      layers: [water, ICON_MARK],
      visibleSize: ICON_VISIBLE_SIZE,
      sizePx: ICON_SIZE_PX,
      isOpaque: true,
    });
    images.push({
      ...getAppearance(variant),
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}`,
    });
  }
  return {...files, [`${directory}/Contents.json`]: formatContents({images})};
}

function createSplashLogo(canvasKit: CanvasKit): Files {
  const directory = `${CATALOG_DIRECTORY}/SplashLogo.imageset`;
  const files: Files = {};
  const images = [];
  for (const scale of SCREEN_SCALES) {
    const filename = `logo@${scale}x.png`;
    files[`${directory}/${filename}`] = renderPng(canvasKit, {
      layers: [SPLASH_MARK],
      visibleSize: SPLASH_LOGO_DP,
      sizePx: SPLASH_LOGO_DP * scale,
      isOpaque: false,
    });
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  return {...files, [`${directory}/Contents.json`]: formatContents({images})};
}

export function createSplashBackground(): Record<string, string> {
  const colors = (['light', 'dark'] as const).map(themeName => {
    const [red, green, blue] = [1, 3, 5].map(
      start =>
        `0x${THEMES[themeName].colors.navigationBar.slice(start, start + 2)}`,
    );
    return {
      ...getAppearance(themeName),
      color: {
        'color-space': 'srgb',
        components: {alpha: '1.000', red, green, blue},
      },
      idiom: 'universal',
    };
  });
  return {
    [`${CATALOG_DIRECTORY}/SplashBackground.colorset/Contents.json`]:
      formatContents({colors}),
  };
}

/** File contents by path. */
export function createIosFiles(canvasKit: CanvasKit): Files {
  return {
    ...createAppIcon(canvasKit),
    ...createSplashLogo(canvasKit),
    ...createSplashBackground(),
  };
}
