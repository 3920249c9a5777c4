import {createArch, createTraceFrames} from '../../support/createEchoes';
import {createFrame} from '../../support/createFrames';
import {advanceTime} from '../../support/fakeTimers';
import {startSonar} from '../sonar/startSonar';
import {startWithBoat} from './startPhone';

const FISH = {fish: [{depthM: 2, size: 2}]};

/** Each run is a frame count, at ten frames a second, and those frames' fields. */
async function getSounds(settings, runs) {
  const app = await startSonar();
  await app.settings.update(settings);
  for (const [length, fields] of runs) {
    await app.sendFrames(
      Array.from({length}, () => ({...createFrame(), ...fields})),
    );
  }
  return app.phone.playedSounds;
}

it('has both alarms off by default', async () => {
  expect(await getSounds({}, [[20, {depthM: 0.4, ...FISH}]])).toEqual([]);
});

it.each([
  [
    'a brief shallow reading',
    [
      [5, 0.4],
      [20, 3],
    ],
    0,
  ],
  ['a missing bottom lock', [[20, null]], 0],
  [
    'a bottom along the limit',
    [
      [15, 0.9],
      [15, 1.1],
      [15, 0.9],
    ],
    1,
  ],
  [
    'two separate shallows',
    [
      [15, 0.9],
      [15, 2],
      [15, 0.9],
    ],
    2,
  ],
])('the depth alarm for %s', async (_, runs, expectedCount) => {
  const sounds = await getSounds(
    {depthAlarm: true},
    runs.map(([length, depthM]) => [length, {depthM}]),
  );
  expect(sounds).toEqual(Array(expectedCount).fill('shallow'));
});

it('sounds once for each fish that passes', async () => {
  const runs = [
    [30, FISH],
    [40, {fish: []}],
    [5, FISH],
  ];
  expect(await getSounds({fishAlarm: true}, runs)).toEqual(['fish', 'fish']);
});

it.each([
  ['sounds', ['sonar', 'echo'], ['fish']],
  ['does not sound', ['sonar', 'echo', 'fish'], []],
])(
  '%s for an arch with the capabilities %j',
  async (_, capabilities, expectedSounds) => {
    const app = await startSonar({capabilities});
    await app.settings.update({fishAlarm: true});
    await app.sendFrames(createTraceFrames(30, createArch(12, 1.5)));
    expect(app.phone.playedSounds).toEqual(expectedSounds);
  },
);

it('rests while the boat is at Home', async () => {
  const app = await startWithBoat({hasPings: true});
  await app.services.settings.update({depthAlarm: true, depthAlarmM: 10});
  await advanceTime(5000);
  expect(app.services.sonar.getReading().depthM).toBeLessThan(10);
  expect(app.phone.playedSounds).toEqual([]);
});
