import {
  createKoggerDecoder,
  encodeFrame,
} from '../../../protocols/kogger/codec';
import {
  encodeDatasetSetting,
  parseMessage,
} from '../../../protocols/kogger/messages';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome, setUpHardware} from '../setUpHardware';

const fixture = setUpHardware();
const parseHex = hex =>
  Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const createDistanceFrame = (fields = {}) =>
  encodeFrame({type: 1, id: 2, payload: parseHex('b80b0000'), ...fields});

describe('wire format', () => {
  test('the stream request matches the specification', () => {
    expect(encodeDatasetSetting(0, 100)).toEqual(
      parseHex('bb55 00 02 10 09 01 64000000 13000000 93 97'),
    );
  });

  test.each([
    ['bb55 00 01 02 04 b80b0000 ca 28', {type: 'distance', depthM: 3}],
    ['bb55 00 01 02 04 00000000 07 27', {type: 'distance', depthM: null}],
    ['bb55 00 01 05 02 ceff d5 ba', {type: 'temperature', tempC: -0.5}],
  ])('%s', (hex, expectedMessage) => {
    expect(createKoggerDecoder().push(parseHex(hex)).map(parseMessage)).toEqual(
      [expectedMessage],
    );
  });

  test("a command's result is not read as data", () => {
    const result = encodeFrame({
      type: 1,
      id: 5,
      isResponse: true,
      payload: parseHex('010203'),
    });
    expect(createKoggerDecoder().push(result).map(parseMessage)).toEqual([
      null,
    ]);
  });
});

describe('link', () => {
  async function connectManualSonar() {
    fixture.simulation.devices.koggerSonar.isAutomatic = false;
    return fixture.connect('koggerSonar');
  }

  test('the sonar is identified, not its bridge', async () => {
    const {info} = await fixture.connect('koggerSonar');
    expect(info).toMatchObject({
      id: 'KOGGER-12-20417',
      model: 'Kogger Basic2D',
      firmware: '2.14',
      capabilities: ['sonar', 'echo'],
    });
  });

  test('each column has its strongest echo at its depth', async () => {
    const {frames} = await fixture.connect('koggerSonar');
    await advanceTime(3000);
    expect(frames).toHaveLength(29);
    for (const {echo, rangeM, depthM, tempC} of frames) {
      const metresPerSample = rangeM / echo.length;
      const bottomIndex = Math.round(depthM / metresPerSample) + 2;
      expect(echo[bottomIndex]).toBeGreaterThan(echo[bottomIndex - 10]);
      expect(tempC).toBeCloseTo(14.4, 0);
    }
  });

  test('a sonar that sends no chart still gives depths', async () => {
    const {device, frames} = await connectManualSonar();
    for (let index = 0; index < 8; index++) {
      device.write(createDistanceFrame());
    }
    await advanceTime(0);
    expect(frames.at(-1)).toMatchObject({depthM: 3, echo: new Uint8Array(0)});
  });

  test('a second sonar on the bridge is ignored', async () => {
    const {device, statuses} = await connectManualSonar();
    device.write(createDistanceFrame({route: 3}));
    await advanceTime(0);
    expect(statuses).toEqual([]);
  });

  test('the stream restarts after the sonar has reset it', async () => {
    const {device} = await fixture.connect('koggerSonar');
    device.isStreaming = false;
    await advanceTime(2000);
    expect(device.isStreaming).toBe(true);
  });

  test('a silent address is unreachable', async () => {
    fixture.simulation.devices.koggerSonar.isReachable = false;
    expect(await getOutcome(fixture.connect('koggerSonar'))).toBe(
      'unreachable',
    );
  });

  test('disconnecting leaves no timer', async () => {
    (await fixture.connect('koggerSonar')).link.disconnect();
    expect(jest.getTimerCount()).toBe(0);
  });
});
