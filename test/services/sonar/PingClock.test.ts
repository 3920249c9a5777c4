import {PingClock} from '../../../services/sonar/PingClock';

test.each([
  [
    'keeps the device’s intervals when pings arrive together',
    [9000, 9100, 9200],
    [0, 250, 250],
    [0, 100, 200],
  ],
  [
    'uses the arrival interval when the device’s clock jumps back',
    [9000, 20, 120],
    [0, 90, 200],
    [0, 90, 190],
  ],
  [
    'uses the arrival interval when the device’s clock jumps ahead',
    [0, 1e12, 1e12 + 100],
    [0, 90, 200],
    [0, 90, 190],
  ],
  ['keeps a real silence', [0, 60_000], [0, 60_020], [0, 60_000]],
])('the clock %s', (_, deviceTimes, arrivalTimes, expectedTimes) => {
  const clock = new PingClock();
  expect(
    deviceTimes.map((timeMs, index) =>
      clock.advance(timeMs, arrivalTimes[index]),
    ),
  ).toEqual(expectedTimes);
});
