import {createFrame, createFrames} from '../../support/createFrames';
import {advanceTime} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {startSonar} from './startSonar';

const OWN_POSITION = {lat: 52.5, lon: 13.25};

describe('a transducer offset', () => {
  let sonar;
  let sendFrames;

  beforeEach(async () => {
    ({sonar, sendFrames} = await startSonar({transducerOffsetM: 0.25}));
    await sendFrames([createFrame({depthM: 3})]);
  });

  test('is added to the readings once', () => {
    expect(sonar.getReading()).toEqual({
      depthM: 3.25,
      tempC: 12.5,
      position: OWN_POSITION,
    });
    expect(sonar.store.getState().depthM).toBe(3.25);
  });

  test('leaves the pings raw', () => {
    expect(sonar.history.pings.get(0).depthM).toBe(3);
  });
});

test('a ping without a bottom lock has no depth', async () => {
  const {sonar, sendFrames} = await startSonar();
  await sendFrames(createFrames(6, index => ({depthM: index < 3 ? 3 : null})));
  expect(sonar.store.getState()).toMatchObject({
    isReceiving: true,
    depthM: null,
  });
});

test('readings become stale when the pings stop', async () => {
  const {sonar, sendFrames} = await startSonar();
  await sendFrames([createFrame()]);
  await advanceTime(4300);
  expect(sonar.store.getState()).toMatchObject({
    isReceiving: false,
    depthM: null,
    tempC: null,
    speedMps: null,
  });
  expect(sonar.getReading()).toEqual({
    depthM: null,
    tempC: null,
    position: null,
  });
});

test('a steady depth that is repeated every 3.4 s stays on screen', async () => {
  const {sonar, sendFrames} = await startSonar();
  await sendFrames([createFrame()]);
  await advanceTime(3300);
  expect(sonar.store.getState().depthM).toBe(3);
});

test('a reading from before the phone slept is not shown on return', async () => {
  const {lifecycle, sonar, phone, sendFrames} = await startSonar();
  await sendFrames([createFrame()]);
  lifecycle.store.setState({backgroundMode: null});
  // performance.now() stands still during sleep, so no time passes here.
  phone.setForeground(false);
  phone.setForeground(true);
  expect(sonar.store.getState().depthM).toBeNull();
});

test('readouts update four times a second, however many pings arrive', async () => {
  const {sonar, sendFrames} = await startSonar();
  await sendFrames([createFrame()]);
  const listener = jest.fn();
  sonar.store.subscribe(listener);
  await sendFrames(createFrames(50, index => ({depthM: 1 + index / 10})));
  expect(listener).toHaveBeenCalledTimes(20);
});

describe('in the background', () => {
  async function startInBackground() {
    const fixture = await startSonar();
    await fixture.sendFrames([createFrame({depthM: 3})]);
    fixture.phone.setForeground(false);
    await advanceTime();
    return fixture;
  }

  test('readouts update once a second', async () => {
    const {sonar, sendFrames} = await startInBackground();
    const listener = jest.fn();
    sonar.store.subscribe(listener);
    await sendFrames(createFrames(50, index => ({depthM: 1 + index / 10})));
    expect(listener).toHaveBeenCalledTimes(5);
  });

  test('the newest ping is shown at once on return', async () => {
    const {sonar, phone, sendFrames} = await startInBackground();
    await sendFrames([createFrame({depthM: 5})]);
    phone.setForeground(true);
    expect(sonar.store.getState().depthM).toBe(5);
  });
});

describe('the source', () => {
  test('is the standalone sonar when the boat has one too', async () => {
    const {sonar, connectDevice, sendFrames} = await startSonar();
    await connectDevice('fullBoat');
    await sendFrames([createFrame()], 'fullBoat');
    expect(sonar.store.getState()).toMatchObject({
      source: {kind: 'sonar'},
      isReceiving: false,
    });
  });

  test('falls back to the boat, with a fresh picture', async () => {
    const {sonar, connections, connectDevice, sendFrames} = await startSonar();
    await connectDevice('fullBoat');
    await sendFrames(createFrames(5));
    connections.disconnect('sonar');
    await sendFrames([createFrame({depthM: 5})], 'fullBoat');
    expect(sonar.store.getState()).toMatchObject({
      source: {kind: 'boat'},
      depthM: 5,
    });
    expect(sonar.history.scrollIndex).toBe(1);
  });

  test('is locked on a boat whose sonar is not activated', async () => {
    const {sonar, connections, connectDevice} = await startSonar();
    connections.disconnect('sonar');
    await connectDevice('lockedBoat');
    expect(sonar.store.getState().source.access).toBe('locked');
  });
});

describe('a ping’s position', () => {
  test('is never the phone’s unless that is the position source', async () => {
    const {sonar, location, simulation, sendFrames} = await startSonar();
    location.acquire();
    simulation.setFailure('gpsLoss', true);
    await advanceTime(ACQUISITION_MS);
    await sendFrames([createFrame({lat: null, lon: null})]);
    expect(location.getPosition()).not.toBeNull();
    expect(sonar.getReading().position).toBeNull();
  });

  test('is the phone’s when the angler is afloat with the sonar', async () => {
    const {sonar, phone, sendFrames} = await startSonar({
      positionSource: 'phone',
    });
    await advanceTime(ACQUISITION_MS);
    await sendFrames([createFrame()]);
    expect(sonar.getReading().position).toEqual({
      lat: phone.position.lat,
      lon: phone.position.lon,
    });
  });

  test('is missing when the phone’s fix is stale', async () => {
    const {sonar, phone, sendFrames} = await startSonar({
      positionSource: 'phone',
    });
    await advanceTime(ACQUISITION_MS);
    phone.position = null;
    await advanceTime(3100);
    await sendFrames([createFrame()]);
    expect(sonar.getReading()).toMatchObject({depthM: 3, position: null});
  });

  test('is the boat’s when the sonar rides on it', async () => {
    const {sonar, connections, connectDevice, sendFrames} = await startSonar({
      positionSource: 'boat',
    });
    await connectDevice('fullBoat');
    await sendFrames([createFrame()]);
    const {lat, lon} = connections.store.getState().boat.status;
    expect(sonar.getReading().position).toEqual({
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon, 5),
    });
  });

  test('is missing when that boat stops sending in the background', async () => {
    const {sonar, phone, simulation, connectDevice, sendFrames} =
      await startSonar({positionSource: 'boat'});
    await connectDevice('fullBoat');
    phone.setForeground(false);
    jest.spyOn(simulation.devices.fullBoat, 'sendStatus').mockImplementation();
    await advanceTime(4000);
    await sendFrames([createFrame()]);
    expect(sonar.getReading()).toMatchObject({depthM: 3, position: null});
  });

  test('is missing when that boat is not connected', async () => {
    const {sonar, sendFrames} = await startSonar({positionSource: 'boat'});
    await sendFrames([createFrame()]);
    expect(sonar.getReading()).toMatchObject({depthM: 3, position: null});
  });
});
