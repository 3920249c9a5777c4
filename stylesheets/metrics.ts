import type {TextStyle} from 'react-native';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const RADIUS = 12;
export const TOUCH_TARGET = 48;
export const DRIVING_TOUCH_TARGET = 60;
/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 720;
/** For a page with two columns. */
export const MAX_WIDE_CONTENT_WIDTH = 1120;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

export const TYPOGRAPHY = {
  title: {fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.4},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  reading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
