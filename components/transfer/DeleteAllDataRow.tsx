import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';

import {countRecords} from '../../services/database/Records';
import {deleteAllData} from '../../services/transfer/backup/deleteAllData';
import {useActiveOperation} from '../generic/hooks/useActiveOperation';
import {useServices} from '../generic/hooks/useServices';
import {ListRow} from '../generic/layout/ListRow';
import {useConfirm} from '../generic/overlays/useConfirm';
import {useToast} from '../generic/overlays/useToast';
import {getCountsText, getTransferErrorText} from './transferText';

export function DeleteAllDataRow(): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const blocker = useActiveOperation();
  const onError = (error: unknown): void =>
    showToast(getTransferErrorText(t, error));

  const deletion = useMutation({
    mutationFn: () => deleteAllData(services),
    onSuccess: () => showToast(t('transfer.deleteAll.done')),
    onError,
  });
  const confirmation = useMutation({
    mutationFn: async () => {
      const recordsText = getCountsText(
        t,
        await countRecords(services.records),
      );
      return confirm({
        title: t('transfer.deleteAll.confirmTitle'),
        message: recordsText
          ? t('transfer.deleteAll.confirmMessage', {records: recordsText})
          : t('transfer.deleteAll.confirmEmptyMessage'),
        confirmLabel: t('transfer.deleteAll.confirm'),
        destructive: true,
      });
    },
    onSuccess: isConfirmed => isConfirmed && deletion.mutate(),
    onError,
  });

  return (
    <ListRow
      icon="delete-outline"
      tone="danger"
      title={t('transfer.deleteAll.title')}
      subtitle={
        blocker
          ? t(`transfer.errors.${blocker}`)
          : t('transfer.deleteAll.subtitle')
      }
      disabled={blocker !== null || deletion.isPending}
      trailing={deletion.isPending ? <ActivityIndicator size={20} /> : null}
      onPress={confirmation.mutate}
    />
  );
}
