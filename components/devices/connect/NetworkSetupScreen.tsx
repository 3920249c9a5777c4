import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type ConnectionOption,
  hostSchema,
  portSchema,
} from '../../../models/devicePreset';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {AppText} from '../../generic/display/AppText';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {useServices} from '../../generic/hooks/useServices';
import {IllustratedPage} from '../IllustratedPage';
import {useSystemSettings} from '../useSystemSettings';
import {type AddressDraft, AddressFields} from './AddressFields';
import {HelpButton} from './HelpButton';
import type {ConnectScreenProps} from './navigation';
import {NumberedList} from './NumberedList';
import {PRESET_SHAPES} from './presetShapes';

function getDefaultDraft({endpoint}: ConnectionOption): AddressDraft {
  return endpoint.type === 'ble'
    ? {host: '', port: ''}
    : {host: endpoint.host, port: String(endpoint.port)};
}

export function NetworkSetupScreen({
  navigation,
  route,
}: ConnectScreenProps<'NetworkSetup'>): ReactElement {
  const {t} = useTranslation();
  const {canOpenRadioSettings} = useServices().adapters.systemSettings;
  const {preset} = route.params;
  const [option, setOption] = useState(preset.options[0]);
  // Only edited fields, so that a typed address survives a change of option.
  const [edits, setEdits] = useState<Partial<AddressDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {endpoint} = option;
  const draft = {...getDefaultDraft(option), ...edits};

  const submitAddress = (): void => {
    if (endpoint.type === 'ble') {
      navigation.navigate('BluetoothScan', {preset});
      return;
    }
    setIsSubmitted(true);
    const host = hostSchema.safeParse(draft.host);
    const port = portSchema.safeParse(draft.port);
    if (host.success && port.success) {
      navigation.navigate('Connecting', {
        preset,
        address: {
          protocol: preset.protocol,
          endpoint: {type: endpoint.type, host: host.data, port: port.data},
        },
      });
    }
  };
  const openSettings = useSystemSettings(submitAddress);

  const isBluetooth = endpoint.type === 'ble';
  return (
    <IllustratedPage
      shape={PRESET_SHAPES[preset.id]}
      link="searching"
      title={t('devices.flow.setupTitle')}
      footer={
        <ButtonRow>
          <HelpButton presetId={preset.id} endpointType={endpoint.type} />
          <Button
            label={t(isBluetooth ? 'devices.scan' : 'devices.connect')}
            onPress={submitAddress}
          />
        </ButtonRow>
      }>
      {preset.options.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('devices.flow.connectionType')}
          options={preset.options.map(value => ({
            value,
            label: t(`devices.flow.options.${value.id}`),
          }))}
          value={option}
          onChange={setOption}
        />
      )}
      <NumberedList
        items={[
          t(`devices.presets.${preset.id}.powerStep`),
          ...(isBluetooth
            ? [t('devices.flow.bluetoothStep')]
            : [
                t(`devices.presets.${preset.id}.joinStep`),
                t('devices.flow.returnStep'),
              ]),
        ]}
      />
      {!isBluetooth && (
        <>
          <Button
            variant="secondary"
            icon="wifi"
            label={t('devices.openWifiSettings')}
            onPress={() => openSettings('openWifiSettings')}
          />
          {!canOpenRadioSettings && (
            <AppText variant="caption" color="secondaryText">
              {t('devices.flow.wifiSettingsHint')}
            </AppText>
          )}
          <AddressFields
            draft={draft}
            exampleHost={endpoint.host}
            showsErrors={isSubmitted}
            onChange={changes => setEdits({...edits, ...changes})}
          />
        </>
      )}
    </IllustratedPage>
  );
}
