import {least, range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';

import {getBatteryPacks, isBatteryLow} from '../../../models/battery';
import {getFreshStatus} from '../../../services/connection/selectors';
import {useTheme} from '../../../stylesheets';
import {MISSING_VALUE} from '../../../translation/formatter';
import {useBoat} from '../../autopilot/useBoat';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useSettings} from '../../generic/hooks/useSettings';
import {DialReading} from './DialReading';

const SEGMENT_COUNT = 40;
const SWEEP_DEG = 280;
/** A warning triangle in the gap of the scale. */
const WARNING_PATH =
  'M0 62L13 85H-13ZM-1.3 70h2.6v8h-2.6ZM-1.3 80h2.6v2.6h-2.6Z';

/** The level of the lower pack. */
export function BatteryGauge({size}: {size: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatter = useFormatter();
  const unit = useSettings(settings => settings.batteryUnit);
  const {percentage = null, voltageV = null} = useBoat(boat => {
    const packs = boat
      ? getBatteryPacks(boat.device, getFreshStatus(boat))
      : [];
    return {...least(packs, pack => pack.percentage ?? Infinity)};
  });

  const readings = [
    percentage !== null &&
      t('devices.battery.percentage', {
        value: formatter.formatNumber(percentage),
      }),
    voltageV !== null &&
      t('devices.battery.voltage', {
        value: formatter.formatNumber(voltageV, 1),
      }),
  ].filter(text => text !== false);
  const [value = MISSING_VALUE, detail = null] =
    unit === 'V' ? readings.reverse() : readings;
  const filledCount = ((percentage ?? 0) / 100) * SEGMENT_COUNT;
  const isLow = isBatteryLow(percentage);
  const fillColor = isLow ? colors.danger : colors.success;

  return (
    <>
      <Svg
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        style={styles.dial}>
        <Circle r={91} fill={colors.surface} stroke={colors.separator} />
        <Circle r={58} fill={colors.background} stroke={colors.separator} />
        {range(SEGMENT_COUNT).map(index => (
          <Line
            key={index}
            transform={`rotate(${SWEEP_DEG * (index / (SEGMENT_COUNT - 1) - 0.5)})`}
            y1={-81}
            y2={-68}
            stroke={index < filledCount ? fillColor : colors.separator}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        {isLow && <Path d={WARNING_PATH} fill={fillColor} fillRule="evenodd" />}
      </Svg>
      <DialReading
        dialSize={size}
        label={t('live.boat.battery')}
        value={value}
        detail={detail}
      />
    </>
  );
}

const styles = StyleSheet.create({dial: {position: 'absolute'}});
