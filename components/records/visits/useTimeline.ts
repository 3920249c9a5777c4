import {useNavigation} from '@react-navigation/native';
import {sort} from 'd3-array';
import {useTranslation} from 'react-i18next';

import {isCast, mergeHopperDrops} from '../../../models/baitDrop';
import type {Visit} from '../../../models/visit';
import {getCatchTitle} from '../../catches/catchText';
import type {IconName} from '../../generic/display/Icon';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import type {RecordsScreenProps} from '../../navigation';
import {getScanDurationMs} from '../scans/scanText';
import {useVisitRecords} from './useVisitRecords';

export interface TimelineEntry {
  id: string;
  time: string;
  icon: IconName;
  title: string;
  detail?: string;
  rodNumber?: number | null;
  spotId?: string | null;
  isHighlighted?: boolean;
  onPress?(): void;
}

/** What happened during a visit, oldest first. */
export function useTimeline(visit: Visit): TimelineEntry[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation =
    useNavigation<RecordsScreenProps<'VisitDetail'>['navigation']>();
  const records = useVisitRecords(visit);
  const scans = records.scans.map<TimelineEntry>(scan => ({
    id: scan.id,
    time: scan.startedAt,
    icon: 'radar',
    title: scan.name || t('catches.visits.scan'),
    detail:
      scan.endedAt === null
        ? t('records.scan.recording')
        : formatter.formatHoursAndMinutes(getScanDurationMs(scan)),
    onPress: () => navigation.push('ScanDetail', {id: scan.id}),
  }));
  const drops = mergeHopperDrops(records.baitDrops).map<TimelineEntry>(
    drop => ({
      id: drop.id,
      time: drop.releasedAt,
      icon: isCast(drop) ? 'hook' : 'grain',
      title: t(isCast(drop) ? 'rods.markCast' : 'catches.visits.baitReleased'),
      rodNumber: drop.rodNumber,
      spotId: drop.spotId,
    }),
  );
  const catches = records.catches.map<TimelineEntry>(record => ({
    id: record.id,
    time: record.caughtAt,
    icon: 'fish',
    title: joinDetails(
      getCatchTitle(t, record),
      record.weightKg !== null && formatter.formatWeight(record.weightKg),
    ),
    detail: record.bait,
    rodNumber: record.rodNumber,
    spotId: record.spotId,
    isHighlighted: true,
    onPress: () => navigation.push('CatchDetail', {id: record.id}),
  }));
  const entries: TimelineEntry[] = [
    {
      id: 'start',
      time: visit.startedAt,
      icon: 'flag-outline',
      title: t('catches.visits.started'),
    },
    ...sort([...scans, ...drops, ...catches], entry => entry.time),
  ];
  if (visit.endedAt !== null) {
    entries.push({
      id: 'end',
      time: visit.endedAt,
      icon: 'flag-checkered',
      title: t('catches.visits.ended'),
    });
  }
  return entries;
}
