import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {MissionBlocker, MissionKind} from '../../models/mission';
import {SPACING} from '../../stylesheets';
import {Button, type ButtonProps} from '../generic/buttons/Button';
import {LockBadge} from '../generic/buttons/LockBadge';
import {AppText} from '../generic/display/AppText';
import {useServices} from '../generic/hooks/useServices';
import {useBoat} from './useBoat';
import {useMissionValue} from './useMissionValue';

interface MissionButtonProps extends Omit<ButtonProps, 'style'> {
  kind: MissionKind;
  /** A reason that lies in the mission itself, rather than in the boat's state. */
  ownBlocker?: MissionBlocker | null;
}

/** Starts a mission, or says why it cannot. A locked Autopilot or sonar leads to Activation. */
export function MissionButton({
  kind,
  ownBlocker,
  disabled,
  ...buttonProps
}: MissionButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deviceId = useBoat(boat => boat?.device.id);
  const lockedSonarId = useStore(useServices().sonar.store, ({source}) =>
    source?.access === 'locked' ? source.deviceId : null,
  );
  const boatBlocker = useMissionValue(missions => missions.getBlocker(kind));
  // `useBoatCommand` offers arming when the mission is started.
  const blocker =
    ownBlocker ?? (boatBlocker === 'notArmed' ? null : boatBlocker);
  if (blocker === 'locked' && deviceId) {
    return (
      <LockBadge
        deviceId={deviceId}
        feature="autopilot"
        label={buttonProps.label}
      />
    );
  }
  if (blocker === 'noSonar' && lockedSonarId) {
    return (
      <View style={styles.container}>
        <LockBadge deviceId={lockedSonarId} feature="sonar" />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('live.notices.sonarLocked')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <Button {...buttonProps} disabled={disabled || blocker !== null} />
      {blocker && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t(`autopilot.blockers.${blocker}`)}
        </AppText>
      )}
      {deviceId &&
        (blocker === 'unsafeSettings' || blocker === 'voltageOnly') && (
          <Button
            variant="text"
            label={t('autopilot.openBoatCheck')}
            onPress={() => navigation.navigate('BoatCheck', {deviceId})}
          />
        )}
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: SPACING.xs}});
