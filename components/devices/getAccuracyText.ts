import type {TFunction} from 'i18next';

import {type Formatter, MISSING_VALUE} from '../../translation/formatter';

export function getAccuracyText(
  t: TFunction,
  formatter: Formatter,
  accuracyM: number | null,
): string {
  if (accuracyM === null) {
    return MISSING_VALUE;
  }
  // An RTK fix is good to centimetres, and must not read as zero.
  const fractionDigits = accuracyM < 0.1 ? 2 : 1;
  return t('devices.gps.accuracyValue', {
    value: formatter.formatNumber(accuracyM, fractionDigits),
  });
}
