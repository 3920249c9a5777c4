import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {useLayout} from '../generic/hooks/useLayout';
import {useRods} from '../queries/useRods';

/** In less height, as under an alert on a small phone, the rods give way to the controls and the depth. */
const MIN_HEIGHT_FOR_RODS = {portrait: 340, landscape: 208};
/** In less height, the boat panel's readouts become chips on the picture. */
const MIN_HEIGHT_FOR_READOUTS = {portrait: 440, landscape: 208};

interface LiveArea {
  hasRods: boolean;
  isLow: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

/** What fits in the view that takes `onLayout`, which spans the window's width in portrait and most of it in landscape. */
export function useLiveArea(): LiveArea {
  const window = useLayout();
  const [size, setSize] = useState({height: Infinity, isLandscape: false});
  const rodCount = useRods().length;
  // The window changes before `size`, and the rods must keep their open sheet meanwhile.
  const orientation = size.isLandscape ? 'landscape' : 'portrait';
  return {
    hasRods: rodCount > 0 && size.height >= MIN_HEIGHT_FOR_RODS[orientation],
    isLow: size.height < MIN_HEIGHT_FOR_READOUTS[orientation],
    onLayout: ({
      nativeEvent: {
        layout: {width, height},
      },
    }) => {
      // A hidden tab reports no size.
      if (height) {
        const isLandscape =
          Math.floor(width) > Math.ceil(Math.min(window.width, window.height));
        setSize({height, isLandscape});
      }
    },
  };
}
