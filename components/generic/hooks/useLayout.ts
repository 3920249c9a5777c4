import {useWindowDimensions} from 'react-native';

import {useServices} from './useServices';

export interface Layout {
  width: number;
  height: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** A phone in landscape, where height is scarce. */
  isShort: boolean;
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
  };
}
