import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ImportPreview} from '../../services/transfer/import/ImportService';
import {useServices} from '../generic/hooks/useServices';
import {Screen} from '../generic/layout/Screen';
import {EmptyState} from '../generic/states/EmptyState';
import type {RootScreenProps} from '../navigation';
import {ImportIntro} from './ImportIntro';
import {ImportPreviewPage} from './ImportPreviewPage';
import {TaskProgress} from './TaskProgress';
import {useTransferTask} from './useTransferTask';

export function ImportScreen({route}: RootScreenProps<'Import'>): ReactElement {
  const {t} = useTranslation();
  const {adapters, importer} = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const reading = useTransferTask(async (startTask, url: string | null) => {
    const documents =
      url === null
        ? await adapters.documents.pickMany()
        : adapters.documents.getOpenedDocuments(url);
    if (documents.length > 0) {
      setPreview(await importer.createPreview(documents, startTask()));
    }
  });
  const chooseFile = (): void => reading.start(null);

  const documentUrl = route.params?.documentUrl;
  const readOpenedDocument = useEffectEvent(reading.start);
  useEffect(() => {
    if (documentUrl) {
      readOpenedDocument(documentUrl);
    }
  }, [documentUrl]);
  useEffect(
    () => (preview ? () => void importer.discard(preview) : undefined),
    [importer, preview],
  );

  const isCovered = reading.status !== null || reading.errorText !== null;
  return (
    <>
      {reading.status && (
        <Screen>
          <TaskProgress
            label={t('transfer.import.reading')}
            status={reading.status}
          />
        </Screen>
      )}
      {reading.errorText !== null && (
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
      )}
      {/* It stays mounted, so that its choices survive a change of file that is cancelled. */}
      {preview && (
        <View style={isCovered ? styles.hidden : styles.page}>
          <ImportPreviewPage
            key={preview.sourceDirectory}
            preview={preview}
            onChooseFile={chooseFile}
          />
        </View>
      )}
      {!preview && !isCovered && <ImportIntro onChooseFile={chooseFile} />}
    </>
  );
}

const styles = StyleSheet.create({page: {flex: 1}, hidden: {display: 'none'}});
