import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {
  type ConnectionOption,
  hostSchema,
  portSchema,
} from '../../../models/devicePreset';
import {findWifiDevice} from '../../../services/connection/selectors';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {AppText} from '../../generic/display/AppText';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {useServices} from '../../generic/hooks/useServices';
import {Banner} from '../../generic/states/Banner';
import {PRESET_SHAPES} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import {useSystemSettings} from '../useSystemSettings';
import {type AddressDraft, AddressFields} from './AddressFields';
import {HelpButton} from './HelpButton';
import type {ConnectScreenProps} from './navigation';
import {NumberedList} from './NumberedList';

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
  const {adapters, connections} = useServices();
  const {canOpenRadioSettings} = adapters.systemSettings;
  const wifiDevice = useStore(connections.store, findWifiDevice);
  const {preset} = route.params;
  const [option, setOption] = useState(preset.options[0]);
  const [draft, setDraft] = useState(getDefaultDraft(option));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {endpoint} = option;

  // An edited field survives only between options that share its default, such as UDP and TCP on one host.
  const selectOption = (nextOption: ConnectionOption): void => {
    const previous = getDefaultDraft(option);
    const next = getDefaultDraft(nextOption);
    setOption(nextOption);
    setDraft({
      host: next.host === previous.host ? draft.host : next.host,
      port: next.port === previous.port ? draft.port : next.port,
    });
  };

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
          onChange={selectOption}
        />
      )}
      {wifiDevice && !isBluetooth && (
        <Banner
          tone="warning"
          message={t('devices.wifiChange.message', {name: wifiDevice.name})}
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
            onChange={changes => setDraft({...draft, ...changes})}
          />
        </>
      )}
    </IllustratedPage>
  );
}
