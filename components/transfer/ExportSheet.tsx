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
import {Icon} from '../generic/display/Icon';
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

/** `kinds` are the records that a format is made from. */
const FORMATS = {
  gpx: {
    icon: 'map-marker-path',
    kinds: ['spots', 'routes'],
    emptyReason: 'noSpots',
  },
  csv: {icon: 'table', kinds: ['scans'], emptyReason: 'noScans'},
  geojson: {icon: 'map-outline', kinds: ['scans'], emptyReason: 'noScans'},
  catchesCsv: {icon: 'fish', kinds: ['catches'], emptyReason: 'noCatches'},
} as const;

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
            icon={FORMATS[format].icon}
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
  contents: ScopeContents,
): {subtitle: string; disabled: boolean} {
  const {kinds, emptyReason} = FORMATS[format];
  const records = getCountsText(
    t,
    Object.fromEntries(kinds.map(kind => [kind, contents[kind].length])),
  );
  if (records === '') {
    return {subtitle: t(`transfer.export.${emptyReason}`), disabled: true};
  }
  return {
    subtitle: t(`transfer.export.${format}Hint`, {records}),
    disabled: false,
  };
}
