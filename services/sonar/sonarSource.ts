import {
  getFeatureAccess,
  hasCapability,
  type DeviceKind,
  type FeatureAccess,
  type PositionSource,
} from '../../models/device';
import type {
  Connection,
  Connections,
  ConnectionState,
} from '../connection/types';

/** The device whose pings Live shows. */
export interface SonarSource {
  kind: DeviceKind;
  deviceId: string;
  deviceName: string;
  state: ConnectionState;
  access: FeatureAccess;
  hasEcho: boolean;
  hasFish: boolean;
  positionSource: PositionSource;
  transducerOffsetM: number;
}

/** A lost link counts, so that a brief loss does not switch the picture to another sonar. */
function isInUse({device, state}: Connection): boolean {
  return (
    getFeatureAccess(device, 'sonar') === 'active' &&
    (state === 'connected' || state === 'lost')
  );
}

/** Prefers the standalone sonar to the boat's built-in one. */
export function selectSonarSource({
  sonar,
  boat,
}: Connections): SonarSource | null {
  const candidates = [sonar, boat]
    .filter(connection => connection !== null)
    .filter(({device}) => hasCapability(device, 'sonar'));
  if (candidates.length === 0) {
    return null;
  }
  const {device, state} = candidates.find(isInUse) ?? candidates[0];
  return {
    kind: device.kind,
    deviceId: device.id,
    deviceName: device.name,
    state,
    access: getFeatureAccess(device, 'sonar'),
    hasEcho: hasCapability(device, 'echo'),
    hasFish: hasCapability(device, 'fish'),
    positionSource: device.positionSource,
    transducerOffsetM: device.transducerOffsetM,
  };
}

export function isSourceLive(source: SonarSource | null): boolean {
  return source?.state === 'connected' && source.access === 'active';
}
