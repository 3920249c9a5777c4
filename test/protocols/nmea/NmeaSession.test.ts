import {strToU8} from 'fflate';

import {getBottom} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome, setUpHardware} from '../setUpHardware';

const fixture = setUpHardware();

/** Connects to a sounder that then sends only what the test writes. */
async function connectManualSounder() {
  const sounder = await fixture.connect('nmeaSounder');
  sounder.device.isAutomatic = false;
  return Object.assign(sounder, {
    async writeLine(line) {
      sounder.device.write(strToU8(`${line}\r\n`));
      await advanceTime(0);
    },
  });
}

describe('Deeper', () => {
  test('its only capabilities are depth and GPS', async () => {
    const {info} = await fixture.connect('deeperSonar');
    expect(info).toMatchObject({
      kind: 'sonar',
      model: 'Deeper',
      capabilities: ['sonar', 'gps'],
      entitlements: {sonar: 'active'},
    });
  });

  test('it keeps its ID through the range extender', async () => {
    const direct = await fixture.connect('deeperSonar');
    const extended = await fixture.connect('deeperSonar', {endpointIndex: 1});
    expect(extended.info.id).toBe(direct.info.id);
  });

  test('a frame has the depth at its position', async () => {
    const {frames} = await fixture.connect('deeperSonar');
    await advanceTime(5000);
    expect(frames).toHaveLength(5);
    for (const frame of frames) {
      expect(frame).toMatchObject({
        depthM: expect.closeTo(getBottom(frame).depthM, 1),
        tempC: 14.6,
        echo: new Uint8Array(0),
      });
    }
  });

  test('the status follows its GPS', async () => {
    const deeper = await fixture.connect('deeperSonar');
    await advanceTime(5000);
    expect(
      getDistanceM(deeper.status, deeper.device.carrier.physics.position),
    ).toBeLessThan(1.5);
    expect(deeper.status.speedMps).toBeCloseTo(1.5, 1);
  });

  test('the stream restarts after the sonar has reset it', async () => {
    const {device} = await fixture.connect('deeperSonar');
    device.isStreaming = false;
    await advanceTime(2000);
    expect(device.isStreaming).toBe(true);
  });

  test('without a fix, frames have depth and no position', async () => {
    const {frames} = await fixture.connect('deeperSonar');
    fixture.simulation.setFailure('gpsLoss', true);
    await advanceTime(1000);
    expect(frames.at(-1)).toMatchObject({
      depthM: expect.any(Number),
      lat: null,
      lon: null,
    });
  });

  test('a silent address is unreachable', async () => {
    fixture.simulation.devices.deeperSonar.isReachable = false;
    expect(await getOutcome(fixture.connect('deeperSonar'))).toBe(
      'unreachable',
    );
  });

  test('disconnecting leaves no timer', async () => {
    (await fixture.connect('deeperSonar')).link.disconnect();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a sounder with DBT and DPT', () => {
  test.each([
    ['UDP', 0],
    ['TCP', 1],
  ])('it gives one frame per reading over %s', async (_, endpointIndex) => {
    const {frames} = await fixture.connect('nmeaSounder', {endpointIndex});
    await advanceTime(5000);
    expect(frames).toHaveLength(5);
  });

  test('its offset is in the information and not in the frames', async () => {
    const {info, frames} = await fixture.connect('nmeaSounder');
    await advanceTime(1000);
    expect(info.reportedTransducerOffsetM).toBe(0.2);
    expect(frames[0].depthM + 0.2).toBeCloseTo(getBottom(frames[0]).depthM, 1);
  });

  test('a fix older than 3 s is not attached to a depth', async () => {
    const sounder = await connectManualSounder();
    await advanceTime(3000);
    await sounder.writeLine('$SDDPT,4.0,');
    expect(sounder.frames).toMatchObject([{depthM: 4, lat: null}]);
  });

  test('invalid lines do not keep the link alive', async () => {
    const sounder = await connectManualSounder();
    await sounder.writeLine('$SDDPT,4.0,*00');
    expect(sounder.statuses).toEqual([]);
  });
});

describe('the quality of the fix', () => {
  test('has only the satellite count of GGA, whose HDOP is no accuracy', async () => {
    const deeper = await fixture.connect('deeperSonar');
    await advanceTime(2000);
    expect(deeper.status).toMatchObject({satelliteCount: 11, accuracyM: null});
  });

  test('has the accuracy of GST', async () => {
    const sounder = await connectManualSounder();
    await sounder.writeLine('$GPGST,120000,1.1,4.2,2.7,10.0,3.0,4.0,6.5');
    await sounder.writeLine('$GPGLL,5226.280,N,01338.880,E,120000,A');
    expect(sounder.status.accuracyM).toBe(5);
  });

  test('expires with its sentence', async () => {
    const sounder = await connectManualSounder();
    await sounder.writeLine(
      '$GPGGA,120000,5226.280,N,01338.880,E,1,08,1.0,5,M,,M,,',
    );
    await advanceTime(3100);
    await sounder.writeLine('$GPGLL,5226.280,N,01338.880,E,120003,A');
    expect(sounder.status.satelliteCount).toBeNull();
  });
});

test('an impossible depth is a frame without a bottom', async () => {
  const sounder = await connectManualSounder();
  await sounder.writeLine('$SDDBT,,f,4294967.0,M,,F');
  expect(sounder.frames.at(-1).depthM).toBeNull();
});
