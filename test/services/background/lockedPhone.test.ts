import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {countOpenPasses} from '../../../models/surveyCoverage';
import {yieldToEventLoop} from '../../../services/common/yieldToEventLoop';
import {WaterDepthMap} from '../../../services/depthMap/WaterDepthMap';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {runRoute, runSurvey} from '../../support/startMission';
import {FULL_AHEAD, LONG_ROUTE} from '../boat/boatHarness';
import {
  startOnTrip,
  startOnTwoTrips,
  startPhone,
  startWithBoat,
} from './startPhone';

const CORNERS = [
  [-10, 7],
  [10, 7],
  [10, 22],
  [-10, 22],
].map(([eastM, northM]) => getLakePosition(eastM, northM));
const NO_LOCATION = {refusedPermissions: ['location']};

describe.each([
  {platform: 'android', protocol: 'leadline', refusedPermissions: []},
  {
    platform: 'android',
    protocol: 'mavlink',
    refusedPermissions: ['location', 'notifications'],
  },
  {platform: 'ios', protocol: 'leadline', ...NO_LOCATION},
  {platform: 'ios', protocol: 'mavlink', refusedPermissions: []},
])('$platform with $protocol, refused $refusedPermissions', options => {
  it('records every pass of a survey', async () => {
    const app = await startWithBoat({...options, hasPings: true});
    const {alerts, currentWater} = app.services;
    await currentWater.create('Pond', LANDMARKS.launch);
    await waitUntilSettled(runSurvey(app.services, CORNERS));
    await app.lock(2000);
    await waitUntil(() => !app.boat.isOnAutopilot(), 200_000, 1000);
    await advanceTime(5000);

    const [{kind, passes}] = alerts.store.getState().alerts;
    expect(kind).toBe('surveyEnd');
    expect(passes.length).toBeGreaterThan(2);
    expect(countOpenPasses(passes)).toBe(0);
  });

  it('starts a trip that is still being planned at the lock', async () => {
    const app = await startWithBoat(options);
    const start = runRoute(app.services, LONG_ROUTE);
    await app.lock(15_000);
    await start;
    expect(app.boat.isOnAutopilot()).toBe(true);
  });

  it('stops the motors that the joystick was driving', async () => {
    const app = await startWithBoat(options);
    await app.drive(2000);
    await app.lock(500);
    app.services.driving.move(FULL_AHEAD);
    await advanceTime(10_000);
    expect(app.boat.physics.speedMps).toBeLessThan(0.05);
  });
});

describe("Android's notification", () => {
  it.each(['leadline', 'mavlink'])('stops a %s boat', async protocol => {
    const app = await startOnTrip({protocol});
    await app.lock(20_000);
    expect(app.boat.isOnAutopilot()).toBe(true);
    app.phone.pressAction('stop');
    await advanceTime(1000);
    expect(app.boat.isOnAutopilot()).toBe(false);
  });

  it('delivers Stop once a lost link is back', async () => {
    const app = await startOnTrip({protocol: 'mavlink'});
    await app.lock();
    app.setSignalLoss(true);
    app.boat.disableFailsafe();
    await advanceTime(15_000);
    app.phone.pressAction('stop');
    await advanceTime(70_000);
    expect(app.boat.isOnAutopilot()).toBe(true);
    app.setSignalLoss(false);
    await advanceTime(10_000);
    expect(app.boat.isOnAutopilot()).toBe(false);
  });

  it('stops a second boat that is on a trip', async () => {
    const app = await startOnTwoTrips();
    await app.lock(2000);
    expect(app.boat.isOnAutopilot()).toBe(true);
    app.phone.pressAction('stop');
    await advanceTime(20_000);
    expect(app.boat.isOnAutopilot()).toBe(false);
    expect(app.phone.process.isSuspended()).toBe(false);
  });

  it('shows the progress of a trip', async () => {
    const app = await startOnTrip();
    await app.lock(10_000);
    expect(app.phone.getNotifications()).toMatchObject([
      {
        title: 'Following Far margin',
        body: expect.stringMatching(
          /^\d+\u00A0m · .* left · BB-2: battery \d+%$/,
        ),
      },
    ]);
  });

  it('shows a lost link', async () => {
    const app = await startOnTrip();
    app.setSignalLoss(true);
    await app.lock(4000);
    expect(app.getPhone().service.content.title).toBe('Connection lost');
  });

  it('appears once its permission is granted', async () => {
    const app = await startWithBoat({refusedPermissions: ['notifications']});
    app.phone.setPermission('notifications', 'granted');
    await app.lock(100);
    expect(app.phone.getNotifications()).toHaveLength(1);
  });

  it('has no Stop without a trip', async () => {
    const app = await startWithBoat();
    expect(app.phone.getNotifications()).toMatchObject([
      {title: 'Connected', action: null},
    ]);
  });
});

describe.each([
  [
    'noLocation',
    () => startOnTrip({platform: 'ios', protocol: 'mavlink', ...NO_LOCATION}),
  ],
  [
    'noService',
    () => startOnTrip({protocol: 'mavlink', isServiceRefused: true}),
  ],
])('with restriction %s', (restriction, start) => {
  it('has raised an alert', async () => {
    const app = await start();
    expect(app.services.alerts.store.getState().alerts).toMatchObject([
      {kind: 'backgroundRestricted', restriction},
    ]);
  });

  it('calls back an angler who locks the phone', async () => {
    const app = await start();
    await app.lock(100);
    expect(app.phone.playedSounds).toEqual(['warning']);
    expect(app.phone.getNotifications()[0].body).toMatch(/^Open Leadline/);
  });

  it("trips the boat's failsafe when the phone is locked", async () => {
    const app = await start();
    await advanceTime(15_000);
    await app.lock(16_000);
    expect(app.boat.isManeuvering()).toBe(true);
  });
});

