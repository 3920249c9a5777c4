import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Device, hasCapability} from '../../models/device';
import {toPosition} from '../../models/position';
import {getFreshStatus} from '../../services/connection/selectors';
import {Pill} from '../generic/display/Pill';
import {ValueRow} from '../generic/display/ValueRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {Section} from '../generic/layout/Section';
import {useConnection} from './useDevice';

/** The live quality of the fix; absent without a link. A value that the device does not report has no row. */
export function GpsSection({device}: {device: Device}): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const status = getFreshStatus(useConnection(device.id));
  if (!status || !hasCapability(device, 'gps')) {
    return null;
  }
  const hasFix = toPosition(status) !== null;
  return (
    <Section title={t('devices.gps.title')}>
      <ValueRow label={t('devices.gps.position')}>
        <Pill
          tone={hasFix ? 'success' : 'warning'}
          icon={hasFix ? 'crosshairs-gps' : 'crosshairs-off'}
          label={t(hasFix ? 'devices.gps.fix' : 'devices.gps.noFix')}
        />
      </ValueRow>
      {status.satelliteCount !== null && (
        <ValueRow
          label={t('devices.gps.satellites')}
          value={formatter.formatNumber(status.satelliteCount)}
        />
      )}
      {hasFix && status.accuracyM !== null && (
        <ValueRow
          label={t('devices.gps.accuracy')}
          value={formatter.formatAccuracy(status.accuracyM)}
        />
      )}
    </Section>
  );
}
