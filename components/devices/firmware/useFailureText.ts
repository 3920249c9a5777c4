import {useTranslation} from 'react-i18next';

import {
  type FirmwareFailure,
  MAX_FIRMWARE_SIZE_BYTES,
  MIN_FIRMWARE_BATTERY_PCT,
} from '../../../models/firmware';
import {BYTES_PER_MEGABYTE} from '../../../models/units';

const LIMITS = {
  percentage: MIN_FIRMWARE_BATTERY_PCT,
  maxSize: Math.floor(MAX_FIRMWARE_SIZE_BYTES / BYTES_PER_MEGABYTE),
};

export function useFailureText(): (failure: FirmwareFailure) => {
  title: string;
  message: string;
} {
  const {t} = useTranslation();
  return failure => ({
    title: t(`firmware.failures.${failure}.title`),
    message: t(`firmware.failures.${failure}.message`, LIMITS),
  });
}
