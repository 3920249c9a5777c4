import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../generic/EmptyState';
import {LoadingState} from '../generic/LoadingState';
import {Screen} from '../generic/Screen';
import {useRecordQuery} from '../generic/useRecordQuery';
import type {RecordKind} from '../navigation';
import {getTable, RECORD_KINDS, type RecordModels} from './recordKinds';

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
    refetch,
  } = useRecordQuery(kind, ['get', id], records =>
    getTable(records, kind).get(id),
  );
  if (record) {
    return <Fragment key={id}>{children(record)}</Fragment>;
  }
  return (
    <Screen>
      {isPending ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={RECORD_KINDS[kind].icon}
          message={t(isError ? 'common.loadFailed' : 'records.missing')}
          action={
            isError
              ? {label: t('common.retry'), onPress: refetch}
              : {label: t('records.backToRecords'), onPress: navigation.goBack}
          }
        />
      )}
    </Screen>
  );
}
