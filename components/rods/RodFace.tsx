import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {isOnMission} from '../../models/missionState';
import type {RodWithSpot} from '../../models/rod';
import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {useServices} from '../generic/hooks/useServices';
import {RodNumber} from './RodNumber';
import {useRodBoat} from './useRodBoat';
import type {RodText} from './useRodText';

interface RodFaceProps {
  rod: RodWithSpot;
  text: RodText;
  isNarrow: boolean;
}

/** From the hold until the boat turns for Home. */
function useIsCarried(rodId: string): boolean {
  const {autopilot, rodTrips} = useServices();
  const isStarting = useStore(rodTrips.store).startingRodId === rodId;
  const isOutbound = useStore(autopilot.store, ({states}) =>
    states
      .filter(isOnMission)
      .some(
        ({mission, progress}) =>
          mission.rod?.id === rodId && !progress?.isComingBack,
      ),
  );
  return isStarting || isOutbound;
}

/** The bar has a fixed height; the rod's sheet shows the same facts at any text size. */
function Line(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="label"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}

/** What a rod's button shows: the time since baiting, the spot, and what a hold does. */
export function RodFace({rod, text, isNarrow}: RodFaceProps): ReactElement {
  const {t} = useTranslation();
  const needsArming = useRodBoat()?.needsArming === true && rod.spot !== null;
  const status = useIsCarried(rod.id) ? (
    <Icon name="ferry" size={18} color="accent" />
  ) : (
    text.elapsed && <Line style={styles.elapsed}>{text.elapsed}</Line>
  );
  const armingLine = needsArming && (
    <Line color="warning" style={styles.small}>
      {t('rods.armPrefix')}
    </Line>
  );
  const spotLine = (
    <Line color="secondaryText" style={[styles.small, styles.shrinking]}>
      {text.spotName}
    </Line>
  );
  const detail = text.hoppers ?? (isNarrow ? text.wrapCount : text.wraps);
  const detailLine = detail && (
    <Line color="accent" style={[styles.small, styles.shrinking]}>
      {detail}
    </Line>
  );

  return isNarrow ? (
    <View style={styles.narrowFace}>
      <View style={styles.row}>
        <RodNumber rod={rod} size={19} />
        {status}
      </View>
      {armingLine || spotLine}
      <View style={styles.row}>
        {detail && !text.hoppers && (
          <Icon name="map-marker-distance" size={14} color="accent" />
        )}
        {detailLine}
      </View>
    </View>
  ) : (
    <View style={styles.wideFace}>
      <View style={styles.leading}>
        <RodNumber rod={rod} size={22} />
        {status}
      </View>
      <View style={styles.lines}>
        {spotLine}
        {armingLine}
        <View style={styles.row}>
          {text.hoppers && !needsArming && (
            <Icon name="gesture-tap-hold" size={14} color="accent" />
          )}
          {detailLine}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  narrowFace: {alignSelf: 'stretch', paddingLeft: 5},
  wideFace: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: 2,
  },
  leading: {minWidth: 34, alignItems: 'center'},
  lines: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs - 1},
  elapsed: {flexShrink: 0, fontWeight: '700', letterSpacing: -0.3},
  small: {flexShrink: 0, fontSize: 12, lineHeight: 15},
  shrinking: {flexShrink: 1},
});
