import {getDepthTicks} from '../../models/depthTicks';
import {getDepthY} from '../../models/depthWindow';
import type {Box} from '../../models/labelLayout';
import {clamp} from '../../models/math';
import type {Formatter} from '../../translation/formatter';
import type {EchogramScene} from './drawing/scene';
import {BUTTON_ROW_HEIGHT, HARDNESS_STRIP_HEIGHT} from './echogramLayout';

const TICK_SPACING = 70;
const MIN_TICK_COUNT = 4;
const MAX_TICK_COUNT = 6;
/** Leaves room for the bottom pointer between a chip and the A-scope. */
export const TICK_LENGTH = 12;
const CHIP_HEIGHT = 20;
const CHIP_PADDING = 6;
const CHARACTER_WIDTH = 6.6;

/** The depth axis's labels, with their boxes in the picture's coordinates. Those under the buttons, which end at `buttonsEndX`, are left out. */
export function listAxisChips(
  {
    layout: {plotWidth, height},
    depthWindow,
    isBottomLocked,
  }: Pick<EchogramScene, 'layout' | 'depthWindow' | 'isBottomLocked'>,
  formatter: Formatter,
  buttonsEndX = 0,
): (Box & {label: string})[] {
  const {ticks, fractionDigits} = getDepthTicks(
    depthWindow.topM,
    depthWindow.bottomM,
    formatter.depthUnit,
    clamp(height / TICK_SPACING, MIN_TICK_COUNT, MAX_TICK_COUNT),
  );
  // In bottom lock, the ticks are heights above the bottom.
  return ticks
    .filter(({depthM}) => !isBottomLocked || depthM <= 0)
    .map(({depthM}) => {
      const label =
        (depthM < 0 ? '+' : '') +
        formatter.formatDepth(Math.abs(depthM), fractionDigits);
      const width = label.length * CHARACTER_WIDTH + 2 * CHIP_PADDING;
      return {
        label,
        x: plotWidth - TICK_LENGTH - width / 2,
        y: getDepthY(depthWindow, depthM, height),
        width,
        height: CHIP_HEIGHT,
      };
    })
    .filter(
      ({y}) =>
        y > CHIP_HEIGHT / 2 &&
        y < height - HARDNESS_STRIP_HEIGHT - CHIP_HEIGHT / 2,
    )
    .filter(
      ({x, y, width}) =>
        x - width / 2 >= buttonsEndX ||
        y + CHIP_HEIGHT / 2 <= height - BUTTON_ROW_HEIGHT,
    );
}
