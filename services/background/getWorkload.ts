import type {Workload} from '../../models/background';
import {getDistanceM} from '../../models/geometry';
import type {BoatServices} from '../boat';
import type {DeviceServices} from '../connection';
import {getLinks} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {OperationServices} from '../operations';
import type {SonarServices} from '../sonar';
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

export function getWorkload(dependencies: BackgroundDependencies): Workload {
  const {connections, getActiveOperation, settings, sonar, workspace} =
    dependencies;
  const links = getLinks(connections.store.getState());
  const endpointTypes = links.map(({device}) => device.address.endpoint.type);
  const {depthAlarm, fishAlarm, sonarMode} = settings.store.getState();
  const hasSonarAlarm =
    sonarMode &&
    (depthAlarm || fishAlarm) &&
    sonar.store.getState().source?.access === 'active';
  const isAtHome = isBoatAtHome(dependencies);
  return {
    hasLink: links.length > 0,
    hasBluetoothLink: endpointTypes.includes('ble'),
    hasNetworkLink: endpointTypes.some(type => type !== 'ble'),
    isRetrying: links[0]?.state === 'lost',
    operation:
      getActiveOperation() ??
      (workspace.store.getState().isWorking ? 'transfer' : null),
    isMonitoring: isAtHome === null ? hasSonarAlarm : !isAtHome,
  };
}
