import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Device} from '../../../models/device';
import {FIRMWARE_STAGES, type FirmwareStage} from '../../../models/firmware';
import type {FirmwareState} from '../../../services/firmware/FirmwareService';
import {SPACING, useTheme} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Button} from '../../generic/Button';
import {Icon} from '../../generic/Icon';
import {ProgressBar} from '../../generic/ProgressBar';
import {useFormat} from '../../generic/useFormat';
import {IllustratedPage} from '../IllustratedPage';

const MARKER_SIZE = 24;

function StageList({stage}: {stage: FirmwareStage}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const currentIndex = FIRMWARE_STAGES.indexOf(stage);
  return (
    <View style={styles.stages}>
      {FIRMWARE_STAGES.map((name, index) => (
        <View
          key={name}
          accessible
          aria-busy={name === stage}
          style={styles.row}>
          {name === stage ? (
            <ActivityIndicator
              color={colors.accent}
              style={styles.marker}
              aria-hidden
            />
          ) : (
            <Icon
              name={index < currentIndex ? 'check-circle' : 'circle-outline'}
              color={index < currentIndex ? 'success' : 'secondaryText'}
              size={MARKER_SIZE}
            />
          )}
          <AppText
            variant={name === stage ? 'strong' : 'body'}
            color={index > currentIndex ? 'secondaryText' : 'text'}
            style={styles.fill}>
            {t(`firmware.stages.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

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
  const format = useFormat();
  const isInstalling = state.phase === 'installing';
  return (
    <IllustratedPage
      shape={device.kind}
      link="updating"
      title={t(`firmware.${state.phase}Title`, {version: state.info.version})}
      message={isInstalling ? t('firmware.keepOpen') : undefined}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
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
            value: format.number(state.progress * 100),
          })}
        </AppText>
      </View>
      {isInstalling && <StageList stage={state.stage} />}
    </IllustratedPage>
  );
}

const styles = StyleSheet.create({
  stages: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  marker: {width: MARKER_SIZE, height: MARKER_SIZE},
  percentage: {minWidth: 52},
});
