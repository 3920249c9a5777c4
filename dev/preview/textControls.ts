import type {i18n} from 'i18next';
import type {TextProps} from 'react-native';

import {createTranslator} from '../../translation';
import {findComponents} from './reactTree';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, h1, input, textarea';
/** index.html has its style. */
const SCALED_ATTRIBUTE = 'data-scaled-text';
const MIN_FIT_SCALE = 0.5;
const FIT_SCALE_STEP = 0.05;
/** The resolution of Chromium's layout. */
const LAYOUT_UNIT_PX = 1 / 64;

/** What the screenshots can change about the text of the running app, and read of it. */
export interface TextControls {
  /** Text that the app holds in its state, such as an open dialog's, keeps its language. */
  setLanguage(languageTag: string): Promise<void>;
  /** Sizes the mounted text as a phone would. A browser has no system text size, and shrinks no text to fit. */
  setTextScale(textScale: number): void;
  resetTextScale(): void;
  listVisibleTexts(): {text: string; isTruncated: boolean}[];
}

declare global {
  var leadlineText: TextControls;
}

function listTextElements(root: HTMLElement): HTMLElement[] {
  return [...root.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
    element =>
      element.checkVisibility() &&
      !getComputedStyle(element).fontFamily.includes('MaterialDesignIcons'),
  );
}

/** `scrollWidth` is rounded, but a fraction of a pixel is enough for an ellipsis. */
function hasSubpixelOverflow(element: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  return (
    getComputedStyle(element).whiteSpace === 'nowrap' &&
    range.getBoundingClientRect().width >
      element.getBoundingClientRect().width + LAYOUT_UNIT_PX / 2
  );
}

function isTruncated(element: HTMLElement): boolean {
  return (
    getComputedStyle(element).overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth ||
      hasSubpixelOverflow(element) ||
      // A glyph may overhang a tight line by a few pixels.
      element.scrollHeight > 1.2 * element.clientHeight)
  );
}

function resetTextScale(root: HTMLElement): void {
  for (const element of root.querySelectorAll(`[${SCALED_ATTRIBUTE}]`)) {
    element.removeAttribute(SCALED_ATTRIBUTE);
  }
}

function setTextScale(root: HTMLElement, textScale: number): void {
  resetTextScale(root);
  const limits = findComponents<TextProps>(root, 'maxFontSizeMultiplier');
  const fixedTexts = findComponents<TextProps>(root, 'allowFontScaling', false);
  const sizes = listTextElements(root).map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const limit = limits.find(({view}) => view.contains(element));
    const isFixed = fixedTexts.some(({view}) => view.contains(element));
    const maxScale = isFixed ? 1 : limit?.props.maxFontSizeMultiplier;
    return {
      element,
      fontSize,
      lineHeight,
      scale: Math.min(textScale, maxScale ?? textScale),
    };
  });
  for (const {element, fontSize, lineHeight, scale} of sizes) {
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
    element.style.removeProperty('--fit-scale');
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }

  for (const {view} of findComponents<TextProps>(
    root,
    'adjustsFontSizeToFit',
  )) {
    for (
      let scale = 1;
      scale >= MIN_FIT_SCALE && isTruncated(view);
      scale -= FIT_SCALE_STEP
    ) {
      view.style.setProperty('--fit-scale', String(scale));
    }
  }
}

async function setLanguage(
  root: HTMLElement,
  languageTag: string,
): Promise<void> {
  const [{props}] = findComponents<{i18n: i18n}>(root, 'i18n');
  const {data} = createTranslator([languageTag]).store;
  for (const [language, {translation}] of Object.entries(data)) {
    props.i18n.addResourceBundle(language, 'translation', translation);
  }
  await props.i18n.changeLanguage(languageTag);
}

export function publishTextControls(root: HTMLElement): void {
  globalThis.leadlineText = {
    setLanguage: languageTag => setLanguage(root, languageTag),
    setTextScale: textScale => setTextScale(root, textScale),
    resetTextScale: () => resetTextScale(root),
    listVisibleTexts: () =>
      listTextElements(root)
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .map(element => ({
          text: element.textContent,
          isTruncated: isTruncated(element),
        })),
  };
}
