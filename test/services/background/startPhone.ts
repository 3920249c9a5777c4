import {addCleanup} from '../../support/cleanup';
import {createTestEnvironment} from '../../support/createTestEnvironment';
import {createTestServices} from '../../support/createTestServices';
import {
  advanceTime,
  installFakeTimers,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {runRoute} from '../../support/startMission';
import {createBoatProbe, FULL_AHEAD, LONG_ROUTE} from '../boat/boatHarness';

/** All services on a phone that stops their timers as its platform would. The Leadline boat is on Bluetooth, the MAVLink one on Wi-Fi. */
export async function startPhone({
  platform = 'android',
  protocol = 'leadline',
  refusedPermissions = [],
  isServiceRefused = false,
} = {}) {
  const environment = await createTestEnvironment();
  const {adapters, phone, simulation} = environment;
  phone.store.setState({platform});
  refusedPermissions.forEach(name => phone.setPermission(name, 'refused'));
  if (isServiceRefused) {
    adapters.foregroundService.run = () =>
      Promise.reject(new Error('ForegroundServiceStartNotAllowedException'));
  }
  installFakeTimers();
  addCleanup(phone.process.timers.install());

  const boat = createBoatProbe(protocol, simulation);
  const app = {
    ...(await createTestServices({environment})),
    boat,
    getPhone: () => phone.store.getState(),
    getLinkState: (kind = 'boat') =>
      app.services.connections.store.getState()[kind]?.state,
    getAlertKinds: () =>
      app.services.alerts.store.getState().alerts.map(({kind}) => kind),
    setSignalLoss: isLost => simulation.setFailure('signalLoss', isLost),
    async lock(durationMs = 0) {
      phone.setForeground(false);
      await advanceTime(durationMs);
    },
    async unlock() {
      const {isKilled} = app.getPhone();
      phone.setForeground(true);
      if (isKilled) {
        const launch = await waitUntilSettled(
          createTestServices({environment}),
        );
        app.services = launch.services;
      }
      await advanceTime(3000);
    },
    async connect(device = boat.device) {
      await waitUntilSettled(app.services.connections.connect(device.address));
      await advanceTime(ACQUISITION_MS);
    },
    async drive(durationMs) {
      app.services.driving.beginTouch();
      app.services.driving.move(FULL_AHEAD);
      await advanceTime(durationMs);
    },
  };
  return app;
}

export async function startWithBoat(options = {}) {
  const app = await startPhone(options);
  if (!options.hasPings) {
    app.simulation.devices.fullBoat.sonar.stop();
  }
  await app.connect();
  await waitUntilSettled(app.boat.prepare(app.services));
  await advanceTime(2000);
  return app;
}

export async function startOnTrip(options = {}) {
  const app = await startWithBoat(options);
  await waitUntilSettled(runRoute(app.services, LONG_ROUTE));
  await advanceTime(3000);
  return app;
}

/** `app.boat` is the first boat; the second has the link. */
export async function startOnTwoTrips() {
  const app = await startOnTrip();
  const secondBoat = createBoatProbe('mavlink', app.simulation);
  await app.connect(secondBoat.device);
  await waitUntilSettled(secondBoat.prepare(app.services));
  await advanceTime(2000);
  await waitUntilSettled(runRoute(app.services, LONG_ROUTE));
  return app;
}
