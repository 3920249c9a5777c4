import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {Mission} from '../../models/mission';
import {findConnection} from '../../services/connection/selectors';
import {createThemedStyles, SPACING} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {ProgressBar} from '../generic/ProgressBar';
import {useAnnouncement} from '../generic/useAnnouncement';
import {useConfirm} from '../generic/useConfirm';
import {useFormat} from '../generic/useFormat';
import {useServices} from '../generic/useServices';
import {BarButton} from './BarButton';
import {LostLinkMessage} from './LostLinkMessage';
import {getMissionTitle, getRemainingText} from './missionText';
import {useBoatCommand} from './useBoatCommand';

export function AutopilotBar(): ReactElement | null {
  const {autopilot} = useServices();
  const mission = useStore(autopilot.store, state => state.mission);
  return mission && <MissionBar mission={mission} />;
}

function MissionBar({mission}: {mission: Mission}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {autopilot, connections} = useServices();
  const phase = useStore(autopilot.store, state => state.phase);
  const boat = useStore(connections.store, state =>
    findConnection(state, mission.deviceId),
  );
  const linkState = boat?.state ?? 'disconnected';
  const isLinkDown = linkState !== 'connected';
  const isStopping = phase === 'stopping';
  return (
    <View style={styles.bar}>
      <View style={isLinkDown ? styles.lostSummary : styles.summary}>
        {isLinkDown ? (
          <LostLinkMessage
            lastStatus={boat?.status ?? null}
            isStopPending={isStopping}
          />
        ) : (
          <MissionSummary mission={mission} />
        )}
      </View>
      <View style={[styles.actions, isLinkDown && styles.lostActions]}>
        {linkState === 'disconnected' && <DisconnectedActions />}
        {!isLinkDown && (phase === 'running' || phase === 'paused') && (
          <PauseButton isPaused={phase === 'paused'} />
        )}
        <BarButton
          isDanger
          icon="stop"
          label={t(isStopping ? 'autopilot.stopping' : 'autopilot.stop')}
          onPress={() => autopilot.stop()}
        />
      </View>
    </View>
  );
}

function MissionSummary({mission}: {mission: Mission}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {phase, progress} = useStore(useServices().autopilot.store);
  const title = getMissionTitle(t, mission, phase, progress);
  useAnnouncement(title);
  return (
    <>
      <AppText variant="label" numberOfLines={progress ? 1 : 2}>
        {title}
      </AppText>
      {progress && (
        <>
          <ProgressBar
            progress={progress.fraction}
            accessibilityLabel={t('autopilot.progress')}
          />
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {getRemainingText(t, format, progress)}
          </AppText>
        </>
      )}
    </>
  );
}

function PauseButton({isPaused}: {isPaused: boolean}): ReactElement {
  const {t} = useTranslation();
  const {autopilot} = useServices();
  const runCommand = useBoatCommand();
  return (
    <BarButton
      isIconOnly
      icon={isPaused ? 'play' : 'pause'}
      label={t(isPaused ? 'autopilot.resume' : 'autopilot.pause')}
      onPress={() =>
        runCommand(() => (isPaused ? autopilot.resume() : autopilot.pause()))
      }
    />
  );
}

function DisconnectedActions(): ReactElement {
  const {t} = useTranslation();
  const {autopilot, boatSession} = useServices();
  const confirm = useConfirm();
  const dismissBar = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('autopilot.lost.dismissTitle'),
      message: t('autopilot.lost.dismissMessage'),
      confirmLabel: t('autopilot.lost.dismiss'),
    });
    if (isConfirmed) {
      autopilot.dismiss();
    }
  };
  return (
    <>
      <BarButton
        isIconOnly
        icon="close"
        label={t('autopilot.lost.dismiss')}
        onPress={dismissBar}
      />
      <BarButton
        label={t('autopilot.reconnect')}
        onPress={() => boatSession.reconnect()}
      />
    </>
  );
}

const useStyles = createThemedStyles(() => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  summary: {flex: 1, gap: SPACING.xs},
  // The message takes the spare width beside the buttons, or a row of its own on a narrow screen.
  lostSummary: {flexGrow: 99, flexBasis: 180},
  actions: {flexDirection: 'row', gap: SPACING.sm},
  lostActions: {flexGrow: 1, maxWidth: '100%'},
}));
