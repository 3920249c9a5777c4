import {parseRecording} from '../../../dev/simulators/parseRecording';
import {advanceTime} from '../../support/fakeTimers';
import {setUpSimulation} from './setUpSimulation';

const fixture = setUpSimulation();
const CSV_TEXT = `time_ms,depth_m,range_m,temperature_c,lat,lon,position_flag
0,2.836,10.180,11.45,50.1255489,8.3735855,1
113,2.845,10.180,,50.1255489,8.3735674,0
1500,6.901,16.276,11.43,50.1255400,8.3735600,1
`;
const ECHO_BYTES = Uint8Array.from({length: 3 * 480}, (_, index) => index / 6);

function connectToReplay() {
  const {sonar} = fixture.simulation.devices.wifiSonar;
  sonar.loadRecording(parseRecording(CSV_TEXT, ECHO_BYTES));
  return fixture.connectDevice('wifiSonar');
}

test('a replayed row arrives unchanged', async () => {
  const {frames} = await connectToReplay();
  await advanceTime(200);
  expect(frames[1]).toEqual({
    t: 113,
    depthM: 2.845,
    rangeM: 10.18,
    tempC: null,
    lat: 50.1255489,
    lon: 8.3735674,
    fish: [],
    echo: ECHO_BYTES.slice(480, 960),
  });
});

test('a replay follows the timestamps', async () => {
  const {frames} = await connectToReplay();
  await advanceTime(1400);
  expect(frames).toHaveLength(2);
});

test('a replay ends with the recording', async () => {
  const {frames} = await connectToReplay();
  await advanceTime(11_400);
  expect(frames).toHaveLength(3);
});

test('refuses echo bytes that do not match the row count', () => {
  expect(() => parseRecording(CSV_TEXT, ECHO_BYTES.subarray(1))).toThrow(
    'Expected 1440 echo bytes for 3 rows, received 1439',
  );
});
