import type {TFunction} from 'i18next';

import type {CatchRecord} from '../../models/catchRecord';
import type {Formatter} from '../../translation/formatter';
import type {Stat} from '../generic/display/StatRow';

export function getCatchTitle(t: TFunction, {species}: CatchRecord): string {
  return species || t('catches.fish');
}

/** The depth, temperature and bait time of a catch, as far as they are known. */
export function listConditions(
  t: TFunction,
  formatter: Formatter,
  {depthM, waterTempC, baitDurationS}: CatchRecord,
  waterTempAt: string | null = null,
): Stat[] {
  return [
    depthM !== null && {
      label: t('records.depth'),
      value: formatter.formatDepth(depthM),
    },
    waterTempC !== null && {
      label: waterTempAt
        ? t('catches.waterTempAt', {time: formatter.formatTime(waterTempAt)})
        : t('catches.waterTemp'),
      value: formatter.formatTemperature(waterTempC),
    },
    baitDurationS !== null && {
      label: t('catches.baitOut'),
      value: formatter.formatHoursAndMinutes(1000 * baitDurationS),
    },
  ].filter(stat => stat !== false);
}
