import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Task} from '../../../services/common/Task';
import {estimateFileBytes} from '../../../services/transfer/sharing/estimateFileBytes';
import {
  countRecords,
  loadWaterContents,
} from '../../../services/transfer/sharing/selectRecords';
import {useServices} from '../../generic/hooks/useServices';
import {Screen} from '../../generic/layout/Screen';
import {EmptyState} from '../../generic/states/EmptyState';
import {LoadingState} from '../../generic/states/LoadingState';
import type {RootScreenProps} from '../../navigation';
import {ShareWaterPage} from './ShareWaterPage';

export function ShareWaterScreen({
  navigation,
  route,
}: RootScreenProps<'ShareWater'>): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {waterId} = route.params;
  // It spans several tables, so it is read again each time that the screen opens.
  const {data, isError, refetch} = useQuery({
    queryKey: ['waterContents', waterId],
    queryFn: async ({signal}) => {
      const contents = await loadWaterContents(
        services,
        waterId,
        Task.fromSignal(signal),
      );
      return {
        contents,
        fileSizes: await estimateFileBytes(services.adapters.files, contents),
      };
    },
    gcTime: 0,
  });

  if (data && countRecords(data.contents) > 0) {
    return <ShareWaterPage waterId={waterId} {...data} />;
  }
  return (
    <Screen>
      {data && (
        <EmptyState
          icon="share-variant-outline"
          title={t('sharing.emptyTitle')}
          message={t('sharing.emptyMessage')}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      )}
      {isError && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('sharing.failedTitle')}
          message={t('common.loadFailed')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
      {!data && !isError && <LoadingState />}
    </Screen>
  );
}
