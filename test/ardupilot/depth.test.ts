import assert from 'node:assert/strict';
import {setTimeout as sleep} from 'node:timers/promises';

import {assertAtMost} from './support/measurements';
import {SOUNDER_PARAMETERS} from './support/Sounder';
import {testBoat} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

const OPTIONS = {parameters: SOUNDER_PARAMETERS};

function collectDepths(app) {
  const depthsM = [];
  app.services.connections.onFrame(({frame}) => {
    if (frame.depthM !== null) {
      depthsM.push(frame.depthM);
    }
  });
  return depthsM;
}

/** Resolves with the depths that were sent and received in `durationMs`, once readings arrive. */
async function compareDepths(app, sounder, durationMs) {
  const depthsM = collectDepths(app);
  await waitUntil(() => depthsM.length > 0);
  const receivedIndex = depthsM.length;
  const sentIndex = sounder.sentDepthsM.length;
  await sleep(durationMs);
  return {
    sentCount: sounder.sentDepthsM.length - sentIndex,
    receivedCount: depthsM.length - receivedIndex,
  };
}

testBoat(
  'a depth of 12 m arrives after the Boat check',
  OPTIONS,
  async ({app, sounder}) => {
    sounder.start(() => 12);
    assert.ok(app.findingCodes.includes('sounderRange'));
    await app.correctBoat();
    const depthsM = collectDepths(app);
    await waitUntil(() => depthsM.length > 0);
    assertAtMost(Math.abs(depthsM[0] - 12), 0.01);
  },
);

testBoat(
  'each reading of a 1 Hz sounder arrives once',
  OPTIONS,
  async ({app, sounder, report}) => {
    sounder.start(index => 3 + index / 20);
    await app.correctBoat();
    const {sentCount, receivedCount} = await compareDepths(
      app,
      sounder,
      15_000,
    );
    report('frames per reading', receivedCount / sentCount, '');
    assertAtMost(Math.abs(receivedCount - sentCount), 1);
  },
);

testBoat(
  'a level bottom gives at most one depth per reading',
  OPTIONS,
  async ({app, sounder, report}) => {
    sounder.start(() => 3);
    await app.correctBoat();
    const {sentCount, receivedCount} = await compareDepths(
      app,
      sounder,
      15_000,
    );
    report('frames per reading', receivedCount / sentCount, '');
    assertAtMost(receivedCount, sentCount + 1);
    assert.ok(receivedCount >= 3, `${receivedCount} frames arrived`);
  },
);

testBoat('a silent sounder gives no depth', OPTIONS, async ({app, sounder}) => {
  sounder.start(index => 3 + index / 20);
  await app.correctBoat();
  const depthsM = collectDepths(app);
  await waitUntil(() => depthsM.length > 3);
  await waitUntil(
    () => Math.abs(depthsM.at(-1) - sounder.sentDepthsM.at(-1)) < 0.01,
  );
  sounder.stop();
  const receivedCount = depthsM.length;
  await sleep(6000);
  assert.deepEqual(depthsM.slice(receivedCount), []);
});
