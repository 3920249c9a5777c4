import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportOptions} from '../../services/transfer/import/commitImport';
import {resolveAreas} from '../../services/transfer/import/planAreas';
import type {ImportPlan} from '../../services/transfer/import/planImport';
import {summarizeTracks} from '../../services/transfer/import/summarizeTracks';
import {AppText} from '../generic/display/AppText';
import {StatRow, type Stat} from '../generic/display/StatRow';
import {useFormatter} from '../generic/hooks/useFormatter';

interface ImportFindingsProps {
  plan: ImportPlan;
  options: ImportOptions;
}

/** What an import would add. */
export function ImportFindings({
  plan,
  options: {areaKind, depthUnit, water},
}: ImportFindingsProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {soundingCount, interpolatedCount, minDepthM, maxDepthM} =
    summarizeTracks(plan.tracks, depthUnit);

  const counts = [
    {kind: 'spots', count: plan.spots.length},
    {kind: 'launchSites', count: plan.launchSites.length},
    {kind: 'routes', count: plan.routes.length},
    {kind: 'mapAreas', count: resolveAreas(plan.areas, areaKind).length},
    {kind: 'scans', count: plan.tracks.length},
    {kind: 'soundings', count: soundingCount + interpolatedCount},
  ] as const;
  const stats: Stat[] = counts
    .filter(({count}) => count > 0)
    .map(({kind, count}) => ({
      label: t(`transfer.labels.${kind}`, {count}),
      value: formatter.formatNumber(count),
    }));
  if (minDepthM !== null && maxDepthM !== null) {
    stats.push({
      label: t('transfer.labels.depthRange'),
      value: `${formatter.formatDepthValue(minDepthM)}–${formatter.formatDepth(maxDepthM)}`,
    });
  }

  const offsets = new Set(
    plan.tracks
      .filter(track => track.transducerOffsetM > 0)
      .map(track => formatter.formatDepth(track.transducerOffsetM)),
  );
  const notes = [
    plan.tracks.some(track => track.echoLog?.maxRangeM) &&
      t('importFormats.echoes'),
    plan.tracks.some(track => track.soundings.count === 0) &&
      t('importFormats.unmapped'),
    plan.tracks.some(track => track.sharedLevel) &&
      water.type === 'existing' &&
      t('sharing.importNote'),
    offsets.size > 0 &&
      t('importFormats.transducerOffset', {offset: [...offsets].join(' / ')}),
    interpolatedCount > 0 &&
      t('transfer.import.interpolated', {count: interpolatedCount}),
    plan.tracks.some(track => track.startedAt === null) &&
      t('transfer.import.undated'),
  ].filter(Boolean);
  return (
    <>
      <StatRow stats={stats} />
      {notes.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {notes.join('\n')}
        </AppText>
      )}
    </>
  );
}
