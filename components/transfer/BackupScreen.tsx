import type {TFunction} from 'i18next';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {
  createBackup,
  type BackupDestination,
  type BackupResult,
} from '../../services/transfer/backup/createBackup';
import {
  restoreBackup,
  type RestorePreview,
} from '../../services/transfer/backup/restoreBackup';
import {SPACING} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';
import {Illustration} from '../generic/display/Illustration';
import {useActiveOperation} from '../generic/hooks/useActiveOperation';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {Screen} from '../generic/layout/Screen';
import {useConfirm} from '../generic/overlays/useConfirm';
import {Banner} from '../generic/states/Banner';
import {RecordTotals} from './RecordTotals';
import {TaskProgress} from './TaskProgress';
import {getCountsText} from './transferText';
import {useTransferTask} from './useTransferTask';

const MIN_COLUMN_WIDTH = 280;

export function BackupScreen(): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {adapters, recorder} = services;
  const formatter = useFormatter();
  const {isShort, isTablet} = useLayout();
  const confirm = useConfirm();
  const blocker = useActiveOperation();
  const isRecording = useStore(recorder.store, state => state.scanId !== null);
  const [stage, setStage] = useState<'checking' | 'confirming' | 'restoring'>(
    'checking',
  );

  const confirmRestore = async (preview: RestorePreview): Promise<boolean> => {
    setStage('confirming');
    const isConfirmed = await confirm({
      title: t('transfer.backup.confirmTitle', {
        date: formatter.formatDateTime(preview.createdAt),
      }),
      message: getConfirmationText(t, preview),
      confirmLabel: t('transfer.backup.confirm'),
      destructive: true,
    });
    setStage(isConfirmed ? 'restoring' : 'confirming');
    return isConfirmed;
  };
  const backup = useTransferTask((startTask, destination: BackupDestination) =>
    createBackup(services, destination, startTask()),
  );
  const restore = useTransferTask(async startTask => {
    const document = await adapters.documents.pick();
    setStage('checking');
    return (
      document !== null &&
      restoreBackup(services, document, confirmRestore, startTask())
    );
  });
  const startBackup = (destination: BackupDestination): void => {
    restore.reset();
    backup.start(destination);
  };

  if (backup.status) {
    return (
      <Screen>
        <TaskProgress
          label={t('transfer.backup.writing')}
          status={backup.status}
        />
      </Screen>
    );
  }
  if (restore.status && stage !== 'confirming') {
    return (
      <Screen>
        <TaskProgress
          label={t(`transfer.backup.${stage}`)}
          status={restore.status}
        />
      </Screen>
    );
  }
  return (
    <Screen wide>
      {isTablet && (
        <View style={styles.illustration}>
          <Illustration icon="shield-check-outline" />
        </View>
      )}
      {blocker && (
        <Banner tone="warning" message={t(`transfer.errors.${blocker}`)} />
      )}
      {backup.result && <BackupBanner {...backup.result} />}
      {backup.errorText && <Banner tone="danger" message={backup.errorText} />}
      {restore.result && (
        <Banner tone="success" message={t('transfer.backup.restored')} />
      )}
      {restore.errorText && (
        <Banner
          tone="danger"
          title={t('transfer.backup.restoreFailedTitle')}
          message={restore.errorText}
        />
      )}
      {!isShort && <RecordTotals />}
      <View style={styles.columns}>
        <BackupAction
          icon="shield-check-outline"
          title={t('transfer.backup.createTitle')}
          message={t('transfer.backup.createMessage')}>
          <View style={styles.buttons}>
            <Button
              icon="content-save-outline"
              label={t('common.save')}
              disabled={isRecording}
              onPress={() => startBackup('storage')}
              style={styles.button}
            />
            <Button
              variant="secondary"
              icon="export-variant"
              label={t('transfer.backup.share')}
              disabled={isRecording}
              onPress={() => startBackup('shareSheet')}
              style={styles.button}
            />
          </View>
        </BackupAction>
        <BackupAction
          icon="backup-restore"
          title={t('transfer.backup.restoreTitle')}
          message={t('transfer.backup.restoreMessage')}>
          <Button
            variant="secondary"
            icon="folder-open-outline"
            label={t('transfer.backup.restore')}
            disabled={blocker !== null}
            onPress={() => {
              backup.reset();
              restore.start();
            }}
          />
        </BackupAction>
      </View>
      {isShort && <RecordTotals />}
    </Screen>
  );
}

function BackupBanner({missingFileCounts}: BackupResult): ReactElement {
  const {t} = useTranslation();
  const records = getCountsText(t, missingFileCounts);
  return records ? (
    <Banner
      tone="warning"
      title={t('transfer.backup.createdIncomplete')}
      message={t('transfer.backup.missingFiles', {records})}
    />
  ) : (
    <Banner tone="success" message={t('transfer.backup.created')} />
  );
}

/** The warnings come first, because the end of the text may need scrolling. */
function getConfirmationText(t: TFunction, preview: RestorePreview): string {
  const currentRecords = getCountsText(t, preview.currentCounts);
  const backupRecords =
    getCountsText(t, preview.backupCounts) || t('transfer.backup.settingsOnly');
  const missingRecords = getCountsText(t, preview.missingFileCounts);
  return [
    currentRecords
      ? t('transfer.backup.confirmLoss', {records: currentRecords})
      : t('transfer.backup.confirmSettings'),
    missingRecords &&
      t('transfer.backup.missingFiles', {records: missingRecords}),
    t('transfer.backup.confirmContents', {records: backupRecords}),
  ]
    .filter(Boolean)
    .join('\n\n');
}

interface BackupActionProps {
  icon: IconName;
  title: string;
  message: string;
}

function BackupAction({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<BackupActionProps>): ReactElement {
  // In a short window, the buttons precede the message to stay in view below a banner.
  const {isShort} = useLayout();
  return (
    <View style={styles.action}>
      <View style={styles.heading}>
        <Icon name={icon} color="accent" />
        <AppText
          variant={isShort ? 'strong' : 'heading'}
          accessibilityRole="header"
          style={styles.title}>
          {title}
        </AppText>
      </View>
      {isShort && children}
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {!isShort && children}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {alignItems: 'center', paddingVertical: 2 * SPACING.xl},
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xl},
  action: {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
  title: {flex: 1},
  message: {flexGrow: 1, marginBottom: SPACING.sm},
});
