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
 * Where the boat or the sonar is now; null when neither has a fresh fix.
 * A depth is given only with the position at which it was measured.
 */
export function readDeviceSpot(
  dependencies: Dependencies,
  preferredKind: DeviceKind,
): DeviceSpot | null {
  const sonarSpot = readSonarSpot(dependencies);
  if (sonarSpot && (preferredKind === 'sonar' || sonarSpot.source === 'boat')) {
    return sonarSpot;
  }
  const {boat} = dependencies.connections.store.getState();
  const position = getFreshPosition(boat);
  return position ? {position, depthM: null, source: 'boat'} : sonarSpot;
}
