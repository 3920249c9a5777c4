import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {SPACING} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {AppText} from '../generic/display/AppText';
import {ProgressBar} from '../generic/display/ProgressBar';
import {useServices} from '../generic/hooks/useServices';
import {Banner} from '../generic/states/Banner';
import type {TaskStatus} from './useTransferTask';

const MAX_WIDTH = 560;

interface TaskProgressProps {
  label: string;
  status: TaskStatus;
}

export function TaskProgress({label, status}: TaskProgressProps): ReactElement {
  const {t} = useTranslation();
  const {progress, isCancelling, cancel} = status;
  const {willSuspend} = useStore(useServices().background.store);
  return (
    <View style={styles.container}>
      <AppText variant="title" color="accent" align="center" aria-hidden>
        {t('transfer.percent', {value: Math.round(progress * 100)})}
      </AppText>
      <ProgressBar progress={progress} accessibilityLabel={label} />
      <AppText
        color="secondaryText"
        align="center"
        accessibilityLiveRegion="polite">
        {isCancelling ? t('transfer.cancelling') : label}
      </AppText>
      {willSuspend && (
        <Banner
          icon="cellphone-lock"
          message={t('background.transferPauses')}
        />
      )}
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={isCancelling}
        onPress={cancel}
        style={styles.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  cancel: {marginTop: SPACING.sm, alignSelf: 'center', minWidth: 200},
});
