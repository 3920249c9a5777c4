import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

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

interface ReadoutsProps {
  depthM: number | null;
  tempC: number | null;
  speedMps?: number | null;
  weedHeightM?: number | null;
  /** Says why there is no depth. It may wrap, and is never left out. */
  statusChip?: ReactNode;
}

/** The readings at the top left of an echogram, sized to its height and clear of its buttons. `children` are chips that go before the sonar's own. */
export function Readouts({
  depthM,
  tempC,
  speedMps = null,
  weedHeightM,
  statusChip,
  children,
}: PropsWithChildren<ReadoutsProps>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const showsWeed = useSettings(settings => settings.weedMarks);
  const [height, setHeight] = useState(0);
  const paddingBottom =
    height >= MIN_HEIGHT_FOR_BUTTONS ? BUTTON_ROW_HEIGHT : 0;
  const isRow =
    height > 0 && height - SPACING.sm - paddingBottom < MIN_STACKED_HEIGHT;
  const temperature = formatter.formatTemperature(tempC);
  const speed = formatter.formatSpeed(speedMps);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.readouts, {paddingBottom}, isRow && styles.row]}>
      <DepthLabel
        depthM={depthM}
        fontSize={clamp(
          height * FONT_SIZE_PER_HEIGHT,
          MIN_FONT_SIZE,
          MAX_FONT_SIZE,
        )}
      />
      <View style={styles.chipArea}>
        {statusChip}
        <ChipRows>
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

/** Fills the remaining height, and leaves out the rows that do not fit whole. */
function ChipRows({children}: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(0);
  const rowHeight = CHIP_HEIGHT + CHIP_GAP;
  const rowCount = Math.floor((height + CHIP_GAP) / rowHeight);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.rowArea}>
      <View style={[styles.rows, {maxHeight: rowCount * rowHeight}]}>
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
  chipArea: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    gap: CHIP_GAP,
  },
  rowArea: {flex: 1, alignSelf: 'stretch'},
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    gap: CHIP_GAP,
  },
});
