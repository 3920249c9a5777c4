import {useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type Device,
  formatEndpoint,
  getSupportedFeatures,
  hasCapability,
  MAX_MIN_DEPTH_M,
} from '../../../models/device';
import {DEFAULT_MIN_DEPTH_M} from '../../../models/plan';
import {getPresetId} from '../../../services/connection/devicePresets';
import {EditButton} from '../../generic/buttons/EditButton';
import {ValueRow} from '../../generic/display/ValueRow';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {Columns} from '../../generic/layout/Columns';
import {ListRow} from '../../generic/layout/ListRow';
import {Screen} from '../../generic/layout/Screen';
import {Section} from '../../generic/layout/Section';
import {NameSheet} from '../../generic/overlays/NameSheet';
import {useConfirm} from '../../generic/overlays/useConfirm';
import type {DevicesStackParams} from '../../navigation';
import {BatterySection} from '../battery/BatterySection';
import {BoatCheckRow} from '../check/BoatCheckRow';
import {FeatureRows} from '../FeatureRows';
import {GpsSection} from '../GpsSection';
import {HardwareIdRow} from '../HardwareIdRow';
import {OutputChannelsSection} from '../outputs/OutputChannelsSection';
import {useConnectionActions} from '../useConnectionActions';
import {WithDevice} from '../WithDevice';
import {ConnectionSummary} from './ConnectionSummary';
import {DepthSettingRow} from './DepthSettingRow';
import {SonarSetup} from './SonarSetup';

function AboutSection({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t(`devices.kinds.${device.kind}`)}>
      <ValueRow label={t('devices.detail.model')} value={device.model} />
      {!device.isIdShared && <HardwareIdRow id={device.id} />}
      <ValueRow
        label={t('devices.detail.connection')}
        value={
          device.transport === 'ble'
            ? t('devices.flow.options.bluetooth')
            : t('devices.detail.wifiAddress', {
                address: formatEndpoint(device.address.endpoint),
              })
        }
      />
      {device.firmware !== '' && (
        <ValueRow
          label={t('devices.detail.firmware')}
          value={device.firmware}
        />
      )}
      {hasCapability(device, 'firmwareUpdate') ? (
        <ListRow
          icon="update"
          title={t('devices.detail.checkForUpdate')}
          onPress={() =>
            navigation.navigate('FirmwareUpdate', {deviceId: device.id})
          }
        />
      ) : (
        <ListRow
          icon="update"
          title={t('devices.detail.noUpdate')}
          subtitle={t(
            getPresetId(device) === 'ardupilotBoat'
              ? 'devices.detail.updateByGroundStation'
              : 'devices.detail.updateByMaker',
          )}
        />
      )}
    </Section>
  );
}

function ForgetRow({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {connections} = useServices();
  const {confirmDisconnect} = useConnectionActions();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const requestForget = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('devices.detail.forgetTitle', {name: device.name}),
      message: t('devices.detail.forgetMessage'),
      confirmLabel: t('devices.detail.forgetConfirm'),
      destructive: true,
    });
    if (isConfirmed && (await confirmDisconnect(device))) {
      saveChange(() => connections.forget(device.id).then(navigation.goBack));
    }
  };
  return (
    <ListRow
      icon="trash-can-outline"
      tone="danger"
      title={t('devices.detail.forget')}
      trailing={null}
      onPress={requestForget}
    />
  );
}

function DeviceDetail({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const {connections} = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen
      wide
      title={device.name}
      actions={
        <EditButton
          accessibilityLabel={t('devices.detail.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }>
      <Columns>
        <>
          <ConnectionSummary device={device} />
          {hasCapability(device, 'failsafe') && (
            <BoatCheckRow deviceId={device.id} />
          )}
          <AboutSection device={device} />
          <GpsSection device={device} />
        </>
        <>
          {getSupportedFeatures(device).length > 0 && (
            <Section title={t('devices.detail.features')}>
              <FeatureRows device={device} />
            </Section>
          )}
          {hasCapability(device, 'autopilot') && (
            <Section title={t('devices.detail.trips')}>
              <DepthSettingRow
                deviceId={device.id}
                setting="minDepth"
                valueM={device.minDepthM ?? DEFAULT_MIN_DEPTH_M}
                maxM={MAX_MIN_DEPTH_M}
              />
            </Section>
          )}
          <BatterySection device={device} />
          {hasCapability(device, 'outputChannels') && (
            <OutputChannelsSection device={device} />
          )}
          {hasCapability(device, 'sonar') && <SonarSetup device={device} />}
          <ForgetRow device={device} />
        </>
      </Columns>
      {isRenaming && (
        <NameSheet
          title={t('devices.detail.rename')}
          initialName={device.name}
          onSave={name => connections.updateDevice(device.id, {name})}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

export function DeviceDetailScreen({
  route,
}: NativeStackScreenProps<DevicesStackParams, 'DeviceDetail'>): ReactElement {
  return (
    <WithDevice deviceId={route.params.deviceId}>
      {device => <DeviceDetail device={device} />}
    </WithDevice>
  );
}
