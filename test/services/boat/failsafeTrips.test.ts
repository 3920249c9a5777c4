import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {runSurvey} from '../../support/startMission';
import {connectBoat, createBoatProbe, planRoute} from './boatHarness';

let harness;
let autopilot;

beforeEach(async () => {
  harness = await connectBoat('mavlink');
  ({autopilot} = harness.services);
});

async function cutLink(durationMs) {
  await harness.loseLink();
  await advanceTime(durationMs);
  await harness.restoreLink();
  await advanceTime(8000);
}

describe('Resume after a failsafe return', () => {
  async function resumeAfterCut(durationMs) {
    await harness.startRoute(planRoute([0, 40], [60, 40]));
    await waitUntil(() => harness.boat.physics.headingDeg > 80, 60_000);
    await advanceTime(25_000);
    await cutLink(durationMs);
    await waitUntilSettled(autopilot.pause());
    await advanceTime(2000);
    return waitUntilSettled(autopilot.resume());
  }

  it('works while the boat is on its leg', async () => {
    await resumeAfterCut(1000);
    expect(harness.boat.isOnAutopilot()).toBe(true);
  });

  it('is refused once the boat has left its leg', async () => {
    await expect(resumeAfterCut(60_000)).rejects.toMatchObject({
      blocker: 'offPath',
    });
    expect(harness.boat.isOnAutopilot()).toBe(false);
  });
});

it('offers the passes of a survey that a failsafe cut short', async () => {
  const area = [
    getLakePosition(-15, 10),
    getLakePosition(15, 10),
    getLakePosition(15, 30),
    getLakePosition(-15, 30),
  ];
  await waitUntilSettled(runSurvey(harness.services, area));
  await advanceTime(45_000);
  await cutLink(1000);
  autopilot.stop();
  await advanceTime(3000);
  const {passes} = harness.getAlerts().find(({kind}) => kind === 'surveyEnd');
  expect(passes.filter(pass => !pass.isRecorded)).toHaveLength(3);
});

describe('with a second boat on a trip after the first was switched off', () => {
  let firstId;
  let second;
  let secondId;

  beforeEach(async () => {
    firstId = harness.getConnection().device.id;
    await harness.startRoute();
    harness.boat.device.shouldDropMessage = () => true;
    second = createBoatProbe('leadline', harness.simulation);
    await harness.connect(second.device);
    secondId = harness.getConnection().device.id;
    await harness.startRoute();
    autopilot.stop(firstId);
    await advanceTime(3000);
  });

  it('stops the second boat at once', async () => {
    autopilot.stop(secondId);
    await advanceTime(1000);
    expect(second.isOnAutopilot()).toBe(false);
  });

  it("stops the second boat after the first one's bar was hidden", async () => {
    autopilot.dispatch({type: 'dismissed'}, firstId);
    autopilot.stop(secondId);
    await advanceTime(1000);
    expect(second.isOnAutopilot()).toBe(false);
  });

  it('gives the link back to the second boat', async () => {
    await advanceTime(10_000);
    expect(second.device.isConnected).toBe(true);
  });
});
