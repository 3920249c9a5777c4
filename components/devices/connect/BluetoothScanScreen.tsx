import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useServices} from '../../generic/hooks/useServices';
import {PRESET_SHAPES} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import {FailurePage} from './FailurePage';
import {HelpButton} from './HelpButton';
import type {ConnectScreenProps} from './navigation';
import {PeripheralRow} from './PeripheralRow';

export function BluetoothScanScreen({
  navigation,
  route,
}: ConnectScreenProps<'BluetoothScan'>): ReactElement {
  const {t} = useTranslation();
  const {discovery} = useServices();
  const {phase, peripherals, failure} = useStore(discovery.store);
  const {preset} = route.params;
  const {protocol} = preset;
  const startScan = (): void => void discovery.startScan(protocol);

  useFocusEffect(
    useCallback(() => {
      void discovery.startScan(protocol);
      return () => discovery.reset();
    }, [discovery, protocol]),
  );

  const hasResults = peripherals.length > 0;
  if (failure || (phase === 'finished' && !hasResults)) {
    return (
      <FailurePage
        presetId={preset.id}
        endpointType="ble"
        failure={failure ?? 'unreachable'}
        title={failure ? undefined : t('devices.flow.nothingFoundTitle')}
        onRetry={startScan}
      />
    );
  }

  const isScanning = phase !== 'finished';
  return (
    <IllustratedPage
      shape={PRESET_SHAPES[preset.id]}
      link="searching"
      centered={!hasResults}
      title={t(
        hasResults ? 'devices.flow.foundTitle' : 'devices.flow.searchTitle',
      )}
      message={t(
        hasResults ? 'devices.flow.pairingHint' : 'devices.flow.searchHint',
      )}
      footer={
        <ButtonRow>
          <HelpButton presetId={preset.id} endpointType="ble" />
          <Button
            variant="secondary"
            icon="refresh"
            label={t(
              isScanning ? 'devices.flow.scanning' : 'devices.flow.scanAgain',
            )}
            loading={isScanning}
            onPress={startScan}
          />
        </ButtonRow>
      }>
      {hasResults && (
        <View>
          {peripherals.map(peripheral => (
            <PeripheralRow
              key={peripheral.peripheralId}
              peripheral={peripheral}
              onPress={() => {
                const {peripheralId} = peripheral;
                navigation.navigate('Connecting', {
                  preset,
                  address: {protocol, endpoint: {type: 'ble', peripheralId}},
                });
              }}
            />
          ))}
        </View>
      )}
    </IllustratedPage>
  );
}
