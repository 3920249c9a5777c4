import dgram from 'node:dgram';
import net from 'node:net';

import {createTcpAdapter} from '../../adapters/native/tcp';
import {createUdpAdapter} from '../../adapters/native/udp';
import {getBottom, LAKE_PROJECTION} from '../../dev/simulators/lake/lake';
import {
  LOOPBACK_HOST,
  serveTcp,
  serveUdp,
} from '../../dev/simulators/transport/serveOnLoopback';
import {addCleanup} from '../support/cleanup';
import {createTestServices} from '../support/createTestServices';
import {pollUntil, waitForValue} from '../support/realTimeWaits';
import {runSurvey} from '../support/startMission';

const SERVERS = {tcp: serveTcp, udp: serveUdp};
const AREA = [
  {x: -15, y: -125},
  {x: 15, y: -125},
  {x: 15, y: -90},
  {x: -15, y: -90},
].map(LAKE_PROJECTION.unproject);

/** Binds a free loopback port: on one host, the app cannot share the simulator's port number. */
function createLoopbackSocket(options) {
  const socket = dgram.createSocket(options);
  const bind = socket.bind.bind(socket);
  return Object.assign(socket, {bind: () => bind(0, LOOPBACK_HOST)});
}

async function serveDevice(device, type) {
  const {port, close} = await SERVERS[type](device);
  addCleanup(close);
  return {...device.address, endpoint: {type, host: LOOPBACK_HOST, port}};
}

test.each(['tcp', 'udp'])(
  'a survey by an ArduPilot boat on %s with a Deeper produces a depth map',
  async type => {
    jest.useRealTimers();
    const {services, simulation} = await createTestServices({
      adapters: {
        tcp: createTcpAdapter(net),
        udp: createUdpAdapter({createSocket: createLoopbackSocket}),
      },
    });
    const {
      autopilot,
      boatControls,
      connections,
      currentWater,
      depthMaps,
      missions,
      recorder,
    } = services;
    const {ardupilotBoat, deeperSonar} = simulation.devices;
    simulation.clock.timeScale = 30;
    const water = await currentWater.create('Test lake', AREA[0]);

    await connections.connect(await serveDevice(ardupilotBoat, type));
    await connections.connect(await serveDevice(deeperSonar, 'udp'));
    await boatControls.setArmed(true);
    await pollUntil(() => missions.getBlocker('survey') === null);
    const recordingStopped = waitForValue(recorder.onStop);
    await runSurvey(services, AREA);
    await recordingStopped;

    expect(autopilot.getMissionState().mission).toBeNull();
    const {store, getDepth, release} = depthMaps.acquire(water.id);
    addCleanup(release);
    await depthMaps.load(water.id);
    expect(store.getState().map.areaM2).toBeGreaterThan(800);
    for (const point of [
      {x: -9, y: -118},
      {x: 0, y: -108},
      {x: 8, y: -96},
    ]) {
      const position = LAKE_PROJECTION.unproject(point);
      expect(
        Math.abs(getDepth(position).depthM - getBottom(position).depthM),
      ).toBeLessThan(0.2);
    }
  },
);
