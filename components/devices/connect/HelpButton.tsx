import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {DeviceAddress} from '../../../models/device';
import type {DevicePresetId} from '../../../models/devicePreset';
import {Button} from '../../generic/Button';
import {Sheet} from '../../generic/Sheet';
import {NumberedList} from './NumberedList';

const PRESET_TIPS = ['firstTip', 'secondTip', 'thirdTip'] as const;
const ENDPOINT_TIPS = {
  ble: [],
  tcp: ['wifiTip'],
  udp: ['wifiTip', 'udpTip'],
} as const;

interface HelpButtonProps {
  presetId: DevicePresetId;
  endpointType: DeviceAddress['endpoint']['type'];
}

export function HelpButton({
  presetId,
  endpointType,
}: HelpButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const tips = [
    ...PRESET_TIPS.map(tip => t(`devices.presets.${presetId}.${tip}`)),
    ...ENDPOINT_TIPS[endpointType].map(tip => t(`devices.flow.${tip}`)),
  ];
  return (
    <>
      <Button
        variant="secondary"
        icon="help-circle-outline"
        label={t('common.help')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('devices.flow.helpTitle')}
        onClose={() => setIsOpen(false)}>
        <NumberedList items={tips} />
      </Sheet>
    </>
  );
}
