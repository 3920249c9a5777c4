import type {TFunction} from 'i18next';

import type {RecordingStopEvent} from '../../services/sonar/ScanRecorder';

function getEndMessage(
  t: TFunction,
  {reason, outcome, savedScanCount}: RecordingStopEvent,
): string {
  if (reason === 'disconnected') {
    return t('sonar.recording.disconnected');
  }
  if (savedScanCount > 1) {
    return t('sonar.recording.savedInParts', {number: savedScanCount});
  }
  return t(
    outcome === 'discarded'
      ? 'sonar.recording.savedFirstPart'
      : 'sonar.recording.saved',
  );
}

/** Null when there is nothing new to say, and for a storage failure, which is an alert. */
export function getRecordingMessage(
  t: TFunction,
  event: RecordingStopEvent,
  sourceName: string,
): string | null {
  const {reason, outcome, savedScanCount} = event;
  const appendDiscardNotice = (message: string): string =>
    outcome === 'discarded'
      ? `${message} ${t('sonar.recording.lastPartTooShort')}`
      : message;
  if (outcome === 'deferred') {
    return null;
  }
  switch (reason) {
    case 'user':
    case 'disconnected':
      if (savedScanCount === 0) {
        return outcome === 'discarded' ? t('sonar.recording.tooShort') : null;
      }
      return appendDiscardNotice(getEndMessage(t, event));
    case 'linkLost':
      // Said once, because a weak link drops again and again.
      return outcome === 'saved' && savedScanCount === 1
        ? t('sonar.recording.linkLost')
        : null;
    case 'sourceChanged':
    case 'sonarModeOff':
      return appendDiscardNotice(
        t(`sonar.recording.${reason}`, {name: sourceName}),
      );
    case 'diskFull':
    case 'writeFailed':
      return null;
  }
}
