import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CatchStatistics} from '../../../models/catchStatistics';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {findPeakName} from './bars';
import {ChartCard} from './ChartCard';
import {ColumnChart} from './ColumnChart';

const LABELLED_HOURS = [0, 6, 12, 18];

export function TimeCharts({
  byHour,
  byMonth,
}: Pick<CatchStatistics, 'byHour' | 'byMonth'>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const hours = byHour.map((catchCount, hour) => ({
    name: formatter.formatHour(hour),
    catchCount,
  }));
  const months = byMonth.map((catchCount, monthIndex) => ({
    name: formatter.formatMonthName(monthIndex),
    catchCount,
  }));
  return (
    <>
      <ChartCard
        icon="clock-outline"
        title={t('catches.statistics.byHour')}
        peakName={findPeakName(hours)}>
        <ColumnChart
          bars={hours}
          axisLabels={LABELLED_HOURS.map(hour => hours[hour].name)}
        />
      </ChartCard>
      <ChartCard
        icon="calendar-month-outline"
        title={t('catches.statistics.byMonth')}
        peakName={findPeakName(months)}>
        <ColumnChart
          bars={months}
          axisLabels={months.map(({name}) => name[0].toUpperCase())}
        />
      </ChartCard>
    </>
  );
}