it.each([
  ['trip', services => waitUntilSettled(runRoute(services, LONG_ROUTE))],
  ['recording', services => services.recorder.start()],
])('repeats an acknowledged restriction for a %s', async (_, start) => {
  const app = await startWithBoat({
    platform: 'ios',
    protocol: 'mavlink',
    ...NO_LOCATION,
  });
  app.services.alerts.acknowledge({kind: 'backgroundRestricted'});
  await start(app.services);
  expect(app.getAlertKinds()).toEqual(['backgroundRestricted']);
});

it('warns of a service that Android accepts but never starts', async () => {
  const app = await startPhone({isServiceRefused: true});
  jest
    .spyOn(app.adapters.foregroundService, 'run')
    .mockReturnValueOnce(new Promise(() => {}));
  await app.connect(app.simulation.devices.wifiSonar);
  await advanceTime(10_000);
  expect(app.getAlertKinds()).toEqual(['backgroundRestricted']);
});

it('explains on return that iOS has lost the location permission', async () => {
  const app = await startOnTrip({platform: 'ios', protocol: 'mavlink'});
  await app.lock(20_000);
  app.phone.setPermission('location', 'refused');
  await advanceTime(16_000);
  expect(app.boat.isManeuvering()).toBe(true);
  await app.unlock();
  expect(app.getAlertKinds()).toContain('backgroundRestricted');
});

describe('a Wi-Fi device on iOS without location', () => {
  let app;

  beforeEach(async () => {
    app = await startPhone({platform: 'ios'});
    app.phone.setPermission('location', 'unasked');
    await app.services.settings.update({keepAwake: false});
    await app.connect(app.simulation.devices.wifiSonar);
  });

  it('keeps the screen awake in spite of the setting', () => {
    expect(app.phone.isKeptAwake).toBe(true);
  });

  it('calls back an angler who relies on the depth alarm', async () => {
    await app.services.settings.update({depthAlarm: true});
    await app.lock(100);
    expect(app.getAlertKinds()).toContain('suspended');
  });

  it('works locked once location is granted', async () => {
    await app.services.location.requestPermission();
    await advanceTime();
    await app.lock(20_000);
    expect(app.getAlertKinds()).toEqual([]);
    expect(app.phone.process.isSuspended()).toBe(false);
  });
});

it.each(['android', 'ios'])(
  "locates a sonar by the phone's position on %s",
  async platform => {
    const app = await startPhone({platform});
    const {connections, sonar} = app.services;
    await app.connect(app.simulation.devices.wifiSonar);
    const {id} = connections.store.getState().sonar.device;
    await connections.updateDevice(id, {positionSource: 'phone'});
    await app.lock(20_000);
    expect(sonar.getReading().position).toEqual(app.phone.position);
  },
);

it.each(['android', 'ios'])(
  'keeps a link that is still connecting when %s locks',
  async platform => {
    const app = await startWithBoat({platform, protocol: 'mavlink'});
    const {connections} = app.services;
    const {device} = connections.store.getState().boat;
    connections.disconnect('boat');
    await advanceTime(1000);
    connections.connect(device);
    await advanceTime(1);
    expect(app.getLinkState()).toBe('connecting');
    await app.lock(20_000);
    expect(app.phone.process.isSuspended()).toBe(false);
  },
);

it('stops the receiver that only a screen holds', async () => {
  const app = await startWithBoat();
  app.services.location.acquire();
  await advanceTime();
  await app.lock();
  expect(app.getPhone().hasLocationSession).toBe(false);
});

it('finishes a transfer on Android', async () => {
  const app = await startPhone();
  let stepCount = 0;
  app.services.workspace.run(async () => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    for (; stepCount < 10; stepCount++) {
      await yieldToEventLoop();
    }
  });
  await advanceTime();
  await app.lock(2000);
  expect(stepCount).toBe(10);
});

it.each([
  ['saveFile', 'savedFiles'],
  ['shareFile', 'sharedFiles'],
])("%s opens the system's dialog only on return", async (method, list) => {
  const app = await startPhone();
  app.services.workspace[method]({title: 'Backup', extension: 'bin'}, path =>
    app.adapters.files.write(path, new Uint8Array(1)),
  );
  await app.lock(1000);
  expect(app.phone[list]).toHaveLength(0);
  await app.unlock();
  expect(app.phone[list]).toHaveLength(1);
});

describe('the depth map of a recording', () => {
  let app, handle;

  beforeEach(async () => {
    app = await startOnTrip({hasPings: true});
    const {currentWater, depthMaps, recorder} = app.services;
    const water = await currentWater.create('Pond', LANDMARKS.launch);
    handle = depthMaps.acquire(water.id);
    recorder.start();
    await advanceTime(3000);
  });

  it('is not built in the background', async () => {
    const update = jest.spyOn(WaterDepthMap.prototype, 'requestUpdate');
    await app.lock(25_000);
    await waitUntilSettled(app.services.recorder.stop());
    await advanceTime(2000);
    expect(update).not.toHaveBeenCalled();
    update.mockRestore();
  });

  it('catches up on return', async () => {
    await app.lock(20_000);
    const {position} = app.boat.physics;
    await advanceTime(20_000);
    expect(handle.getDepth(position)).toBeNull();
    await app.unlock();
    expect(handle.getDepth(position)).not.toBeNull();
  });
});
