import {createSqlJsAdapter} from '../../../dev/adapters/sqlJsAdapter';
import {ConnectionError} from '../../../models/connectionError';
import {ConnectionManager} from '../../../services/connection/ConnectionManager';
import {openDatabase} from '../../../services/database/openDatabase';
import {createRecords} from '../../../services/database/Records';
import {FakeDeviceLink} from '../../fakes/FakeDeviceLink';
import {createLifecycle} from '../../fakes/createLifecycle';

export const BOAT_ADDRESS = {
  protocol: 'leadline',
  endpoint: {type: 'ble', peripheralId: 'peripheral-1'},
};
export const SONAR_ADDRESS = {
  protocol: 'leadline',
  endpoint: {type: 'tcp', host: '127.0.0.1', port: 7420},
};
export const BOAT_INFO = {
  id: 'boat-1',
  kind: 'boat',
  model: 'BB-2',
  firmware: '1.0.0',
  capabilities: ['gps', 'battery', 'joystick', 'autopilot'],
  entitlements: {sonar: 'locked', autopilot: 'locked'},
  batteryLayout: 'single',
  hopperCount: 1,
  maxWaypointCount: 20,
};
export const SONAR_INFO = {
  ...BOAT_INFO,
  id: 'sonar-1',
  kind: 'sonar',
  model: 'WS-1',
  capabilities: ['sonar'],
};

/** A `ConnectionManager` on fake links. `respond` supplies the result of each connection attempt. */
export async function createConnectionFixture() {
  const records = createRecords(await openDatabase(await createSqlJsAdapter()));
  const fixture = {
    records,
    lifecycle: createLifecycle(),
    links: [],
    events: [],
    isPermissionGranted: true,
    respond: () => BOAT_INFO,
    connections: null,
    getLink: () => fixture.links.at(-1),
    getBoat: () => fixture.connections.store.getState().boat,
    failAttempts(failure = 'unreachable') {
      fixture.respond = () => Promise.reject(new ConnectionError(failure));
    },
    setForeground(isForeground) {
      fixture.lifecycle.store.setState({isForeground});
    },
  };
  fixture.connections = new ConnectionManager({
    lifecycle: fixture.lifecycle,
    adapters: {
      permissions: {request: async () => fixture.isPermissionGranted},
    },
    devices: records.devices,
    createLink: () => {
      fixture.links.push(new FakeDeviceLink(() => fixture.respond()));
      return fixture.getLink();
    },
  });
  fixture.connections.onConnected(event => fixture.events.push(event));
  fixture.connections.onDisconnected(event => fixture.events.push(event));
  return fixture;
}
