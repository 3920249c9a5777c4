import type {TFunction} from 'i18next';

import {getPackVoltageV, PACK_LAYOUTS} from '../../../models/battery';
import type {PackType} from '../../../models/device';
import type {Formatter} from '../../../translation/formatter';

export function getVoltageText(
  t: TFunction,
  formatter: Formatter,
  voltageV: number,
): string {
  return t('devices.battery.voltage', {
    value: formatter.formatNumber(voltageV, 1),
  });
}

/** As printed on a pack: lead-acid by its voltage, and lithium by its cell count too. */
export function getPackTypeName(
  t: TFunction,
  formatter: Formatter,
  packType: PackType,
): string {
  const {chemistry, cellCount} = PACK_LAYOUTS[packType];
  const nominalV = getPackVoltageV(packType, 'nominalV');
  return t(`devices.packType.names.${chemistry}`, {
    voltage: formatter.formatNumber(
      nominalV,
      Number.isInteger(nominalV) ? 0 : 1,
    ),
    cellCount,
  });
}
