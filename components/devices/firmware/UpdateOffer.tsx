import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {Device} from '../../../models/device';
import {
  BYTES_PER_MEGABYTE,
  type FirmwareInfo,
  MIN_FIRMWARE_BATTERY_PCT,
} from '../../../models/firmware';
import {getFirmwareBlocker} from '../../../services/firmware/getFirmwareBlocker';
import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Banner} from '../../generic/Banner';
import {Button} from '../../generic/Button';
import {ButtonRow} from '../../generic/ButtonRow';
import {Pill} from '../../generic/Pill';
import {Screen} from '../../generic/Screen';
import {Section} from '../../generic/Section';
import {useFormat} from '../../generic/useFormat';
import {useServices} from '../../generic/useServices';
import {ConnectPrompt} from '../ConnectPrompt';
import {useFailureText} from './useFailureText';
import {VersionCard} from './VersionCard';

interface UpdateOfferProps {
  device: Device;
  info: FirmwareInfo;
  isDownloaded: boolean;
}

export function UpdateOffer({
  device,
  info,
  isDownloaded,
}: UpdateOfferProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const getFailureText = useFailureText();
  const {connections, firmware, recorder} = useServices();
  const isRecording = useStore(recorder.store, state => state.scanId !== null);
  const blocker = useStore(connections.store, state =>
    getFirmwareBlocker(state, device.id, isRecording),
  );
  const noteLines = info.notes.split('\n').filter(line => line.trim() !== '');
  const needsDownloadFirst = device.transport === 'wifi' && !isDownloaded;
  return (
    <Screen
      title={t('firmware.availableTitle')}
      footer={
        <ButtonRow>
          {blocker && !isDownloaded && (
            <Button
              variant="secondary"
              icon="download"
              label={t('firmware.download')}
              onPress={() => firmware.download(info)}
            />
          )}
          <Button
            label={t('firmware.install')}
            disabled={blocker !== null}
            onPress={() => firmware.install(device, info)}
          />
        </ButtonRow>
      }>
      <View style={styles.labels}>
        <AppText variant="strong">{device.name}</AppText>
        <Pill
          tone="secondaryText"
          label={t('firmware.size', {
            size: format.number(info.sizeBytes / BYTES_PER_MEGABYTE, 1),
          })}
        />
        {isDownloaded && (
          <Pill tone="success" icon="check" label={t('firmware.downloaded')} />
        )}
      </View>
      <VersionCard device={device} availableVersion={info.version} />
      <ConnectPrompt
        device={device}
        message={
          needsDownloadFirst
            ? t('firmware.downloadHint')
            : getFailureText('notConnected').message
        }
      />
      {blocker && blocker !== 'notConnected' && (
        <Banner tone="warning" {...getFailureText(blocker)} />
      )}
      {noteLines.length > 0 && (
        <Section title={t('firmware.notes')}>
          {noteLines.map((line, index) => (
            <AppText key={index} style={styles.note}>
              {line}
            </AppText>
          ))}
        </Section>
      )}
      {!blocker && (
        <Banner
          icon="battery-charging-medium"
          message={t('firmware.installHint', {
            percentage: MIN_FIRMWARE_BATTERY_PCT,
          })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  note: {paddingVertical: SPACING.xs},
});
