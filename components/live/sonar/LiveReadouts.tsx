import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getReading} from '../../../models/ping';
import {ReadoutChip} from '../../echogram/ReadoutChip';
import {Readouts} from '../../echogram/Readouts';
import {useServices} from '../../generic/useServices';
import {useDepthAnnouncements} from './useDepthAnnouncements';

export function LiveReadouts(): ReactElement {
  const {t} = useTranslation();
  const {depthM, tempC, speedMps, isReceiving} = useStore(
    useServices().sonar.store,
  );
  useDepthAnnouncements(depthM);
  return (
    <Readouts depthM={depthM} tempC={tempC} speedMps={speedMps}>
      {isReceiving && depthM === null && (
        <ReadoutChip icon="magnify" text={t('sonar.noBottom')} />
      )}
    </Readouts>
  );
}

/** The ping under the cursor, labelled so that it is not taken for a live reading. */
export function PausedReadouts({
  transducerOffsetM,
}: {
  transducerOffsetM: number;
}): ReactElement {
  const {t} = useTranslation();
  const {history} = useServices().sonar;
  const ping = useStore(history.store, state => state.cursorPing);
  const {depthM, tempC} = getReading(ping, transducerOffsetM);
  useDepthAnnouncements(depthM);
  return (
    <Readouts depthM={depthM} tempC={tempC}>
      <ReadoutChip icon="pause" color="warning" text={t('sonar.paused')} />
      <ReadoutChip icon="gesture-tap" text={t('sonar.pausedHint')} />
    </Readouts>
  );
}
