import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Device} from '../../../models/device';
import {getHoppers} from '../../../models/hopper';
import {ListRow} from '../../generic/layout/ListRow';
import {Section} from '../../generic/layout/Section';
import {getRelayText} from './getRelayText';
import {HopperSheet} from './HopperSheet';
import {OutputChannelsSheet} from './OutputChannelsSheet';

export function OutputChannelsSection({
  device,
}: {
  device: Device;
}): ReactElement {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [hopperIndex, setHopperIndex] = useState<number | null>(null);
  const channels = device.outputChannels;
  return (
    <Section title={t('devices.outputs.title')}>
      {getHoppers(channels).map(({servo}, index) => (
        <ListRow
          key={servo}
          icon="scatter-plot"
          title={t('devices.outputs.hopper', {number: index + 1})}
          subtitle={t('devices.hopper.summary', {number: servo})}
          onPress={() => setHopperIndex(index)}
        />
      ))}
      {channels && (
        <ListRow
          icon="lightbulb-outline"
          title={t('devices.outputs.lights')}
          subtitle={getRelayText(t, channels.lightRelay)}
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
      {channels && hopperIndex !== null && (
        <HopperSheet
          device={device}
          channels={channels}
          hopperIndex={hopperIndex}
          onClose={() => setHopperIndex(null)}
        />
      )}
    </Section>
  );
}
