import {useCallback, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {
  getSegmentPosition,
  sampleCrossSection,
} from '../../../models/crossSection';
import {getDistanceM} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import {fromDistanceUnit} from '../../../models/units';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useLayout} from '../../generic/hooks/useLayout';
import {useSettings} from '../../generic/hooks/useSettings';
import {useAddSpot} from '../../map/content/useAddSpot';
import {useDepthMap} from '../../queries/useDepthMap';
import type {ChartScale} from '../../records/scans/profile/chartScale';
import {CursorControls} from '../../records/scans/profile/CursorControls';
import {ProfileChart} from '../../records/scans/profile/ProfileChart';
import {CursorReading} from './CursorReading';
import type {RulerStore} from './rulerStore';
import {SectionDetails} from './SectionDetails';

const QUANTITIES = ['hardness', 'weed'] as const;
/** A button moves the cursor by one unit of distance, or by more on a line that would take more presses. */
const MAX_CURSOR_STEP_COUNT = 150;
const CHART_HEIGHT_FRACTION = 0.18;
const MIN_CHART_HEIGHT = 116;

interface CrossSectionProps {
  ruler: RulerStore;
  waterId: string | null;
}

/** The lake bed under the ruler, and the cursor's reading. */
export function CrossSection({
  ruler,
  waterId,
}: CrossSectionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useLayout();
  const distanceUnit = useSettings(settings => settings.distanceUnit);
  const depthMap = useDepthMap(waterId, QUANTITIES);
  const addSpot = useAddSpot(depthMap);
  const {start, end, cursorFraction} = useStore(ruler);
  const lengthM = getDistanceM(start, end);
  const cursorM = cursorFraction * lengthM;
  const cursorPosition = getSegmentPosition({start, end}, cursorFraction);

  const profiles = useMemo(() => {
    // A tap's depth takes a triangulation, which is too slow for a drag.
    const gridReader = {...depthMap, getDepth: depthMap.getGridDepth};
    return [sampleCrossSection(gridReader, {start, end})];
  }, [depthMap, start, end]);
  const isWeedMapped = depthMap.weed.status === 'ready';
  const renderDetails = useCallback(
    (scale: ChartScale) => (
      <SectionDetails samples={profiles[0]} {...{isWeedMapped, scale}} />
    ),
    [profiles, isWeedMapped],
  );
  const moveCursor = (distanceM: number): void =>
    ruler.setState({cursorFraction: clamp(distanceM / lengthM, 0, 1)});
  const stepM = fromDistanceUnit(
    Math.ceil(lengthM / MAX_CURSOR_STEP_COUNT),
    distanceUnit,
  );
  const chartHeight = Math.max(
    MIN_CHART_HEIGHT,
    CHART_HEIGHT_FRACTION * height,
  );

  return (
    <>
      <View style={{height: chartHeight}}>
        <ProfileChart
          profiles={profiles}
          axis="distanceM"
          accessibilityLabel={t('ruler.chart')}
          cursorX={cursorM}
          onCursorMove={moveCursor}
          renderDetails={renderDetails}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.controls}>
          <CursorControls
            onStep={direction => moveCursor(cursorM + direction * stepM)}>
            <CursorReading position={cursorPosition} depthMap={depthMap} />
          </CursorControls>
        </View>
        <RoundButton
          icon="map-marker-plus"
          color="onAccent"
          accessibilityLabel={t('map.card.saveSpot')}
          style={styles.save}
          onPress={() => addSpot(cursorPosition)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  controls: {flex: 1},
  save: {backgroundColor: colors.accent},
}));
