import type {DeviceKind} from '../../models/device';
import type {Position} from '../../models/position';
import type {DeviceServices} from '../connection';
import {getFreshPosition} from '../connection/selectors';
import type {SonarServices} from '../sonar';

export interface DeviceSpot {
  position: Position;
  depthM: number | null;
  source: 'boat' | 'sonar' | 'phone';
}

type Dependencies = Pick<DeviceServices, 'connections'> &
  Pick<SonarServices, 'sonar'>;

function readSonarSpot({sonar}: Dependencies): DeviceSpot | null {
  const {source} = sonar.store.getState();
  const {position, depthM} = sonar.getReading();
  if (!source || !position) {
    return null;
  }
  const {kind, positionSource} = source;
  return {
    position,
    depthM,
    source: positionSource === 'own' ? kind : positionSource,
  };
}

/**
 * Where the boat and the sonar are now, `preferredKind` first: one spot for each receiver with a fresh fix.
 * A depth is given only with the position at which it was measured.
 */
export function readDeviceSpots(
  dependencies: Dependencies,
  preferredKind: DeviceKind,
): DeviceSpot[] {
  const sonarSpot = readSonarSpot(dependencies);
  if (sonarSpot?.source === 'boat') {
    return [sonarSpot];
  }
  const {boat} = dependencies.connections.store.getState();
  const position = getFreshPosition(boat);
  const boatSpot: DeviceSpot | null = position && {
    position,
    depthM: null,
    source: 'boat',
  };
  const spots =
    preferredKind === 'boat' ? [boatSpot, sonarSpot] : [sonarSpot, boatSpot];
  return spots.filter(spot => spot !== null);
}
