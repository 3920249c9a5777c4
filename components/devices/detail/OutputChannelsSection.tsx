import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Device} from '../../../models/device';
import {ListRow} from '../../generic/ListRow';
import {Section} from '../../generic/Section';
import {ValueRow} from '../../generic/ValueRow';
import {getRelayText} from './getRelayText';
import {OutputChannelsSheet} from './OutputChannelsSheet';

export function OutputChannelsSection({
  device,
}: {
  device: Device;
}): ReactElement {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const channels = device.outputChannels;
  return (
    <Section title={t('devices.outputs.title')}>
      {channels?.hopperServos.map((servo, index) => (
        <ValueRow
          key={servo}
          label={t('devices.outputs.hopper', {number: index + 1})}
          value={t('devices.outputs.servo', {number: servo})}
        />
      ))}
      {channels && (
        <ValueRow
          label={t('devices.outputs.lights')}
          value={getRelayText(t, channels.lightRelay)}
        />
      )}
      <ListRow
        icon="tune-variant"
        title={t('devices.outputs.edit')}
        subtitle={channels ? undefined : t('devices.outputs.needed')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <OutputChannelsSheet
          device={device}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
