import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {DeviceKind} from '../../../models/device';
import {
  getLinkState,
  isConnected,
} from '../../../services/connection/selectors';
import {useBoat} from '../../autopilot/useBoat';
import {useHasMission} from '../../autopilot/useHasMission';
import {useConnectionActions} from '../../devices/useConnectionActions';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {BoatCheckNotice} from './BoatCheckNotice';
import {Notice} from './Notice';
import {RestrictionNote} from './RestrictionNote';

const LINK_STYLES = {
  connecting: {icon: 'sync', tone: 'accent'},
  lost: {icon: 'alert', tone: 'warning'},
  disconnected: {icon: 'link-off', tone: 'danger'},
} as const;

export function LiveNotices(): ReactElement {
  const sonarMode = useSettings(settings => settings.sonarMode);
  // During a mission the autopilot bar reports the boat's link.
  const hasMission = useHasMission();
  const boatId = useBoat(boat => boat?.device.id);
  return (
    <>
      <RestrictionNote />
      {!hasMission && <LinkNotice kind="boat" />}
      {sonarMode && <LinkNotice kind="sonar" />}
      {boatId && <BoatCheckNotice key={boatId} deviceId={boatId} />}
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
  const {state, failure} = getLinkState(connection);
  if (!connection || state === 'connected') {
    return null;
  }
  const {device} = connection;
  const messageKey = failure === 'bluetoothOff' ? failure : state;
  const reconnect = {
    label: t('live.notices.reconnect'),
    onPress: () => connect(device),
  };
  return (
    <Notice
      {...LINK_STYLES[state]}
      message={t(`live.notices.${messageKey}`, {name: device.name})}
      action={state === 'connecting' ? undefined : reconnect}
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
