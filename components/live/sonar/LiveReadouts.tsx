import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {Box} from '../../../models/labelLayout';
import {getReading} from '../../../models/ping';
import {createThemedStyles, withOpacity} from '../../../stylesheets';
import {ReadoutChip} from '../../echogram/ReadoutChip';
import {Readouts} from '../../echogram/Readouts';
import {useAnnouncement} from '../../generic/hooks/useAnnouncement';
import {useServices} from '../../generic/hooks/useServices';
import {useDepthAnnouncements} from './useDepthAnnouncements';

/** Dims a picture that has stopped, so that it never looks live. */
export function StoppedScrim(): ReactElement {
  return <View style={useStyles().scrim} />;
}

export function LiveReadouts({
  isConnected,
  onBoxesChange,
  children,
}: PropsWithChildren<{
  isConnected: boolean;
  onBoxesChange(readoutBoxes: Box[]): void;
}>): ReactElement {
  const {t} = useTranslation();
  const {depthM, tempC, speedMps, weedHeightM, isReceiving} = useStore(
    useServices().sonar.store,
  );
  useDepthAnnouncements(depthM);
  return (
    <>
      {!isReceiving && <StoppedScrim />}
      <Readouts
        statusChip={
          isReceiving ? (
            depthM === null && (
              <ReadoutChip icon="magnify" text={t('sonar.noBottom')} />
            )
          ) : (
            <NoSignalChip isConnected={isConnected} />
          )
        }
        onBoxesChange={onBoxesChange}
        depthM={depthM}
        tempC={tempC}
        speedMps={speedMps}
        weedHeightM={weedHeightM}>
        {children}
      </Readouts>
    </>
  );
}

function NoSignalChip({isConnected}: {isConnected: boolean}): ReactElement {
  const {t} = useTranslation();
  const text = t(
    isConnected ? 'sonar.states.waiting' : 'sonar.states.noSignal',
  );
  useAnnouncement(useIsFocused() ? text : null);
  return (
    <ReadoutChip
      icon={isConnected ? 'waves' : 'access-point-off'}
      color={isConnected ? 'text' : 'warning'}
      text={text}
    />
  );
}

/** The ping under the cursor, labelled so that it is not taken for a live reading. */
export function PausedReadouts({
  transducerOffsetM,
  onBoxesChange,
}: {
  transducerOffsetM: number;
  onBoxesChange(readoutBoxes: Box[]): void;
}): ReactElement {
  const {t} = useTranslation();
  const {history} = useServices().sonar;
  const ping = useStore(history.store, state => state.cursorPing);
  const {depthM, tempC} = getReading(ping, transducerOffsetM);
  useDepthAnnouncements(depthM);
  return (
    <Readouts
      onBoxesChange={onBoxesChange}
      depthM={depthM}
      tempC={tempC}
      weedHeightM={ping?.weed?.heightM}>
      <ReadoutChip icon="pause" color="warning" text={t('sonar.paused')} />
      <ReadoutChip icon="gesture-tap" text={t('sonar.pausedHint')} />
    </Readouts>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: withOpacity(colors.background, 0.68),
    pointerEvents: 'none',
  },
}));
