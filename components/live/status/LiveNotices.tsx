import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {type DeviceKind, hasCapability} from '../../../models/device';
import {isConnected} from '../../../services/connection/selectors';
import {useBoat} from '../../autopilot/useBoat';
import {useBoatCommand} from '../../autopilot/useBoatCommand';
import {useHasMission} from '../../autopilot/useHasMission';
import {useConnectionActions} from '../../devices/useConnectionActions';
import {useConfirm} from '../../generic/useConfirm';
import {useServices} from '../../generic/useServices';
import {useSettings} from '../../generic/useSettings';
import {useToast} from '../../generic/useToast';
import {Notice} from './Notice';

const LINK_STYLES = {
  connecting: {icon: 'sync', tone: 'accent'},
  lost: {icon: 'alert', tone: 'warning'},
  disconnected: {icon: 'link-off', tone: 'danger'},
} as const;

export function LiveNotices(): ReactElement {
  const sonarMode = useSettings(settings => settings.sonarMode);
  // During a mission the autopilot bar reports the boat's link.
  const hasMission = useHasMission();
  return (
    <>
      {!hasMission && <LinkNotice kind="boat" />}
      {sonarMode && <LinkNotice kind="sonar" />}
      <FailsafeNotice />
      {sonarMode && <SonarLockNotice />}
    </>
  );
}

function LinkNotice({kind}: {kind: DeviceKind}): ReactElement | null {
  const {t} = useTranslation();
  const {connections} = useServices();
  const {connect} = useConnectionActions();
  const connection = useStore(connections.store, ({[kind]: entry}) =>
    isConnected(entry) ? null : entry,
  );
  if (!connection || connection.state === 'connected') {
    return null;
  }
  const {state, device} = connection;
  const reconnect = {
    label: t('live.notices.reconnect'),
    onPress: () => connect(device),
  };
  return (
    <Notice
      {...LINK_STYLES[state]}
      message={t(`live.notices.${state}`, {name: device.name})}
      action={state === 'connecting' ? undefined : reconnect}
    />
  );
}

function FailsafeNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {boatControls} = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const runCommand = useBoatCommand();
  const isOff = useBoat(
    boat =>
      boat !== null &&
      isConnected(boat) &&
      hasCapability(boat.device, 'failsafe') &&
      boat.status?.failsafe === 'none',
  );
  if (!isOff) {
    return null;
  }
  const enableFailsafe = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('live.failsafe.title'),
      message: t('live.failsafe.message'),
      confirmLabel: t('live.failsafe.confirm'),
    });
    if (isConfirmed) {
      await boatControls.correctFindings([{code: 'linkFailsafeOff'}]);
      showToast(t('live.failsafe.enabled'));
    }
  };
  return (
    <Notice
      icon="shield-off-outline"
      tone="warning"
      message={t('live.failsafe.notice')}
      action={{
        label: t('live.failsafe.enable'),
        onPress: () => runCommand(enableFailsafe),
      }}
    />
  );
}

function SonarLockNotice(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const source = useStore(useServices().sonar.store, state => state.source);
  if (source?.access !== 'locked' || source.state !== 'connected') {
    return null;
  }
  const {deviceId} = source;
  return (
    <Notice
      icon="lock"
      tone="accent"
      message={t('live.notices.sonarLocked')}
      action={{
        label: t('live.notices.activate'),
        accessibilityLabel: t('common.unlockFeature', {
          feature: t('common.features.sonar'),
        }),
        onPress: () =>
          navigation.navigate('Activation', {deviceId, feature: 'sonar'}),
      }}
    />
  );
}
