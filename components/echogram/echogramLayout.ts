const ECHO_COLUMN_WIDTH = 1.5;
/** Sonars without echo columns send about one depth a second. */
const PROFILE_COLUMN_WIDTH = 6;
const SCOPE_WIDTH = 20;
export const HARDNESS_STRIP_HEIGHT = 8;
/** What the row of buttons covers of the picture's lower edge. */
export const BUTTON_ROW_HEIGHT = 60;
/** In a lower picture, as under an alert on a small phone, the buttons would cover the depth. */
export const MIN_HEIGHT_FOR_BUTTONS = 116;
/** The A-scope and the axis labels, which overlays keep clear of. */
export const AXIS_WIDTH = 80;

/** Lengths are in dp. The A-scope fills the width to the right of the plot. */
export interface EchogramLayout {
  width: number;
  height: number;
  plotWidth: number;
  columnWidth: number;
  columnCount: number;
  hasEcho: boolean;
  /** The share of the height above the buttons. */
  uncoveredFraction: number;
}

export function getEchogramLayout(
  width: number,
  height: number,
  hasEcho: boolean,
  hasButtons = false,
): EchogramLayout {
  const plotWidth = hasEcho ? width - SCOPE_WIDTH : width;
  const columnWidth = hasEcho ? ECHO_COLUMN_WIDTH : PROFILE_COLUMN_WIDTH;
  return {
    width,
    height,
    plotWidth,
    columnWidth,
    columnCount: Math.ceil(plotWidth / columnWidth),
    hasEcho,
    uncoveredFraction: hasButtons ? 1 - BUTTON_ROW_HEIGHT / height : 1,
  };
}

/** The x of a fractional ping index when `scrollIndex` is at the plot's right edge. */
export function getColumnX(
  {plotWidth, columnWidth}: EchogramLayout,
  scrollIndex: number,
  index: number,
): number {
  return plotWidth + (index - scrollIndex) * columnWidth;
}

export function getPingIndex(
  {plotWidth, columnWidth}: EchogramLayout,
  scrollIndex: number,
  x: number,
): number {
  return Math.floor(scrollIndex + (x - plotWidth) / columnWidth);
}
