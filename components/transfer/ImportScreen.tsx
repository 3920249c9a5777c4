import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../generic/hooks/useServices';
import {Screen} from '../generic/layout/Screen';
import {EmptyState} from '../generic/states/EmptyState';
import {ImportIntro} from './ImportIntro';
import {ImportPreviewPage} from './ImportPreviewPage';
import {TaskProgress} from './TaskProgress';
import {useTransferTask} from './useTransferTask';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const {adapters, importer} = useServices();
  const reading = useTransferTask(async startTask => {
    const document = await adapters.documents.pick();
    return document && importer.createPreview(document, startTask());
  });
  const chooseFile = (): void => reading.start();

  if (reading.status) {
    return (
      <Screen>
        <TaskProgress
          label={t('transfer.import.reading')}
          status={reading.status}
        />
      </Screen>
    );
  }
  if (reading.errorText) {
    return (
      <Screen>
        <EmptyState
          icon="file-alert-outline"
          title={t('transfer.import.refusedTitle')}
          message={reading.errorText}
          action={{
            label: t('transfer.import.chooseAnother'),
            onPress: chooseFile,
          }}
        />
      </Screen>
    );
  }
  return reading.result ? (
    <ImportPreviewPage preview={reading.result} onChooseFile={chooseFile} />
  ) : (
    <ImportIntro onChooseFile={chooseFile} />
  );
}
