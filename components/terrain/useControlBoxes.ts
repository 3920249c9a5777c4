import {useMemo, useState} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Box} from '../../models/labelLayout';
import type {Size} from '../../models/mapCamera';
import {SPACING} from '../../stylesheets';
import {BUTTON_COLUMN_WIDTH_DP} from '../map/view/CameraButtons';

/** Reset, two zoom buttons and Read centre. */
const COLUMN_BUTTON_COUNT = 4;
const BUTTON_PITCH_DP = BUTTON_COLUMN_WIDTH_DP;

export interface ChromeLayoutHandlers {
  /** For the view above the lower controls, which holds the reading and the button column. */
  onBodyLayout(event: LayoutChangeEvent): void;
  onReadingLayout(event: LayoutChangeEvent): void;
}

/** The buttons wrap into further columns when `body` is too low for them. */
function getButtonsRect(body: Size): LayoutRectangle {
  const fittingCount = Math.floor((body.height - SPACING.sm) / BUTTON_PITCH_DP);
  const rowCount = Math.max(1, Math.min(fittingCount, COLUMN_BUTTON_COUNT));
  const width = Math.ceil(COLUMN_BUTTON_COUNT / rowCount) * BUTTON_PITCH_DP;
  return {
    x: body.width - width,
    y: 0,
    width,
    height: rowCount * BUTTON_PITCH_DP,
  };
}

/** What `TerrainChrome` covers of a picture of `size`, in dp from its top left corner. */
export function useControlBoxes(
  size: Size,
): ChromeLayoutHandlers & {controlBoxes: Box[]} {
  const {left} = useSafeAreaInsets();
  const [body, setBody] = useState<Size | null>(null);
  const [reading, setReading] = useState<LayoutRectangle | null>(null);
  const controlBoxes = useMemo(() => {
    if (!body || !reading) {
      return [];
    }
    const footer = {
      x: 0,
      y: body.height,
      width: body.width,
      height: size.height - body.height,
    };
    return [reading, getButtonsRect(body), footer].map(
      ({x, y, width, height}) => ({
        x: left + x + width / 2,
        y: y + height / 2,
        width,
        height,
      }),
    );
  }, [body, reading, left, size.height]);
  return {
    controlBoxes,
    onBodyLayout: event => setBody(event.nativeEvent.layout),
    onReadingLayout: event => setReading(event.nativeEvent.layout),
  };
}
