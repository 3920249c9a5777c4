import {advanceTime} from '../../support/fakeTimers';
import {startWithBoat} from '../background/startPhone';

/** A recording starts a visit. */
async function startVisit() {
  const app = await startWithBoat({hasPings: true});
  await app.connect(app.simulation.devices.wifiSonar);
  app.services.recorder.start();
  await advanceTime(2000);
  await app.services.recorder.stop();
  await advanceTime();
  return app;
}

async function getStatesAfterColdLaunch(app) {
  await advanceTime();
  app.phone.kill();
  await app.unlock();
  return [app.getLinkState('boat'), app.getLinkState('sonar')];
}

it('reconnects both devices during a visit', async () => {
  expect(await getStatesAfterColdLaunch(await startVisit())).toEqual([
    'connected',
    'connected',
  ]);
});

it('leaves out a device that the angler disconnected', async () => {
  const app = await startVisit();
  app.services.connections.disconnect('boat');
  expect(await getStatesAfterColdLaunch(app)).toEqual([undefined, 'connected']);
});

it('connects nothing without a visit', async () => {
  expect(await getStatesAfterColdLaunch(await startWithBoat())).toEqual([
    undefined,
    undefined,
  ]);
});
