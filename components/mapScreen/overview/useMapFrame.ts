import {useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import type {Insets} from '../../../models/mapCamera';
import {SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {useLayout} from '../../generic/hooks/useLayout';
import {BUTTON_COLUMN_WIDTH_DP} from '../../map/view/CameraButtons';
import {
  FOOTER_HEIGHT_DP,
  TALL_FOOTER_HEIGHT_DP,
  type FooterInsets,
} from '../../map/view/MapFooter';
import type {MapViewport} from '../../map/view/MapViewport';
import {useRods} from '../../queries/useRods';
import {useHasToolRow} from './useHasToolRow';

const SIDE_DOCK_WIDTH_DP = 352;
const ROD_COLUMN_WIDTH_DP = 184;
const ROD_COLUMN_PITCH_DP = TOUCH_TARGET + SPACING.xs;
/** How much of the window's height a low sheet covers above the tab bar. */
const SHEET_HEIGHT_FRACTION = 0.44;
const CHIP_ROW_HEIGHT_DP = TOUCH_TARGET + SPACING.sm;
/** For a pin and its catch count, which stand above their position. On a short screen they may reach under the chips. */
const PIN_CLEARANCE_DP = 24;
/** With less of the map above a panel, the footer is hidden to leave room for the selection. */
const MIN_HEIGHT_ABOVE_PANEL_DP = 280;
/** What the legend needs under the column of rods: without its notes, and whole with the scale bar. */
const MIN_HEIGHT_UNDER_RODS_DP = {legend: 36, footer: 90};

/** What the four buttons need above the dock to fit one column. */
const BUTTON_COLUMN_HEIGHT_DP =
  4 * CHIP_ROW_HEIGHT_DP + SPACING.sm + FOOTER_HEIGHT_DP;

export interface MapFrame {
  /** Panels are docked at the left of a wide screen, and at the bottom of a narrow one. */
  isWide: boolean;
  isShort: boolean;
  /** On a short screen the rods take the side dock, and the tools the lower edge. */
  hasRodColumn: boolean;
  /** The autopilot bar leaves too little height to stack the rods, so they form a row at the side dock's lower edge. */
  hasRodRow: boolean;
  hasSideDock: boolean;
  sideDockWidth: number;
  hasTwoButtonColumns: boolean;
  safeInsets: Insets;
  /** The safe area less the dock, which holds the panel, or the tools and the rods. */
  controlInsets: Insets;
  /** Null when the footer is hidden. */
  footerInsets: FooterInsets | null;
  /** The legend has no room for its notes. */
  isLegendCompact: boolean;
  onHeaderLayout(event: LayoutChangeEvent): void;
  onDockLayout(event: LayoutChangeEvent): void;
}

/** Divides the screen, and sets the viewport's insets to what the controls cover. */
export function useMapFrame(
  viewport: MapViewport,
  {hasPanel, isLayersOpen}: {hasPanel: boolean; isLayersOpen: boolean},
): MapFrame {
  const {isLandscape: isWide, isShort, height} = useLayout();
  const {top, left, right} = useSafeAreaInsets();
  const [dockHeight, setDockHeight] = useState(CHIP_ROW_HEIGHT_DP);
  const [headerHeight, setHeaderHeight] = useState(CHIP_ROW_HEIGHT_DP);
  const mapHeight = useStore(viewport.store, state => state.size?.height ?? 0);
  // The tab bar covers the bottom edge.
  const safeInsets = {top, left, right, bottom: 0};
  const rodCount = useRods().length;
  const hasToolRow = useHasToolRow();
  const hasSidePanel = isWide && (hasPanel || isLayersOpen);
  const hasRodColumn = isShort && rodCount > 0 && !hasSidePanel;
  const hasSideDock = hasSidePanel || hasRodColumn;
  const hasRodRow =
    hasRodColumn &&
    !hasToolRow &&
    mapHeight - top < rodCount * ROD_COLUMN_PITCH_DP + SPACING.sm;
  const sideDockWidth =
    hasRodColumn && !hasRodRow ? ROD_COLUMN_WIDTH_DP : SIDE_DOCK_WIDTH_DP;
  const controlInsets = {
    ...safeInsets,
    left: left + (hasSideDock ? sideDockWidth : 0),
    bottom: hasSideDock ? 0 : dockHeight,
  };
  const {top: controlsTop, ...footerInsets} = controlInsets;
  const hasFooter =
    isWide || !hasPanel || mapHeight - dockHeight >= MIN_HEIGHT_ABOVE_PANEL_DP;
  const heightUnderRods = mapHeight - top - dockHeight;
  const isLegendCompact =
    hasRodColumn && heightUnderRods < MIN_HEIGHT_UNDER_RODS_DP.footer;
  // Add spot joins the buttons while the tools are hidden.
  const buttonsHeight =
    BUTTON_COLUMN_HEIGHT_DP + (hasToolRow ? 0 : CHIP_ROW_HEIGHT_DP);
  const toolsHeight = hasToolRow ? TALL_FOOTER_HEIGHT_DP : SPACING.sm;
  // Beside the rods and above the tools.
  const scaleBarPosition = {
    left: sideDockWidth + SPACING.sm,
    bottom: toolsHeight,
  };
  const rodFooterInsets =
    heightUnderRods >= MIN_HEIGHT_UNDER_RODS_DP.legend
      ? {
          left,
          bottom: hasRodRow ? dockHeight - SPACING.sm : 0,
          width: sideDockWidth,
          scaleBarPosition: isLegendCompact ? scaleBarPosition : undefined,
        }
      : null;
  const rowFooterInsets = hasFooter ? footerInsets : null;
  const rowFooterHeight = hasFooter ? TALL_FOOTER_HEIGHT_DP : 0;
  const footerHeight = hasRodColumn ? toolsHeight : rowFooterHeight;
  // The user watches the map change while the layers sheet is open.
  const sheetHeight =
    isLayersOpen && !isWide ? height * SHEET_HEIGHT_FRACTION : 0;
  const topClearance = isShort
    ? Math.max(headerHeight, PIN_CLEARANCE_DP + SPACING.sm)
    : headerHeight + PIN_CLEARANCE_DP;
  const hasTwoButtonColumns = hasRodColumn
    ? mapHeight - top < buttonsHeight - FOOTER_HEIGHT_DP
    : isShort || (!hasPanel && mapHeight - top - dockHeight < buttonsHeight);
  const buttonColumnCount = hasRodColumn && hasTwoButtonColumns ? 2 : 1;
  useEffect(() => {
    viewport.setLayout('insets', {
      top: controlsTop + topClearance,
      left: controlInsets.left,
      right: controlInsets.right + buttonColumnCount * BUTTON_COLUMN_WIDTH_DP,
      bottom: Math.max(controlInsets.bottom + footerHeight, sheetHeight),
    });
  });
  return {
    isWide,
    isShort,
    hasRodColumn,
    hasRodRow,
    hasSideDock,
    sideDockWidth,
    hasTwoButtonColumns,
    safeInsets,
    controlInsets,
    footerInsets: hasRodColumn ? rodFooterInsets : rowFooterInsets,
    isLegendCompact,
    // A hidden tab reports no size.
    onHeaderLayout: event =>
      setHeaderHeight(event.nativeEvent.layout.height || headerHeight),
    onDockLayout: event => setDockHeight(event.nativeEvent.layout.height),
  };
}
