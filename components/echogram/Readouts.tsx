import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {clamp} from '../../models/math';
import {SPACING} from '../../stylesheets';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useSettings} from '../generic/hooks/useSettings';
import {DepthLabel} from './DepthLabel';
import {AXIS_WIDTH} from './echogramLayout';
import {ReadoutChip} from './ReadoutChip';

const FONT_SIZE_PER_HEIGHT = 0.21;
const MIN_FONT_SIZE = 48;
const MAX_FONT_SIZE = 96;
/** In a lower picture the chips go beside the depth, clear of the buttons. */
const MIN_STACKED_HEIGHT = 144;

interface ReadoutsProps {
  depthM: number | null;
  tempC: number | null;
  speedMps?: number | null;
  weedHeightM?: number | null;
}

/** The readings at the top left of an echogram, sized to its height. `children` are further chips. */
export function Readouts({
  depthM,
  tempC,
  speedMps = null,
  weedHeightM,
  children,
}: PropsWithChildren<ReadoutsProps>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const showsWeed = useSettings(settings => settings.weedMarks);
  const [height, setHeight] = useState(0);
  const isRow = height > 0 && height < MIN_STACKED_HEIGHT;
  const temperature = formatter.formatTemperature(tempC);
  const speed = formatter.formatSpeed(speedMps);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.readouts, isRow && styles.row]}>
      <DepthLabel
        depthM={depthM}
        fontSize={clamp(
          height * FONT_SIZE_PER_HEIGHT,
          MIN_FONT_SIZE,
          MAX_FONT_SIZE,
        )}
      />
      <View style={[styles.chips, isRow && styles.rowChips]}>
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
        {children}
        {showsWeed && !!weedHeightM && (
          <ReadoutChip
            icon="grass"
            text={t('sonar.weed', {height: formatter.formatDepth(weedHeightM)})}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: 0,
    left: SPACING.md,
    right: AXIS_WIDTH,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  row: {flexDirection: 'row'},
  rowChips: {flex: 1},
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
});
