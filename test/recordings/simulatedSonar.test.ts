import {readFileSync} from 'node:fs';
import {parseRecording} from '../../dev/simulators/parseRecording';
import {setUpSimulation} from '../dev/simulators/setUpSimulation';
import {advanceTime} from '../support/fakeTimers';
import {getRecordingPath} from './getRecordingPath';

const fixture = setUpSimulation();

function readRecording(name) {
  return parseRecording(
    readFileSync(getRecordingPath(`echo/${name}.csv`), 'utf8'),
    readFileSync(getRecordingPath(`echo/${name}.u8`)),
  );
}

function sortIntensities(frames) {
  return new Uint8Array(Buffer.concat(frames.map(({echo}) => echo))).sort();
}

function getQuantile(sortedValues, fraction) {
  return sortedValues[Math.floor(fraction * sortedValues.length)];
}

async function streamFrames(durationMs) {
  const {frames} = await fixture.connectDevice('wifiSonar');
  fixture.simulation.clock.timeScale = 100;
  await advanceTime(durationMs / 100);
  return frames;
}

test.each([
  ['sweden_dropoff', 2000],
  ['denmark_arches', 1281],
])('every value of %s survives the codec', async (name, frameCount) => {
  const recording = readRecording(name);
  fixture.simulation.devices.wifiSonar.sonar.loadRecording(recording);
  const frames = await streamFrames(recording.at(-1).t + 5000);
  const toComparable = frame => ({...frame, echo: frame.echo.join()});
  expect(frames).toHaveLength(frameCount);
  expect(frames.map(toComparable)).toEqual(recording.map(toComparable));
});

test('simulated intensities are distributed like those of a real sounder', async () => {
  const recorded = sortIntensities(readRecording('sweden_dropoff'));
  const simulated = sortIntensities(await streamFrames(170_000));
  const differences = [0.05, 0.25, 0.5, 0.75, 0.95].map(fraction =>
    Math.abs(
      getQuantile(simulated, fraction) - getQuantile(recorded, fraction),
    ),
  );
  expect(Math.max(...differences)).toBeLessThan(25);
});
