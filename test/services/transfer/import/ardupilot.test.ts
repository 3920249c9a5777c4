import {createPings} from '../../../../dev/logWriters/createPings';
import {writeTelemetryLog} from '../../../../dev/logWriters/writeTelemetryLog';
import {getRefusal, listRows} from '../support';
import {MISSION, parseLog, parseNamedFiles} from './logSupport';

const PINGS = createPings(100);

describe('a telemetry log', () => {
  test('gives each depth at the position of the boat', async () => {
    const rows = listRows(await parseLog(writeTelemetryLog(PINGS)));
    expect(rows).toHaveLength(100);
    expect(rows[0]).toEqual([52.1, 13.1, 4]);
  });

  test('is dated by its timestamps', async () => {
    expect(await parseLog(writeTelemetryLog(PINGS))).toMatchObject({
      startedAt: '2024-05-03T08:15:00.000Z',
      durationMs: 9900,
    });
  });

  test('counts a repeated depth again only after the repeats of a silent sounder', async () => {
    const pings = PINGS.map(ping => ({...ping, depthM: 3}));
    const {soundings} = await parseLog(writeTelemetryLog(pings));
    expect([...soundings.timeMs]).toEqual([0, 3300, 6600, 9900]);
  });

  test('skips the depths after the fix is lost', async () => {
    const pings = PINGS.map((ping, index) =>
      index < 70 ? ping : {...ping, position: null},
    );
    const {skipped} = await parseLog(writeTelemetryLog(pings));
    expect(skipped).toMatchObject([{reason: 'noPosition', count: 30}]);
  });

  test('is read on after damage', async () => {
    const bytes = writeTelemetryLog(PINGS).fill(0, 1000, 1100);
    expect(await parseLog(bytes)).toMatchObject({
      durationMs: 9900,
      skipped: [{reason: 'damagedPart', count: 1}],
    });
  });
});

describe('a mission', () => {
  test('gives a route through the points that the boat travels to', async () => {
    const {routes} = await parseNamedFiles({mission: MISSION});
    expect(routes).toMatchObject([
      {
        points: [
          {lat: 52.1001, lon: 5.2001},
          {lat: 52.1002, lon: 5.2002},
        ],
      },
    ]);
  });

  test('lists its other commands', async () => {
    const {skipped} = await parseNamedFiles({mission: MISSION});
    expect(skipped).toMatchObject([{reason: 'missionCommand', lines: [4, 6]}]);
  });

  test.each([
    ['a row that is cut short', `${MISSION}5\t0\t3\t16\t0\t0\t0\t0\t52.1\t5`],
    ['a point in a local frame', `${MISSION}5 0 1 16 0 0 0 0 10 20 0 1`],
  ])('with %s is refused', async (_, mission) => {
    expect(await getRefusal(parseNamedFiles({mission}))).toMatchObject({
      skipped: {reason: 'routeWithInvalidPoint'},
    });
  });
});
