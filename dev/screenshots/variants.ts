import type {ThemeName} from '../../stylesheets/themes';
import type {VIEWPORTS} from '../browser/PreviewPage';

export const DEFAULT_LANGUAGE_TAG = 'en-NZ';

export interface Variant {
  /** The end of the file's name, such as `small.night` or `small.fr`. */
  name: string;
  viewport: keyof typeof VIEWPORTS;
  theme: ThemeName;
  languageTag: string;
  textScale: number;
}

function createThemeVariant(
  viewport: Variant['viewport'],
  theme: ThemeName,
): Variant {
  return {
    name: `${viewport}.${theme}`,
    viewport,
    theme,
    languageTag: DEFAULT_LANGUAGE_TAG,
    textScale: 1,
  };
}

function createLanguageVariant(
  viewport: Variant['viewport'],
  languageTag: string,
  textScale = 1,
): Variant {
  return {
    name: `${viewport}.${languageTag.split('-')[0]}`,
    viewport,
    theme: 'light',
    languageTag,
    textScale,
  };
}

function createViewportVariants(
  viewport: Variant['viewport'],
  languageTags: string[] = [],
): Variant[] {
  return [
    createThemeVariant(viewport, 'light'),
    createThemeVariant(viewport, 'dark'),
    createThemeVariant(viewport, 'night'),
    ...languageTags.map(tag => createLanguageVariant(viewport, tag)),
    createLanguageVariant(viewport, 'de-DE', 1.3),
  ];
}

/** The screenshot matrix, grouped by viewport, since a resize is the slowest change. */
export const VARIANTS: Variant[] = [
  ...createViewportVariants('phone'),
  ...createViewportVariants('small', ['fr-FR', 'it-IT', 'es-ES', 'nl-NL']),
  ...createViewportVariants('landscape'),
  createThemeVariant('smallLandscape', 'light'),
  ...createViewportVariants('tablet'),
];
