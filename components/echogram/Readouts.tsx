import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';

import type {Point} from '../../models/geometry';
import type {Box} from '../../models/labelLayout';
import type {Size} from '../../models/mapCamera';
import {clamp} from '../../models/math';
import {SPACING} from '../../stylesheets';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useSettings} from '../generic/hooks/useSettings';
import {DepthLabel} from './DepthLabel';
import {
  AXIS_WIDTH,
  BUTTON_ROW_HEIGHT,
  MIN_HEIGHT_FOR_BUTTONS,
} from './echogramLayout';
import {CHIP_HEIGHT, ReadoutChip} from './ReadoutChip';

const FONT_SIZE_PER_HEIGHT = 0.21;
const MIN_FONT_SIZE = 48;
const MAX_FONT_SIZE = 96;
const CHIP_GAP = SPACING.xs;
/** In less height above the buttons, the chips go beside the depth. */
const MIN_STACKED_HEIGHT = MIN_FONT_SIZE + CHIP_HEIGHT;
/** In less, the status chip goes beside the depth, and leaves the only row to the readings. */
const MIN_TWO_ROW_HEIGHT = MIN_STACKED_HEIGHT + CHIP_GAP + CHIP_HEIGHT;
const NO_SIZE = {width: 0, height: 0};

interface ReadoutsProps {
  depthM: number | null;
  tempC: number | null;
  speedMps?: number | null;
  weedHeightM?: number | null;
  /** Says why there is no depth. It may wrap, and is never left out. */
  statusChip?: ReactNode;
  /** Reports what the depth and the chips, in this order, cover of the picture; it must be stable. */
  onBoxesChange(readoutBoxes: Box[]): void;
}

/** The readings at the top left of an echogram, sized to its height and clear of its buttons. `children` are chips that go before the sonar's own. */
export function Readouts({
  depthM,
  tempC,
  speedMps = null,
  weedHeightM,
  statusChip,
  onBoxesChange,
  children,
}: PropsWithChildren<ReadoutsProps>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const showsWeed = useSettings(settings => settings.weedMarks);
  const [height, setHeight] = useState(0);
  const [depthSize, setDepthSize] = useState(NO_SIZE);
  const [chipOrigin, setChipOrigin] = useState({x: 0, y: 0});
  const [chipSize, setChipSize] = useState(NO_SIZE);
  useEffect(
    () =>
      onBoxesChange([
        createBox({x: 0, y: SPACING.sm}, depthSize),
        createBox(chipOrigin, chipSize),
      ]),
    [depthSize, chipOrigin, chipSize, onBoxesChange],
  );
  const paddingBottom =
    height >= MIN_HEIGHT_FOR_BUTTONS ? BUTTON_ROW_HEIGHT : 0;
  const freeHeight = height - SPACING.sm - paddingBottom;
  const isRow = height > 0 && freeHeight < MIN_STACKED_HEIGHT;
  const isStatusBeside =
    height > 0 && !isRow && freeHeight < MIN_TWO_ROW_HEIGHT;
  const temperature = formatter.formatTemperature(tempC);
  const speed = formatter.formatSpeed(speedMps);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.readouts, {paddingBottom}, isRow && styles.row]}>
      <View
        onLayout={event => setDepthSize(event.nativeEvent.layout)}
        style={styles.depthRow}>
        <DepthLabel
          depthM={depthM}
          fontSize={clamp(
            height * FONT_SIZE_PER_HEIGHT,
            MIN_FONT_SIZE,
            MAX_FONT_SIZE,
          )}
        />
        {isStatusBeside && <View style={styles.status}>{statusChip}</View>}
      </View>
      <View
        onLayout={event => setChipOrigin(event.nativeEvent.layout)}
        style={styles.chipArea}>
        {!isStatusBeside && statusChip}
        <ChipRows onLayout={event => setChipSize(event.nativeEvent.layout)}>
          {children}
          {tempC !== null && (
            <ReadoutChip
              icon="thermometer"
              text={temperature}
              accessibilityLabel={t('sonar.temperature', {temperature})}
            />
          )}
          {speedMps !== null && (
            <ReadoutChip
              icon="speedometer"
              text={speed}
              accessibilityLabel={t('sonar.speed', {speed})}
            />
          )}
          {showsWeed && !!weedHeightM && (
            <ReadoutChip
              icon="grass"
              text={t('sonar.weed', {
                height: formatter.formatDepth(weedHeightM),
              })}
            />
          )}
        </ChipRows>
      </View>
    </View>
  );
}

/** Converts `origin`, the top left corner within the readouts, to the picture's coordinates. */
function createBox(origin: Point, {width, height}: Size): Box {
  return {
    x: SPACING.sm + origin.x + width / 2,
    y: origin.y + height / 2,
    width,
    height,
  };
}

/** Fills the remaining height, and leaves out the rows that do not fit whole. */
function ChipRows({
  onLayout,
  children,
}: PropsWithChildren<{
  onLayout(event: LayoutChangeEvent): void;
}>): ReactElement {
  const [height, setHeight] = useState(0);
  const rowHeight = CHIP_HEIGHT + CHIP_GAP;
  const rowCount = Math.floor((height + CHIP_GAP) / rowHeight);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.rowArea}>
      <View
        onLayout={onLayout}
        style={[styles.rows, {maxHeight: rowCount * rowHeight}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.sm,
    right: AXIS_WIDTH - SPACING.sm,
    paddingTop: SPACING.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  row: {flexDirection: 'row'},
  depthRow: {flexDirection: 'row', maxWidth: '100%'},
  status: {flexShrink: 1},
  chipArea: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    gap: CHIP_GAP,
  },
  rowArea: {flex: 1, alignSelf: 'stretch'},
  rows: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    gap: CHIP_GAP,
  },
});
