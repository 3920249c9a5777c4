import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../generic/states/EmptyState';

export function LoadFailure({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="database-alert-outline"
      message={t('common.loadFailed')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
