import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CatchRecord} from '../../../models/catchRecord';
import type {CatchStatistics} from '../../../models/catchStatistics';
import {Columns} from '../../generic/layout/Columns';
import type {
  RecordsScreenProps,
  RecordsStackParams,
  StatisticsFilter,
} from '../../navigation';
import {DepthChart} from './DepthChart';
import {PersonalBests} from './PersonalBests';
import {RankingChart} from './RankingChart';
import {TimeCharts} from './TimeCharts';
import {TotalsCard} from './TotalsCard';

interface StatisticsChartsProps {
  statistics: CatchStatistics;
  personalBests: readonly CatchRecord[];
  filter: StatisticsFilter;
  isFiltered: boolean;
}

export function StatisticsCharts({
  statistics,
  personalBests,
  filter,
  isFiltered,
}: StatisticsChartsProps): ReactElement {
  const {t} = useTranslation();
  const navigation =
    useNavigation<RecordsScreenProps<'Statistics'>['navigation']>();
  const openList = (params: RecordsStackParams['RecordList']): void =>
    navigation.push('RecordList', {kind: 'catches', ...filter, ...params});
  return (
    <Columns>
      <>
        <TotalsCard
          totals={statistics.totals}
          onOpenList={() => openList({})}
        />
        <PersonalBests
          title={t(
            isFiltered
              ? 'catches.statistics.heaviestBySpecies'
              : 'catches.statistics.personalBests',
          )}
          records={personalBests}
          onSelect={id => navigation.push('CatchDetail', {id})}
        />
        <TimeCharts byHour={statistics.byHour} byMonth={statistics.byMonth} />
        <DepthChart counts={statistics.byDepth} />
      </>
      <>
        <RankingChart
          icon="map-marker"
          title={t('catches.statistics.bySpot')}
          groups={statistics.bySpot}
          onSelect={spotId => openList({spotId})}
        />
        <RankingChart
          icon="hook"
          title={t('catches.statistics.byBait')}
          groups={statistics.byBait}
        />
        <RankingChart
          icon="waves"
          title={t('catches.statistics.byWater')}
          groups={statistics.byWater}
          onSelect={waterId => openList({waterId})}
        />
        <RankingChart
          icon="fish"
          title={t('catches.statistics.bySpecies')}
          groups={statistics.bySpecies}
        />
      </>
    </Columns>
  );
}
