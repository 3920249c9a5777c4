import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {
  type BatteryDevice,
  type BatteryPack,
  getBatteryPacks,
  isBatteryLow,
} from '../../models/battery';
import type {BatteryReading} from '../../models/device';
import {SPACING, useTheme} from '../../stylesheets';
import {MISSING_VALUE} from '../../translation/formatter';
import {AppText} from '../generic/display/AppText';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useSettings} from '../generic/hooks/useSettings';

const FULL_BAR_WIDTH = 15;
/** Two packs stay on one line of Live's status strip. */
const MAX_FONT_SCALE = 1.15;
const SIDES = ['left', 'right'] as const;

interface BatteryBadgeProps {
  device: BatteryDevice;
  reading: BatteryReading | null;
  /** Greys out a reading that is no longer live. */
  isStale?: boolean;
  /** Puts R below L. */
  isStacked?: boolean;
}

/** One pack, or L and R, in the user's unit. */
export function BatteryBadge({
  device,
  reading,
  isStale = false,
  isStacked = false,
}: BatteryBadgeProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const unit = useSettings(settings => settings.batteryUnit);
  const packs = getBatteryPacks(device, reading);

  /** Falls back to the other unit when the device gives only that one. */
  function formatPack({percentage, voltageV}: BatteryPack): string {
    if (voltageV !== null && (unit === 'V' || percentage === null)) {
      return t('devices.battery.voltage', {
        value: formatter.formatNumber(voltageV, 1),
      });
    }
    return percentage === null
      ? MISSING_VALUE
      : t('devices.battery.percentage', {
          value: formatter.formatNumber(percentage),
        });
  }

  return (
    <View style={isStacked ? styles.stackedBadge : styles.badge}>
      {packs.map((pack, index) => (
        <PackReading
          key={SIDES[index]}
          value={formatPack(pack)}
          percentage={pack.percentage}
          side={packs.length > 1 ? SIDES[index] : null}
          isStale={isStale}
        />
      ))}
    </View>
  );
}

interface PackReadingProps {
  value: string;
  percentage: number | null;
  side: (typeof SIDES)[number] | null;
  isStale: boolean;
}

const PackReading = memo(function PackReading({
  value,
  percentage,
  side,
  isStale,
}: PackReadingProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const text = side ? t(`devices.battery.${side}`, {value}) : value;
  const isLow = isBatteryLow(percentage);
  const liveTone = isLow ? 'danger' : 'text';
  const tone = isStale ? 'secondaryText' : liveTone;
  // A low reading is inverted, because the night theme has one hue.
  const color = isLow ? 'background' : tone;
  return (
    <View
      accessible
      accessibilityLabel={t(
        isLow ? 'devices.battery.lowLabel' : 'devices.battery.label',
        {value: text},
      )}
      style={[
        styles.pack,
        isLow && [styles.lowPack, {backgroundColor: colors[tone]}],
      ]}>
      <Svg width={23} height={13} viewBox="0 0 23 13">
        <Rect
          x={0.75}
          y={0.75}
          width={18.5}
          height={11.5}
          rx={3}
          stroke={colors[color]}
          strokeWidth={1.5}
          fill="none"
        />
        <Rect
          x={20.5}
          y={4.5}
          width={2}
          height={4}
          rx={1}
          fill={colors[color]}
        />
        <Rect
          x={2.5}
          y={2.5}
          width={(FULL_BAR_WIDTH * (percentage ?? 0)) / 100}
          height={8}
          rx={1.5}
          fill={colors[color]}
        />
        {isLow && (
          <Path
            d="M10 3v4.2M10 8.4V10"
            stroke={colors[color]}
            strokeWidth={1.8}
          />
        )}
      </Svg>
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}>
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  stackedBadge: {alignItems: 'flex-start', gap: 2},
  pack: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  lowPack: {paddingHorizontal: SPACING.xs, borderRadius: SPACING.xs},
  value: {fontVariant: ['tabular-nums']},
});
