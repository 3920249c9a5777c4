import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasCapability} from '../../../models/device';
import {Button} from '../../generic/Button';
import {ButtonRow} from '../../generic/ButtonRow';
import {useOpenTab} from '../../generic/useOpenTab';
import {ValueRow} from '../../generic/ValueRow';
import {OutputChannelsSection} from '../detail/OutputChannelsSection';
import {FeatureRows} from '../FeatureRows';
import {IllustratedPage} from '../IllustratedPage';
import {WithDevice} from '../WithDevice';
import type {ConnectScreenProps} from './navigation';
import {PRESET_SHAPES} from './presetShapes';

export function ConnectedScreen({
  navigation,
  route,
}: ConnectScreenProps<'Connected'>): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {preset, deviceId} = route.params;
  return (
    <WithDevice deviceId={deviceId}>
      {device => (
        <IllustratedPage
          shape={PRESET_SHAPES[preset.id]}
          link="connected"
          title={t('devices.flow.connectedTitle', {name: device.name})}
          message={t('devices.flow.connectedMessage')}
          footer={
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('common.done')}
                onPress={navigation.goBack}
              />
              <Button
                label={t('devices.openLive')}
                onPress={() => openTab('LiveTab')}
              />
            </ButtonRow>
          }>
          <View>
            <ValueRow label={t('devices.detail.model')} value={device.model} />
            {device.firmware !== '' && (
              <ValueRow
                label={t('devices.detail.firmware')}
                value={device.firmware}
              />
            )}
            <FeatureRows device={device} />
          </View>
          {hasCapability(device, 'outputChannels') && (
            <OutputChannelsSection device={device} />
          )}
        </IllustratedPage>
      )}
    </WithDevice>
  );
}
