import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind, RecordModels} from '../../models/recordKinds';
import {getTable} from '../../services/database/Records';
import {Screen} from '../generic/layout/Screen';
import {EmptyState} from '../generic/states/EmptyState';
import {LoadingState} from '../generic/states/LoadingState';
import {useRecordQuery} from '../queries/useRecordQuery';
import {LoadFailure} from './LoadFailure';

interface RecordLoaderProps<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  children(record: RecordModels[Kind]): ReactElement;
}

/** Shows the loading, failed and deleted states of a screen about one record. */
export function RecordLoader<Kind extends RecordKind>({
  kind,
  id,
  children,
}: RecordLoaderProps<Kind>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    data: record,
    isPending,
    isError,
    isSuccess,
    refetch,
  } = useRecordQuery(kind, ['get', id], records =>
    getTable(records, kind).get(id),
  );
  if (record) {
    return <Fragment key={id}>{children(record)}</Fragment>;
  }
  return (
    <Screen>
      {isPending && <LoadingState />}
      {isError && <LoadFailure onRetry={refetch} />}
      {isSuccess && (
        <EmptyState
          icon="trash-can-outline"
          message={t('records.missing')}
          action={{
            label: t('records.backToRecords'),
            onPress: navigation.goBack,
          }}
        />
      )}
    </Screen>
  );
}
