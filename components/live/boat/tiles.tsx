import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getFreshStatus} from '../../../services/connection/selectors';
import {useBoat} from '../../autopilot/useBoat';
import {useBoatCommand} from '../../autopilot/useBoatCommand';
import {useMissionValue} from '../../autopilot/useMissionValue';
import {useRequestReturn} from '../../autopilot/useRequestReturn';
import {OutputChannelsSheet} from '../../devices/outputs/OutputChannelsSheet';
import {useDevice} from '../../devices/useDevice';
import {useServices} from '../../generic/hooks/useServices';
import {useSaveSpotHere} from '../useSaveSpotHere';
import {ControlTile} from './ControlTile';
import {HoldTile} from './HoldTile';

interface TileProps {
  disabled: boolean;
}

export function LightsTile({disabled}: TileProps): ReactElement {
  const {t} = useTranslation();
  const {boatControls} = useServices();
  const runCommand = useBoatCommand();
  const isOn = useBoat(boat => getFreshStatus(boat)?.lightsOn ?? false);
  return (
    <ControlTile
      icon={isOn ? 'lightbulb-on' : 'lightbulb-outline'}
      label={t('live.boat.lights')}
      accessibilityLabel={t('live.boat.lights')}
      checked={isOn}
      fillColor={isOn ? 'accent' : null}
      disabled={disabled}
      onPress={() => runCommand(() => boatControls.setLights(!isOn))}
    />
  );
}

/** Arming takes a hold; disarming takes one tap. */
export function ArmingTile({disabled}: TileProps): ReactElement {
  const {t} = useTranslation();
  const {adapters, boatControls} = useServices();
  const runCommand = useBoatCommand();
  const isArmed = useBoat(boat => boat?.status?.armed === true);
  const setArmed = (armed: boolean): void =>
    runCommand(async () => {
      await boatControls.setArmed(armed);
      adapters.haptics.trigger('success');
    });
  return isArmed ? (
    <ControlTile
      icon="fan"
      label={t('live.arming.armed')}
      accessibilityLabel={t('live.arming.disarmLabel')}
      fillColor="warning"
      disabled={disabled}
      onPress={() => setArmed(false)}
    />
  ) : (
    <HoldTile
      icon="fan-off"
      label={t('live.arming.arm')}
      accessibilityLabel={t('live.arming.armLabel')}
      hint={t('live.arming.hint')}
      disabled={disabled}
      onHold={() => setArmed(true)}
    />
  );
}

export function ReturnTile({disabled}: TileProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deviceId = useBoat(boat => boat?.device.id);
  const blocker = useMissionValue(missions => missions.getBlocker('return'));
  const requestReturn = useRequestReturn();
  const label = t('autopilot.return.action');
  if (blocker === 'locked' && deviceId) {
    const feature = 'autopilot';
    return (
      <ControlTile
        isMuted
        icon="home-import-outline"
        badgeIcon="lock"
        label={label}
        accessibilityLabel={t('common.unlockFeature', {
          feature: t(`common.features.${feature}`),
        })}
        onPress={() => navigation.navigate('Activation', {deviceId, feature})}
      />
    );
  }
  return (
    <ControlTile
      icon="home-import-outline"
      label={label}
      accessibilityLabel={t('autopilot.return.accessibilityLabel')}
      isMuted={!disabled && blocker !== null}
      disabled={disabled}
      onPress={requestReturn}
    />
  );
}

export function SaveSpotTile(): ReactElement {
  const {t} = useTranslation();
  const saveSpotHere = useSaveSpotHere('boat');
  return (
    <ControlTile
      icon="map-marker-plus-outline"
      label={t('live.boat.saveSpot')}
      labelLineCount={2}
      accessibilityLabel={t('live.boat.saveSpotHere')}
      onPress={saveSpotHere}
    />
  );
}

export function FishTile({onPress}: {onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const label = t('catches.fish');
  return (
    <ControlTile
      icon="fish"
      label={label}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}

export function OutputSetupTile({deviceId}: {deviceId: string}): ReactElement {
  const {t} = useTranslation();
  const device = useDevice(deviceId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ControlTile
        icon="tune-variant"
        label={t('live.boat.setUpOutputs')}
        accessibilityLabel={t('live.boat.setUpOutputsLabel')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && device && (
        <OutputChannelsSheet
          device={device}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
