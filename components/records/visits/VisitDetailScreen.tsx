import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {
  getVisitFilter,
  type Visit,
  VISIT_TIMEOUT_HOURS,
} from '../../../models/visit';
import {SPACING} from '../../../stylesheets';
import {MISSING_VALUE} from '../../../translation/formatter';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {AppText} from '../../generic/display/AppText';
import {StatRow} from '../../generic/display/StatRow';
import {ValueRow} from '../../generic/display/ValueRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {Screen} from '../../generic/layout/Screen';
import {useConfirm} from '../../generic/overlays/useConfirm';
import type {RecordsScreenProps} from '../../navigation';
import {useCatchTotals} from '../../queries/useCatchTotals';
import {useRecord} from '../../queries/useRecord';
import {useScanLevel} from '../../queries/useScanLevel';
import {useWaterName} from '../../queries/useWaters';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';
import {describeLevel} from '../scans/scanText';
import {getVisitDurationText} from './getVisitDurationText';
import {Timeline} from './Timeline';
import {useVisitRecords} from './useVisitRecords';

export function VisitDetailScreen({
  route: {params},
}: RecordsScreenProps<'VisitDetail'>): ReactElement {
  return (
    <RecordPager kind="visits" params={params}>
      {visit => <VisitDetail visit={visit} />}
    </RecordPager>
  );
}

function VisitDetail({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {records} = useServices();
  const waterName = useWaterName(visit.waterId);
  const launchSite = useRecord('launchSites', visit.launchSiteId);
  const totals = useCatchTotals(getVisitFilter(visit));
  const [lastScan = null] = useVisitRecords(visit).scans;
  const level = useScanLevel(lastScan);
  const isUnfinished = visit.endedAt === null;
  const {isLandscape} = useLayout();
  const timeline = <Timeline visit={visit} />;
  return (
    <Screen
      title={waterName ?? t('catches.visits.visit')}
      aside={
        isLandscape && (
          <ScrollView contentContainerStyle={styles.timelinePane}>
            {timeline}
          </ScrollView>
        )
      }
      footer={isUnfinished && <VisitButtons visit={visit} />}>
      <StatRow
        stats={[
          {
            label: t('transfer.labels.catches', {
              count: totals?.catchCount ?? 0,
            }),
            value: totals
              ? formatter.formatNumber(totals.catchCount)
              : MISSING_VALUE,
          },
          {
            label: t('catches.statistics.total'),
            value: formatter.formatWeight(totals?.totalWeightKg ?? null),
          },
          {
            label: t(
              isUnfinished ? 'catches.visits.since' : 'records.scan.duration',
            ),
            value:
              getVisitDurationText(formatter, visit) ??
              formatter.formatTime(visit.startedAt),
          },
        ]}
      />
      {!isLandscape && timeline}
      {isUnfinished && (
        <AppText variant="detail" color="secondaryText">
          {t('catches.visits.timeoutHint', {hours: VISIT_TIMEOUT_HOURS})}
        </AppText>
      )}
      <View>
        {launchSite && (
          <ValueRow label={t('catches.swim')} value={launchSite.name} />
        )}
        {visit.waterTempC !== null && (
          <ValueRow
            label={t('catches.visits.temperature')}
            value={formatter.formatTemperature(visit.waterTempC)}
          />
        )}
        {lastScan && (
          <ValueRow
            label={t('records.scan.levelOffset')}
            value={describeLevel(t, formatter, level)}
          />
        )}
        <RecordActions
          name={`${t('catches.visits.visit')} ${formatter.formatDate(visit.startedAt)}`}
          deleteMessage={t('catches.visits.deleteMessage')}
          onDelete={() => records.visits.remove(visit.id)}
        />
      </View>
    </Screen>
  );
}

function VisitButtons({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const {catchLog, visits} = useServices();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const endVisit = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('catches.visits.endTitle'),
      message: t('catches.visits.endMessage'),
      confirmLabel: t('catches.visits.end'),
    });
    if (isConfirmed) {
      saveChange(() => visits.end(visit));
    }
  };
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('catches.visits.end')}
        onPress={endVisit}
      />
      <Button
        icon="fish"
        label={t('catches.fish')}
        onPress={() => catchLog.openDraft(null)}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({timelinePane: {padding: SPACING.lg}});
