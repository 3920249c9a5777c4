import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasCapability} from '../../../models/device';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {ValueRow} from '../../generic/display/ValueRow';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {PRESET_SHAPES} from '../artwork/deviceShapes';
import {BoatCheckRow} from '../check/BoatCheckRow';
import {useBoatCheck} from '../check/useBoatCheck';
import {FeatureRows} from '../FeatureRows';
import {IllustratedPage} from '../IllustratedPage';
import {OutputChannelsSection} from '../outputs/OutputChannelsSection';
import {WithDevice} from '../WithDevice';
import type {ConnectScreenProps} from './navigation';

/** Leads to the Boat check while that blocks driving or trips, and otherwise to Live. */
function NextButton({deviceId}: {deviceId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {verdict} = useBoatCheck(deviceId);
  return ['driving', 'trips', 'unreadable'].includes(verdict) ? (
    <Button
      label={t('boatCheck.open')}
      onPress={() => navigation.navigate('BoatCheck', {deviceId})}
    />
  ) : (
    <Button label={t('devices.openLive')} onPress={() => openTab('LiveTab')} />
  );
}

export function ConnectedScreen({
  navigation,
  route,
}: ConnectScreenProps<'Connected'>): ReactElement {
  const {t} = useTranslation();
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
              <NextButton deviceId={deviceId} />
            </ButtonRow>
          }>
          <View>
            {hasCapability(device, 'failsafe') && (
              <BoatCheckRow deviceId={deviceId} />
            )}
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
