import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScanFileFailure} from '../../../../services/scans/storage/ScanFileError';
import {Screen} from '../../../generic/layout/Screen';
import {EmptyState} from '../../../generic/states/EmptyState';

interface PlaybackFailureProps {
  reason: ScanFileFailure | 'empty' | 'unreadable';
  onRetry?(): void;
}

export function PlaybackFailure({
  reason,
  onRetry,
}: PlaybackFailureProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="file-alert-outline"
        title={t('playback.failedTitle')}
        message={t(`playback.failures.${reason}`)}
        action={
          onRetry
            ? {label: t('common.retry'), onPress: onRetry}
            : {label: t('common.close'), onPress: navigation.goBack}
        }
      />
    </Screen>
  );
}
