import {useQuery} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EXPORT_FORMATS,
  type ExportFormat,
} from '../../services/transfer/export/ExportService';
import type {
  ExportScope,
  ScopeContents,
} from '../../services/transfer/export/loadScope';
import {Icon, type IconName} from '../generic/display/Icon';
import {useServices} from '../generic/hooks/useServices';
import {ListRow} from '../generic/layout/ListRow';
import {Section} from '../generic/layout/Section';
import {Sheet} from '../generic/overlays/Sheet';
import {useToast} from '../generic/overlays/useToast';
import {Banner} from '../generic/states/Banner';
import {LoadingState} from '../generic/states/LoadingState';
import {TaskProgress} from './TaskProgress';
import {getCountsText} from './transferText';
import {useTransferTask} from './useTransferTask';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  gpx: 'map-marker-path',
  csv: 'table',
  geojson: 'map-outline',
};

interface ExportSheetProps {
  scope: ExportScope;
  visible: boolean;
  onClose(): void;
}

/** Offers the formats that suit `scope`. Closing it cancels a running export. */
export function ExportSheet({
  scope,
  visible,
  onClose,
}: ExportSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('transfer.export.title')}
      onClose={onClose}>
      <ExportChoices scope={scope} onClose={onClose} />
    </Sheet>
  );
}

function ExportChoices({
  scope,
  onClose,
}: Omit<ExportSheetProps, 'visible'>): ReactElement {
  const {t} = useTranslation();
  const {exporter} = useServices();
  const showToast = useToast();
  // It spans several tables, so it is read again each time that the sheet opens.
  const contents = useQuery({
    queryKey: ['exportScope', scope],
    queryFn: () => exporter.loadScope(scope),
    gcTime: 0,
  });
  const sharing = useTransferTask(async (startTask, format: ExportFormat) => {
    const result = await exporter.share(scope, format, startTask());
    if (result.unreadableScanCount > 0) {
      const count = result.unreadableScanCount;
      showToast(t('transfer.export.unreadableScans', {count}));
    }
    if (result.isShared) {
      onClose();
    }
  });

  if (sharing.status) {
    return (
      <TaskProgress
        label={t('transfer.export.writing')}
        status={sharing.status}
      />
    );
  }
  if (contents.isError) {
    return <Banner tone="danger" message={t('common.loadFailed')} />;
  }
  if (!contents.data) {
    return <LoadingState />;
  }
  return (
    <>
      {sharing.errorText && (
        <Banner tone="danger" message={sharing.errorText} />
      )}
      <Section>
        {EXPORT_FORMATS[scope.type].map(format => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`transfer.export.${format}`)}
            {...describeFormat(t, format, contents.data)}
            trailing={
              <Icon name="share-variant-outline" color="secondaryText" />
            }
            onPress={() => sharing.start(format)}
          />
        ))}
      </Section>
    </>
  );
}

function describeFormat(
  t: TFunction,
  format: ExportFormat,
  {spots, routes, scans}: ScopeContents,
): {subtitle: string; disabled: boolean} {
  const records = getCountsText(
    t,
    format === 'gpx'
      ? {spots: spots.length, routes: routes.length}
      : {scans: scans.length},
  );
  if (records === '') {
    const reason = format === 'gpx' ? 'noSpots' : 'noScans';
    return {subtitle: t(`transfer.export.${reason}`), disabled: true};
  }
  return {
    subtitle: t(`transfer.export.${format}Hint`, {records}),
    disabled: false,
  };
}
