import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Device} from '../../../models/device';
import {FIRMWARE_STAGES} from '../../../models/firmware';
import type {FirmwareState} from '../../../services/firmware/FirmwareService';
import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {ProgressBar} from '../../generic/display/ProgressBar';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useHasTimedOut} from '../../generic/hooks/useHasTimedOut';
import {getDeviceShape} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import {StageList} from '../StageList';

/** Cancel replaces Install on the screen, so it would receive the second tap of a double tap. */
const CANCEL_DELAY_MS = 500;

interface UpdateProgressProps {
  device: Device;
  state: Extract<FirmwareState, {progress: number}>;
  onCancel(): void;
}

export function UpdateProgress({
  device,
  state,
  onCancel,
}: UpdateProgressProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isInstalling = state.phase === 'installing';
  const canCancel = useHasTimedOut(CANCEL_DELAY_MS);
  return (
    <IllustratedPage
      shape={getDeviceShape(device)}
      link="updating"
      title={t(`firmware.${state.phase}Title`, {version: state.info.version})}
      message={isInstalling ? t('firmware.keepOpen') : undefined}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={!canCancel}
          onPress={onCancel}
        />
      }>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ProgressBar
            progress={state.progress}
            accessibilityLabel={t('firmware.progress')}
          />
        </View>
        <AppText
          variant="reading"
          align="right"
          aria-hidden
          style={styles.percentage}>
          {t('firmware.percentage', {
            value: formatter.formatNumber(state.progress * 100),
          })}
        </AppText>
      </View>
      {isInstalling && (
        <StageList
          labels={FIRMWARE_STAGES.map(stage => t(`firmware.stages.${stage}`))}
          currentIndex={FIRMWARE_STAGES.indexOf(state.stage)}
        />
      )}
    </IllustratedPage>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  percentage: {minWidth: 52},
});
