import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipRow} from '../../generic/forms/ChipRow';
import {useServices} from '../../generic/hooks/useServices';
import {Screen} from '../../generic/layout/Screen';
import {EmptyState} from '../../generic/states/EmptyState';
import {LoadingState} from '../../generic/states/LoadingState';
import type {RecordsScreenProps} from '../../navigation';
import {useValidFilter} from '../../queries/useRecord';
import {useWaters} from '../../queries/useWaters';
import {LoadFailure} from '../LoadFailure';
import {YearChips} from '../YearChips';
import {StatisticsCharts} from './StatisticsCharts';

export function StatisticsScreen({
  navigation,
  route,
}: RecordsScreenProps<'Statistics'>): ReactElement {
  const {t} = useTranslation();
  const {catches} = useServices().records;
  const waters = useWaters();
  const [chosenFilter, setFilter] = useState(route.params);
  const filter = useValidFilter(chosenFilter);
  const isFiltered = filter.waterId !== undefined || filter.year !== undefined;
  const {data, isPending, isError, refetch} = useQuery({
    queryKey: ['catches', 'statistics', filter],
    queryFn: async () => ({
      statistics: await catches.readStatistics(filter),
      personalBests: await catches.listPersonalBests(filter),
    }),
    placeholderData: keepPreviousData,
  });
  const isEmpty = data?.statistics.totals.catchCount === 0;

  if (isEmpty && !isFiltered) {
    return (
      <Screen>
        <EmptyState
          icon="chart-bar"
          message={t('catches.statistics.empty')}
          action={{
            label: t('catches.add'),
            onPress: () => navigation.navigate('CatchAdd'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen wide>
      <View>
        <YearChips
          kind="catches"
          year={filter.year}
          onChange={year => setFilter({...filter, year})}
        />
        {(waters.length > 1 || filter.waterId !== undefined) && (
          <ChipRow
            options={[
              {value: undefined, label: t('records.allWaters')},
              ...waters.map(({id, name}) => ({value: id, label: name})),
            ]}
            value={filter.waterId}
            onChange={waterId => setFilter({...filter, waterId})}
          />
        )}
      </View>
      {isPending && <LoadingState />}
      {isError && <LoadFailure onRetry={refetch} />}
      {isEmpty && (
        <EmptyState
          icon="magnify"
          message={t('records.noMatches')}
          action={{label: t('records.showAll'), onPress: () => setFilter({})}}
        />
      )}
      {data && !isEmpty && (
        <StatisticsCharts {...data} filter={filter} isFiltered={isFiltered} />
      )}
    </Screen>
  );
}
