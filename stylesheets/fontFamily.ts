import {Platform} from 'react-native';

/** The system typeface for SVG text, which does not inherit it. */
export const FONT_FAMILY = Platform.select({
  ios: 'System',
  default: 'sans-serif',
});
