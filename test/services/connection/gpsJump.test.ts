import {connectSimulatedDevice} from '../../../dev/connectSimulatedDevice';
import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {toPosition} from '../../../models/position';
import {createTestServices} from '../../support/createTestServices';
import {installFakeTimers} from '../../support/fakeTimers';

const LAKE_SIZE_M = 500;

/** Connects the device with `gpsJump` as given, and collects every position that the connection layer publishes. */
async function connectDevice(name, isJumping = false) {
  const {services, simulation} = await createTestServices();
  installFakeTimers();
  const positions = [];
  services.connections.onStatus(({status}) =>
    positions.push(toPosition(status)),
  );
  services.connections.onFrame(({frame}) => positions.push(toPosition(frame)));
  simulation.setFailure('gpsJump', isJumping);
  const connection = connectSimulatedDevice(services, simulation, name);
  await jest.advanceTimersByTimeAsync(3000);
  await connection;

  async function runPhase(durationMs, failures = {}) {
    simulation.failures.setState({
      gpsJump: false,
      signalLoss: false,
      ...failures,
    });
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  const getPositionsOffLake = () =>
    positions.filter(
      position =>
        position && getDistanceM(position, LANDMARKS.launch) > LAKE_SIZE_M,
    );
  return {services, simulation, positions, runPhase, getPositionsOffLake};
}

test.each(['fullBoat', 'wifiSonar', 'ardupilotBoat', 'deeperSonar'])(
  'a jump of %s is published as no position',
  async name => {
    const {positions, runPhase, getPositionsOffLake} =
      await connectDevice(name);
    await runPhase(6000);
    await runPhase(4000, {gpsJump: true});
    expect(positions.at(-1)).toBeNull();
    await runPhase(1500);
    expect(positions.at(-1)).not.toBeNull();
    expect(getPositionsOffLake()).toEqual([]);
  },
);

test('wrong first fixes do not become Home', async () => {
  const {services, runPhase} = await connectDevice('fullBoat', true);
  await runPhase(7000);
  const {homePosition} = services.home.store.getState();
  expect(getDistanceM(homePosition, LANDMARKS.launch)).toBeLessThan(1);
});

test('a jump that starts with a reconnection is judged by the earlier track', async () => {
  const {services, runPhase, getPositionsOffLake} =
    await connectDevice('fullBoat');
  await runPhase(4000);
  await runPhase(4000, {signalLoss: true});
  await runPhase(13_000, {gpsJump: true});
  expect(services.connections.store.getState().boat.state).toBe('connected');
  expect(getPositionsOffLake()).toEqual([]);
});

test('a change of the phone’s clock confirms no jump', async () => {
  const {runPhase, getPositionsOffLake} = await connectDevice('fullBoat');
  await runPhase(4000);
  for (let count = 0; count < 10; count++) {
    jest.setSystemTime(Date.now() + 3_600_000);
    await runPhase(1000, {gpsJump: true});
  }
  expect(getPositionsOffLake()).toEqual([]);
});

test('a simulation at 20 times real speed loses no position', async () => {
  const {simulation, positions, runPhase} = await connectDevice('deeperSonar');
  await runPhase(6000);
  positions.length = 0;
  simulation.clock.timeScale = 20;
  await runPhase(2000);
  expect(positions.length).toBeGreaterThan(40);
  expect(positions).not.toContain(null);
});
