import {test} from 'node:test';

import {runCleanups} from '../../support/cleanup';
import {AppDriver, BOAT_SETTINGS} from './AppDriver';
import {startSimulator} from './startSimulator';
import {waitUntil} from './waitUntil';

const TEST_TIMEOUT_MS = 300_000;

/** Saves the reboot that turning the monitor on takes; `trip.test.ts` starts without it. */
const BATTERY_MONITOR_PARAMETERS = {BATT_MONITOR: 4};

/** Timestamps each line, and drops one that repeats the previous line from the same source. */
function createLog() {
  const startMs = performance.now();
  const lines = [];
  const latestTexts = new Map();
  function log(text) {
    const source = text.split(' ', 2).join(' ');
    if (latestTexts.get(source) !== text) {
      latestTexts.set(source, text);
      lines.push(
        `${((performance.now() - startMs) / 1000).toFixed(1)} ${text}`,
      );
    }
  }
  return {lines, log};
}

async function setUpBoat(
  {hasReceiver = false, parameters = {}, transport = 'udp'},
  log,
) {
  const {bridge, observer, sounder} = await startSimulator({
    hasReceiver,
    parameters: {...BATTERY_MONITOR_PARAMETERS, ...parameters},
    log,
  });
  const app = new AppDriver(bridge.getAddress(transport), log);
  await app.launch();
  await app.connect();
  await app.updateBoat(BOAT_SETTINGS);

  /** Goes through the Boat check, and arms. */
  async function prepare(keptCodes = []) {
    const correctedCodes = await app.correctBoat(keptCodes);
    await waitUntil(() => observer.hasPositionEstimate, 90_000);
    await app.setArmed(true);
    return correctedCodes;
  }

  /** Returns the last sample before the change. */
  function setLinkCut(isCut) {
    log(isCut ? 'link is cut' : 'link is restored');
    bridge.isCut = isCut;
    return observer.state;
  }

  return {
    app,
    bridge,
    observer,
    sounder,
    prepare,
    cutLink: () => setLinkCut(true),
    restoreLink: () => setLinkCut(false),
  };
}

/**
 * Runs `task` with a fresh install that has just connected to a new simulator. `task` reports its
 * measurements with `report`; a failure also prints what the boat and the app did.
 */
export function testBoat(title, options, task) {
  const {timeoutMs: timeout = TEST_TIMEOUT_MS} = options;
  test(title, {timeout}, async context => {
    const {lines, log} = createLog();
    const report = (name, value, unit) =>
      context.diagnostic(`${name}: ${value.toFixed(1)} ${unit}`);
    context.after(runCleanups);
    try {
      await task({...(await setUpBoat(options, log)), report});
    } catch (error) {
      lines.forEach(line => context.diagnostic(line));
      throw error;
    }
  });
}

export function testWithAndWithoutReceiver(title, options, task) {
  testBoat(`${title} (no receiver)`, {...options, hasReceiver: false}, task);
  testBoat(`${title} (receiver)`, {...options, hasReceiver: true}, task);
}
