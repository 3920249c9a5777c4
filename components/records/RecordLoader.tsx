import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordModels} from '../../models/recordKinds';
import {getTable} from '../../services/database/Records';
import {Screen} from '../generic/layout/Screen';
import {EmptyState} from '../generic/states/EmptyState';
import {LoadingState} from '../generic/states/LoadingState';
import type {ListedKind} from '../navigation';
import {useRecordQuery} from '../queries/useRecordQuery';
import {LIST_DEFINITIONS} from './listDefinitions';

interface RecordLoaderProps<Kind extends ListedKind> {
  kind: Kind;
  id: string;
  children(record: RecordModels[Kind]): ReactElement;
}

/** Shows the loading, failed and deleted states of a screen about one record. */
export function RecordLoader<Kind extends ListedKind>({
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
          icon={LIST_DEFINITIONS[kind].icon}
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
