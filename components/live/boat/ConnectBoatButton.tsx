import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../generic/buttons/Button';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {useServices} from '../../generic/hooks/useServices';

/** Leads to the known boats if there are any, which connect without a scan. */
export function ConnectBoatButton(): ReactElement {
  const {t} = useTranslation();
  const {records} = useServices();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openConnectScreen = async (): Promise<void> => {
    const devices = await records.devices.list();
    if (devices.some(device => device.kind === 'boat')) {
      openTab('DevicesTab', {screen: 'DeviceList'});
    } else {
      navigation.navigate('Connect', {kind: 'boat'});
    }
  };
  return <Button label={t('live.connectBoat')} onPress={openConnectScreen} />;
}
