import {useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Insets} from '../../../models/mapCamera';
import {SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {useLayout} from '../../generic/useLayout';
import {BUTTON_COLUMN_WIDTH_DP} from '../view/CameraButtons';
import {FOOTER_HEIGHT_DP} from '../view/MapFooter';
import type {MapViewport} from '../view/MapViewport';

export const SIDE_DOCK_WIDTH_DP = 352;
/** How much of the window's height a low sheet covers above the tab bar. */
const SHEET_HEIGHT_FRACTION = 0.44;
const CHIP_ROW_HEIGHT_DP = TOUCH_TARGET + SPACING.sm;

export interface MapFrame {
  /** Panels stand at the left of a wide screen, and lie along the bottom of a narrow one. */
  isWide: boolean;
  isShort: boolean;
  safeInsets: Insets;
  /** The safe area less the dock, which holds the panel or the tools. */
  controlInsets: Insets;
  onDockLayout(event: LayoutChangeEvent): void;
}

/** Divides the screen, and tells the viewport which part of the map stays uncovered. */
export function useMapFrame(
  viewport: MapViewport,
  {hasPanel, hasSheet}: {hasPanel: boolean; hasSheet: boolean},
): MapFrame {
  const {isLandscape: isWide, isShort, height} = useLayout();
  const {top, left, right} = useSafeAreaInsets();
  const [dockHeight, setDockHeight] = useState(CHIP_ROW_HEIGHT_DP);
  // The header, where there is one, and the tab bar cover the other two edges.
  const safeInsets = {top: isShort ? top : 0, left, right, bottom: 0};
  const controlInsets = {
    ...safeInsets,
    left: left + (isWide && hasPanel ? SIDE_DOCK_WIDTH_DP : 0),
    bottom: isWide ? 0 : dockHeight,
  };
  // The user watches the map change while the layers sheet is open.
  const sheetHeight = hasSheet && !isShort ? height * SHEET_HEIGHT_FRACTION : 0;
  useEffect(() => {
    viewport.setLayout('insets', {
      top: controlInsets.top + CHIP_ROW_HEIGHT_DP,
      left: controlInsets.left,
      right: controlInsets.right + BUTTON_COLUMN_WIDTH_DP,
      bottom: Math.max(controlInsets.bottom + FOOTER_HEIGHT_DP, sheetHeight),
    });
  });
  return {
    isWide,
    isShort,
    safeInsets,
    controlInsets,
    onDockLayout: event => setDockHeight(event.nativeEvent.layout.height),
  };
}
