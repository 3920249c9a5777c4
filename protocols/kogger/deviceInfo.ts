import type {DeviceAddress, DeviceInfo} from '../../models/device';
import {getEndpointId} from '../getEndpointId';

const UNPROGRAMMED_SERIAL_NUMBERS = [0, 0xffffffff];

const MODEL_BY_BOARD_ID = new Map([
  [1, 'Kogger 2D-Enhanced'],
  [3, 'Kogger 2D-Base'],
  [4, 'Kogger 2D-Base'],
  [5, 'Kogger 2D-Chirp'],
  [7, 'Kogger 2D-Enhanced'],
  [12, 'Kogger Basic2D'],
]);

export function createDeviceInfo(
  endpoint: DeviceAddress['endpoint'],
  {boardId, serialNumber}: {boardId: number; serialNumber: number},
  firmware: string,
): DeviceInfo {
  return {
    id:
      serialNumber > 0
        ? `KOGGER-${boardId}-${serialNumber}`
        : getEndpointId({protocol: 'kogger', endpoint}),
    isIdShared: UNPROGRAMMED_SERIAL_NUMBERS.includes(serialNumber),
    kind: 'sonar',
    model: MODEL_BY_BOARD_ID.get(boardId) ?? 'Kogger',
    firmware,
    capabilities: ['sonar', 'echo'],
    entitlements: {sonar: 'active', autopilot: 'unsupported'},
    batteryLayout: 'single',
    hopperCount: 0,
    maxWaypointCount: 0,
  };
}
