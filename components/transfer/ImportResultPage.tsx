import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportResult} from '../../services/transfer/import/commitImport';
import {Button} from '../generic/buttons/Button';
import {useOpenTab} from '../generic/hooks/useOpenTab';
import {Screen} from '../generic/layout/Screen';
import {Banner} from '../generic/states/Banner';
import {EmptyState} from '../generic/states/EmptyState';
import {getCountsText} from './transferText';

interface ImportResultPageProps {
  result: ImportResult;
  onChooseFile(): void;
}

export function ImportResultPage({
  result,
  onChooseFile,
}: ImportResultPageProps): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {spotCount, routeCount, areaCount, scanCount, soundingCount, waterId} =
    result;
  const records = getCountsText(t, {
    spots: spotCount,
    launchSites: result.launchSiteCount,
    routes: routeCount,
    mapAreas: areaCount,
    scans: scanCount,
    soundings: soundingCount,
  });
  const otherKind = routeCount > 0 ? 'routes' : 'scans';
  const action = waterId
    ? {
        label: t('transfer.import.showOnMap'),
        onPress: () =>
          openTab('MapTab', {screen: 'MapOverview', params: {waterId}}),
      }
    : {
        label: t('transfer.import.showRecords'),
        onPress: () =>
          openTab('RecordsTab', {
            screen: 'RecordList',
            params: {kind: spotCount > 0 ? 'spots' : otherKind},
          }),
      };
  return (
    <Screen>
      {result.isShorelineOmitted && (
        <Banner message={t('sharing.shorelineOmitted')} />
      )}
      <EmptyState
        icon="check"
        title={t('transfer.import.doneTitle')}
        message={t('transfer.import.done', {records})}
        action={action}>
        <Button
          variant="text"
          label={t('transfer.import.importAnother')}
          onPress={onChooseFile}
        />
      </EmptyState>
    </Screen>
  );
}
