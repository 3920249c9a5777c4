import type {Workload} from '../../models/background';
import {isUnderWay} from '../../models/boatStatus';
import {getDistanceM} from '../../models/geometry';
import type {BoatServices} from '../boat';
import type {DeviceServices} from '../connection';
import {getFreshStatus, getLinks} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {OperationServices} from '../operations';
import type {SonarServices} from '../sonar';
import {isSourceLive} from '../sonar/sonarSource';
import type {TransferServices} from '../transfer';

/** Covers a boat that lies on the bank beside Home, and the drift of its fix. */
const LAUNCH_AREA_RADIUS_M = 15;

export type BackgroundDependencies = CoreServices &
  DeviceServices &
  SonarServices &
  BoatServices &
  OperationServices &
  TransferServices;

/** Null without a boat, or without its position. */
export function isBoatAtHome({
  connections,
  home,
}: BackgroundDependencies): boolean | null {
  const {boat} = connections.store.getState();
  if (!boat?.lastPosition || boat.state === 'disconnected') {
    return null;
  }
  const {homePosition} = home.store.getState();
  return (
    homePosition !== null &&
    getDistanceM(boat.lastPosition, homePosition) <= LAUNCH_AREA_RADIUS_M
  );
}

/** The depth and fish alarms are disarmed on a boat at Home, where it is always shallow. */
export function isSonarAlarmArmed(
  dependencies: BackgroundDependencies,
): boolean {
  const {settings, sonar} = dependencies;
  const {depthAlarm, fishAlarm, sonarMode} = settings.store.getState();
  const {source} = sonar.store.getState();
  const isOnBoat = source?.kind === 'boat' || source?.positionSource === 'boat';
  return (
    sonarMode &&
    (depthAlarm || fishAlarm) &&
    isSourceLive(source) &&
    !(isOnBoat && isBoatAtHome(dependencies))
  );
}

export function getWorkload(dependencies: BackgroundDependencies): Workload {
  const {connections, getActiveOperation, recorder, workspace} = dependencies;
  const links = getLinks(connections.store.getState());
  const endpointTypes = links.map(({device}) => device.address.endpoint.type);
  const boatStatus = getFreshStatus(connections.store.getState().boat);
  const operation = getActiveOperation();
  const isTransferring = workspace.store.getState().isWorking;
  return {
    hasLink: links.length > 0,
    hasBluetoothLink: endpointTypes.includes('ble'),
    hasNetworkLink: endpointTypes.some(type => type !== 'ble'),
    operation: operation ?? (isTransferring ? 'transfer' : null),
    isBusy:
      isTransferring ||
      operation === 'firmwareUpdate' ||
      recorder.store.getState().scanId !== null ||
      (boatStatus !== null && isUnderWay(boatStatus)) ||
      isSonarAlarmArmed(dependencies),
    isBoatAway: operation === 'mission' || isBoatAtHome(dependencies) === false,
  };
}
