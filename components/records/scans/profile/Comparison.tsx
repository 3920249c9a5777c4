import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {clamp} from '../../../../models/math';
import {
  chooseComparisonAxis,
  createProfileSamples,
  findNearestIndex,
  getDifferenceM,
  getMeanDifferenceM,
  getProfileEnd,
  interpolateDepthM,
  reverseProfile,
} from '../../../../models/profile';
import {getDepthOffsetM, type Scan} from '../../../../models/scan';
import type {ScanSeries} from '../../../../models/scanSeries';
import {SPACING} from '../../../../stylesheets';
import {AppText} from '../../../generic/display/AppText';
import {ValueRow} from '../../../generic/display/ValueRow';
import {SwitchRow} from '../../../generic/forms/SwitchRow';
import {useFormatter} from '../../../generic/hooks/useFormatter';
import {useLayout} from '../../../generic/hooks/useLayout';
import {RecordMap} from '../../../map/RecordMap';
import {useLevelledScan} from '../../../queries/useScanLevel';
import {FIRST_LINE_STYLE, SECOND_LINE_STYLE} from './ChartLine';
import {ChartPage} from './ChartPage';
import {formatAxisValue} from './chartScale';
import {ComparedScan} from './ComparedScan';
import {CursorControls} from './CursorControls';
import {ProfileChart} from './ProfileChart';

/** Presses of a step button from one end of the chart to the other. */
const STEP_COUNT = 100;

interface ComparisonProps {
  firstScan: Scan;
  firstSeries: ScanSeries;
  secondScan: Scan;
  secondSeries: ScanSeries;
}

function useDifferenceText(): (differenceM: number | null) => string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return differenceM => {
    if (differenceM === null) {
      return t('profile.compare.noOverlap');
    }
    const depth = formatter.formatDepth(Math.abs(differenceM));
    if (depth === formatter.formatDepth(0)) {
      return t('profile.compare.sameDepth');
    }
    return differenceM > 0
      ? t('profile.compare.secondDeeper', {depth})
      : t('profile.compare.secondShallower', {depth});
  };
}

/** Two profiles on one chart, both below the water's reference level. */
export function Comparison({
  firstScan: firstRecord,
  firstSeries,
  secondScan: secondRecord,
  secondSeries,
}: ComparisonProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const firstScan = useLevelledScan(firstRecord);
  const secondScan = useLevelledScan(secondRecord);
  const {isTablet} = useLayout();
  const getDifferenceText = useDifferenceText();
  const [isReversed, setIsReversed] = useState(false);
  const axis = chooseComparisonAxis([firstSeries, secondSeries]);
  const profiles = useMemo(() => {
    const samples = createProfileSamples(
      secondSeries,
      axis,
      getDepthOffsetM(secondScan),
    );
    return [
      createProfileSamples(firstSeries, axis, getDepthOffsetM(firstScan)),
      isReversed ? reverseProfile(samples) : samples,
    ];
  }, [axis, firstScan, firstSeries, isReversed, secondScan, secondSeries]);
  const [first, second] = profiles;
  const meanDifferenceM = useMemo(
    () => getMeanDifferenceM(first, second),
    [first, second],
  );
  const ends = profiles.map(getProfileEnd);
  const endX = Math.max(...ends);
  const [cursorX, setCursorX] = useState(Math.min(...ends) / 2);

  return (
    <ChartPage
      map={
        isTablet &&
        firstSeries.track.length > 0 && (
          <RecordMap
            waterId={firstScan.waterId}
            scan={firstRecord}
            cursorPosition={
              first[findNearestIndex(first, cursorX)].point.position
            }
          />
        )
      }
      chart={
        <ProfileChart
          profiles={profiles}
          axis={axis}
          accessibilityLabel={t('profile.compare.chart')}
          cursorX={cursorX}
          onCursorMove={setCursorX}
        />
      }>
      <CursorControls
        onStep={direction =>
          setCursorX(clamp(cursorX + (direction * endX) / STEP_COUNT, 0, endX))
        }>
        <AppText variant="strong" align="center">
          {getDifferenceText(getDifferenceM(first, second, cursorX))}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t(`profile.compare.cursorAt.${axis}`, {
            value: formatAxisValue(formatter, axis, cursorX),
          })}
        </AppText>
      </CursorControls>
      <View style={styles.scans}>
        <ComparedScan
          letter="A"
          scan={firstScan}
          lineStyle={FIRST_LINE_STYLE}
          cursorDepthM={interpolateDepthM(first, cursorX)}
        />
        <ComparedScan
          letter="B"
          scan={secondScan}
          lineStyle={SECOND_LINE_STYLE}
          cursorDepthM={interpolateDepthM(second, cursorX)}
        />
      </View>
      <View>
        <ValueRow
          label={t('profile.compare.meanDifference')}
          value={getDifferenceText(meanDifferenceM)}
        />
        <SwitchRow
          title={t('profile.compare.reverse')}
          subtitle={t('profile.compare.reverseHint')}
          value={isReversed}
          onChange={setIsReversed}
        />
      </View>
      {axis !== 'distanceM' && (
        <AppText variant="caption" color="secondaryText">
          {t(
            axis === 'timeMs'
              ? 'profile.compare.byTime'
              : 'profile.compare.byPing',
          )}
        </AppText>
      )}
      {(firstScan.levelOffsetM !== 0 || secondScan.levelOffsetM !== 0) && (
        <AppText variant="caption" color="secondaryText">
          {t('profile.compare.levelCorrected')}
        </AppText>
      )}
    </ChartPage>
  );
}

const styles = StyleSheet.create({
  scans: {flexDirection: 'row', gap: SPACING.sm},
});
