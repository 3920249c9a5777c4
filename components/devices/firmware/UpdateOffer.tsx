import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import type {Device} from '../../../models/device';
import {
  type FirmwareInfo,
  MIN_FIRMWARE_BATTERY_PCT,
} from '../../../models/firmware';
import {getFirmwareBlocker} from '../../../services/firmware/getFirmwareBlocker';
import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {AppText} from '../../generic/display/AppText';
import {useActiveOperation} from '../../generic/hooks/useActiveOperation';
import {useServices} from '../../generic/hooks/useServices';
import {Section} from '../../generic/layout/Section';
import {Banner} from '../../generic/states/Banner';
import {getDeviceShape} from '../artwork/deviceShapes';
import {ConnectPrompt} from '../ConnectPrompt';
import {IllustratedPage} from '../IllustratedPage';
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
  const getFailureText = useFailureText();
  const {connections, firmware} = useServices();
  const operation = useActiveOperation();
  const blocker = useStore(connections.store, state =>
    getFirmwareBlocker(state, device.id, operation),
  );
  const noteLines = info.notes.split('\n').filter(line => line.trim() !== '');
  const needsDownloadFirst = device.transport === 'wifi' && !isDownloaded;
  return (
    <IllustratedPage
      shape={getDeviceShape(device)}
      link="updating"
      title={t('firmware.availableTitle', {name: device.name})}
      message={
        blocker
          ? undefined
          : t('firmware.installHint', {percentage: MIN_FIRMWARE_BATTERY_PCT})
      }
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
      <VersionCard device={device} info={info} isDownloaded={isDownloaded} />
      {noteLines.length > 0 && (
        <Section title={t('firmware.notes')}>
          {noteLines.map((line, index) => (
            <AppText key={index} style={styles.note}>
              {line}
            </AppText>
          ))}
        </Section>
      )}
    </IllustratedPage>
  );
}

const styles = StyleSheet.create({
  note: {paddingVertical: SPACING.xs},
});
