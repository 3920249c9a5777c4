import {useWindowDimensions} from 'react-native';

import {useServices} from './useServices';

const MIN_TALL_WINDOW_HEIGHT = 760;

export interface Layout {
  width: number;
  height: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** A phone in landscape, where height is scarce. */
  isShort: boolean;
  /** High enough for an illustration above a page's controls. */
  isTall: boolean;
}

export function useLayout(): Layout {
  const {width, height} = useWindowDimensions();
  const {isTablet} = useServices().adapters.phone;
  const isLandscape = width > height;
  return {
    width,
    height,
    isLandscape,
    isTablet,
    isShort: isLandscape && !isTablet,
    isTall: height >= MIN_TALL_WINDOW_HEIGHT,
  };
}
