import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {returnsAlongTrack} from '../../../models/boatCheckReport';
import {type Device, hasCapability} from '../../../models/device';
import {getFreshStatus} from '../../../services/connection/selectors';
import {ListRow} from '../../generic/layout/ListRow';
import {Section} from '../../generic/layout/Section';
import {BatterySection} from '../battery/BatterySection';
import {GpsSection} from '../GpsSection';
import {OutputChannelsSection} from '../outputs/OutputChannelsSection';
import {useConnection} from '../useDevice';

function FailsafeSection({deviceId}: {deviceId: string}): ReactElement | null {
  const {t} = useTranslation();
  if (!returnsAlongTrack(getFreshStatus(useConnection(deviceId)))) {
    return null;
  }
  return (
    <Section title={t('boatCheck.failsafe.title')}>
      <ListRow
        icon="lifebuoy"
        title={t('boatCheck.failsafe.action')}
        subtitle={t('boatCheck.failsafe.hint')}
      />
    </Section>
  );
}

/** What the boat reports and how it is set up, whether or not anything is wrong. */
export function BoatFacts({device}: {device: Device}): ReactElement {
  return (
    <>
      {hasCapability(device, 'failsafe') && (
        <FailsafeSection deviceId={device.id} />
      )}
      <GpsSection device={device} />
      <BatterySection device={device} />
      {hasCapability(device, 'outputChannels') && (
        <OutputChannelsSection device={device} />
      )}
    </>
  );
}
