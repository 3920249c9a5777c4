import {type ReactElement, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallow} from 'zustand/shallow';

import {hasParentKind} from '../../../models/recordKinds';
import type {RecordFilter} from '../../../services/database/RecordTable';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {NameSheet} from '../../generic/overlays/NameSheet';
import {LoadingState} from '../../generic/states/LoadingState';
import type {RecordsScreenProps} from '../../navigation';
import {ExportSheet} from '../../transfer/ExportSheet';
import {CatchListFooter} from '../catches/CatchListFooter';
import {LIST_DEFINITIONS} from '../listDefinitions';
import {LoadFailure} from '../LoadFailure';
import {FilterSheet} from './FilterSheet';
import {RecordListEmpty} from './RecordListEmpty';
import {RecordListFooter} from './RecordListFooter';
import {RecordListHeader} from './RecordListHeader';
import {RecordListItem} from './RecordListItem';
import {RecordListLayout} from './RecordListLayout';
import {TransferButtons} from './TransferButtons';
import {useListState} from './useListState';
import {useRecordPages} from './useRecordPages';

const NO_FILTER: RecordFilter = {
  search: '',
  waterId: undefined,
  spotId: undefined,
  year: undefined,
};

type SheetName = 'filter' | 'export' | 'newWater';

export function RecordListScreen({
  navigation,
  route,
}: RecordsScreenProps<'RecordList'>): ReactElement {
  const {t} = useTranslation();
  const {currentWater} = useServices();
  const [{kind, waterId, spotId, year, search, sort, comparedIds}, updateList] =
    useListState(route.params);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // A short screen has no room for the title row, so its buttons move into the navigation bar.
  const {isShort} = useLayout();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: isShort
        ? () => (
            <TransferButtons
              color="onNavigationBar"
              onExport={() => setOpenSheet('export')}
            />
          )
        : undefined,
    });
  }, [isShort, navigation]);

  const filter: RecordFilter = {
    search,
    waterId: hasParentKind(kind, 'waters') ? waterId : undefined,
    spotId,
    year: LIST_DEFINITIONS[kind].getDate ? year : undefined,
  };
  const query = {...filter, sort};
  const {items, totalCount, status, loadMore, retry} = useRecordPages(
    kind,
    query,
  );

  const selectRecord = (id: string): void => {
    if (comparedIds === null) {
      navigation.navigate(LIST_DEFINITIONS[kind].detailScreen, {
        id,
        query,
      });
    } else if (comparedIds.length === 0 || comparedIds[0] === id) {
      updateList({comparedIds: comparedIds.length === 0 ? [id] : []});
    } else {
      updateList({comparedIds: null});
      navigation.navigate('Compare', {scanIds: [comparedIds[0], id]});
    }
  };

  const emptyStates = {
    pending: <LoadingState />,
    error: <LoadFailure onRetry={retry} />,
    success: (
      <RecordListEmpty
        kind={kind}
        isFiltered={!shallow(filter, NO_FILTER)}
        onClearFilter={() => updateList(NO_FILTER)}
        onCreateWater={() => setOpenSheet('newWater')}
      />
    ),
  };

  const footer =
    kind === 'catches' ? (
      <CatchListFooter filter={filter} totalCount={totalCount} />
    ) : (
      <RecordListFooter
        kind={kind}
        totalCount={totalCount}
        isComparing={comparedIds !== null}
        onToggleComparing={() =>
          updateList({comparedIds: comparedIds ? null : []})
        }
        onCreateWater={() => setOpenSheet('newWater')}
      />
    );

  return (
    <>
      <RecordListLayout
        waterId={query.waterId}
        footer={totalCount > 0 && footer}
        data={items}
        renderItem={({item, index}) => (
          <RecordListItem
            kind={kind}
            record={item}
            previousRecord={items[index - 1]}
            isSortedByDate={sort === 'newest'}
            checked={comparedIds?.includes(item.id)}
            onPress={() => selectRecord(item.id)}
          />
        )}
        onEndReached={loadMore}
        controls={
          <RecordListHeader
            kind={kind}
            query={query}
            onKindChange={nextKind =>
              updateList({
                kind: nextKind,
                spotId: undefined,
                sort: 'newest',
                comparedIds: null,
              })
            }
            onQueryChange={updateList}
            onOpenSheet={setOpenSheet}
          />
        }
        ListEmptyComponent={emptyStates[status]}
      />
      {openSheet === 'filter' && (
        <FilterSheet
          kind={kind}
          query={query}
          onChange={updateList}
          onClose={closeSheet}
        />
      )}
      <ExportSheet
        scope={kind === 'catches' ? {type: 'catches', filter} : {type: 'all'}}
        visible={openSheet === 'export'}
        onClose={closeSheet}
      />
      {openSheet === 'newWater' && (
        <NameSheet
          title={t('records.waters.create')}
          initialName=""
          onSave={name => currentWater.create(name, null)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
