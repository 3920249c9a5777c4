import assert from 'node:assert/strict';

import {min} from 'd3-array';

import {getBottom, LANDMARKS} from '../../dev/simulators/lake/lake';
import {getDistanceM} from '../../models/geometry';
import {DEFAULT_MIN_DEPTH_M} from '../../models/plan';
import {surveyLake} from '../support/surveyLake';
import {assertAtMost} from './support/measurements';
import {LAUNCH_POSITION} from './support/positions';
import {testBoat} from './support/testBoat';

const TRIP_TIMEOUT_MS = 420_000;

testBoat(
  'a boat brings bait behind the island and comes Home, with only a survey',
  {timeoutMs: TRIP_TIMEOUT_MS + 180_000},
  async ({app, observer, prepare, report}) => {
    await surveyLake(app.services);
    await prepare();
    const target = LANDMARKS.behindIsland;
    await app.sendBoat(target, {hopperIndexes: [0], shouldReturn: true});
    const {outcome, release} = await app.waitForMissionEnd(TRIP_TIMEOUT_MS);

    // ArduPilot's simulator has no bottom, so its true track is laid over the lake's.
    const leastDepthM = min(
      observer.samples.filter(({lat}) => lat),
      sample => getBottom(sample).depthM,
    );
    const releaseErrorM = getDistanceM(
      observer.samples.find(({hopperPulseUs}) => hopperPulseUs === 1900),
      target,
    );
    const homeDistanceM = getDistanceM(observer.state, LAUNCH_POSITION);
    report('least depth', leastDepthM, 'm');
    report('release error', releaseErrorM, 'm');
    report('from Home at the end', homeDistanceM, 'm');
    assert.deepEqual([outcome, release], ['arrived', 'released']);
    assert.ok(leastDepthM > DEFAULT_MIN_DEPTH_M);
    assertAtMost(releaseErrorM, 2);
    assertAtMost(homeDistanceM, 3);
  },
);
