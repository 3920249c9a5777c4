import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {isOnMission, type OpenMissionState} from '../../models/missionState';
import type {Connection} from '../../services/connection/types';
import {SPACING} from '../../stylesheets';
import {useConnectionActions} from '../devices/useConnectionActions';
import {useConnection, useDevice} from '../devices/useDevice';
import {useServices} from '../generic/hooks/useServices';
import {useConfirm} from '../generic/overlays/useConfirm';
import {BarButton} from './BarButton';
import {LostLinkMessage} from './LostLinkMessage';
import {MissionSummary} from './MissionSummary';
import {useBoatCommand} from './useBoatCommand';

/** One row with Stop for each boat that is on a mission. */
export function AutopilotBar(): ReactElement {
  const {states} = useStore(useServices().autopilot.store);
  return (
    <>
      {states.filter(isOnMission).map(state => (
        <MissionRow key={state.deviceId} state={state} />
      ))}
    </>
  );
}

function MissionRow({state}: {state: OpenMissionState}): ReactElement {
  const {deviceId, phase} = state;
  const linkState = useConnection(deviceId)?.state ?? 'disconnected';
  const isLinkDown = linkState !== 'connected';
  return (
    <View style={styles.row}>
      <View style={isLinkDown ? styles.lostSummary : styles.summary}>
        {isLinkDown ? (
          <LostLinkMessage state={state} />
        ) : (
          <MissionSummary state={state} />
        )}
      </View>
      <MissionButtons {...{deviceId, linkState, phase}} />
    </View>
  );
}

interface MissionButtonsProps extends Pick<
  OpenMissionState,
  'deviceId' | 'phase'
> {
  linkState: Connection['state'];
}

/** Memoised, because each status renders the row. */
const MissionButtons = memo(function MissionButtons({
  deviceId,
  linkState,
  phase,
}: MissionButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {autopilot} = useServices();
  const isLinkDown = linkState !== 'connected';
  return (
    <View style={[styles.actions, isLinkDown && styles.lostActions]}>
      {isLinkDown && <DismissButton deviceId={deviceId} />}
      {linkState === 'disconnected' && <ReconnectButton deviceId={deviceId} />}
      {(phase === 'running' || phase === 'paused') && (
        <PauseButton isPaused={phase === 'paused'} />
      )}
      <BarButton
        isDanger
        icon="stop"
        label={t(
          phase === 'stopping' ? 'autopilot.stopping' : 'autopilot.stop',
        )}
        onPress={() => autopilot.stop(deviceId)}
      />
    </View>
  );
});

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

function ReconnectButton({deviceId}: {deviceId: string}): ReactElement {
  const {t} = useTranslation();
  const {connect} = useConnectionActions();
  const device = useDevice(deviceId);
  return (
    <BarButton
      label={t('autopilot.reconnect')}
      onPress={() => device && connect(device)}
    />
  );
}

function DismissButton({deviceId}: {deviceId: string}): ReactElement {
  const {t} = useTranslation();
  const {autopilot} = useServices();
  const confirm = useConfirm();
  const dismissBar = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('autopilot.lost.dismissTitle'),
      message: t('autopilot.lost.dismissMessage'),
      confirmLabel: t('autopilot.lost.dismiss'),
    });
    if (isConfirmed) {
      autopilot.dispatch({type: 'dismissed'}, deviceId);
    }
  };
  return (
    <BarButton
      isIconOnly
      icon="close"
      label={t('autopilot.lost.dismiss')}
      onPress={dismissBar}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  summary: {flex: 1, gap: SPACING.xs},
  // The message takes the spare width beside the buttons, or a row of its own on a narrow screen.
  lostSummary: {flexGrow: 99, flexBasis: 220},
  actions: {flexDirection: 'row', gap: SPACING.sm},
  lostActions: {flexGrow: 1, maxWidth: '100%'},
});
