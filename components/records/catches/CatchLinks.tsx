import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import type {RecordsScreenProps, StatisticsFilter} from '../../navigation';

/** Leads from the list of catches to their statistics and visits, with the list's filter. */
export function CatchLinks({waterId, year}: StatisticsFilter): ReactElement {
  const {t} = useTranslation();
  const navigation =
    useNavigation<RecordsScreenProps<'RecordList'>['navigation']>();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="chart-bar"
        label={t('catches.statistics.title')}
        onPress={() => navigation.navigate('Statistics', {waterId, year})}
      />
      <Button
        variant="secondary"
        icon="timeline-clock-outline"
        label={t('catches.visits.title')}
        onPress={() => navigation.navigate('VisitList', {waterId})}
      />
    </ButtonRow>
  );
}
