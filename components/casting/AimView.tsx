import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getTurnDeg} from '../../models/angle';
import {measureCast} from '../../models/casting';
import type {Spot} from '../../models/spot';
import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {StatRow} from '../generic/display/StatRow';
import {useAnnouncement} from '../generic/hooks/useAnnouncement';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {Screen} from '../generic/layout/Screen';
import {SquareFrame} from '../generic/layout/SquareFrame';
import {AimDial} from './AimDial';
import {useCastingStats} from './CastingFigures';
import {OriginChoice} from './OriginChoice';
import {SensorNotice} from './SensorNotice';
import {useCastingOrigin} from './useCastingOrigin';
import {useCompass} from './useCompass';

const ON_TARGET_TOLERANCE_DEG = 3;
const MIN_DIAL_SIZE = 140;
const MAX_DIAL_SIZE = 520;

/** The arrow that points at `spot`, with the length of the cast. */
export function AimView({spot}: {spot: Spot}): ReactElement {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const {haptics} = useServices().adapters;
  const [isPhonePreferred, setIsPhonePreferred] = useState(false);
  const origin = useCastingOrigin(isPhonePreferred);
  const stats = useCastingStats(origin, spot);
  const {status, headingDeg} = useCompass();

  const bearingDeg = origin && measureCast(origin.position, spot).bearingDeg;
  const turnDeg =
    headingDeg === null || bearingDeg === null
      ? null
      : getTurnDeg(headingDeg, bearingDeg);
  const isOnTarget =
    turnDeg !== null && Math.abs(turnDeg) <= ON_TARGET_TOLERANCE_DEG;
  useAnnouncement(isOnTarget ? t('casting.aim.onTarget') : null);
  useEffect(() => {
    if (isOnTarget) {
      haptics.trigger('selection');
    }
  }, [haptics, isOnTarget]);

  const getInstruction = (): string => {
    if (bearingDeg === null) {
      return t(origin ? 'casting.aim.atSpot' : 'casting.aim.noPosition');
    }
    if (turnDeg === null) {
      return t(
        status === 'starting' ? 'casting.aim.starting' : 'casting.aim.northUp',
      );
    }
    if (isOnTarget) {
      return t('casting.aim.onTarget');
    }
    return t(turnDeg < 0 ? 'casting.aim.turnLeft' : 'casting.aim.turnRight', {
      degrees: Math.round(Math.abs(turnDeg)),
    });
  };

  const dial = (
    <SquareFrame
      minSize={MIN_DIAL_SIZE}
      maxSize={MAX_DIAL_SIZE}
      style={isLandscape && styles.asideDial}>
      {size => <AimDial {...{size, headingDeg, bearingDeg, isOnTarget}} />}
    </SquareFrame>
  );
  return (
    <Screen aside={isLandscape && dial}>
      <View style={styles.content}>
        <View>
          <AppText color="secondaryText" align="center" numberOfLines={1}>
            {spot.name}
          </AppText>
          <AppText
            variant="title"
            color={isOnTarget ? 'success' : 'text'}
            align="center"
            style={styles.instruction}>
            {getInstruction()}
          </AppText>
        </View>
        {!isLandscape && dial}
        <SensorNotice origin={origin} compassStatus={status} />
        {origin && <StatRow isLarge stats={stats} />}
        <OriginChoice
          isPhonePreferred={isPhonePreferred}
          onChange={setIsPhonePreferred}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.sm},
  instruction: {fontVariant: ['tabular-nums']},
  asideDial: {margin: SPACING.md},
});
