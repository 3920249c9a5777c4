import type {MissionRequest, RouteRequest} from '../../../models/missionPlan';
import type {Settings} from '../../../models/settings';
import type {SimulatedDevices} from '../../simulators/createSimulation';
import type {FailureName} from '../../simulators/failures';
import {LAKE_PROJECTION, LANDMARKS} from '../../simulators/lake/lake';
import {ECHO_PING_COUNT, fillSonarHistory} from '../fillSonarHistory';
import type {Scene, SceneContext} from '../Scene';

const ROUTE: RouteRequest = {
  kind: 'route',
  shouldReturn: false,
  speedMps: null,
  name: 'Gravel bar run',
  waypoints: [
    LANDMARKS.gravelBar,
    LANDMARKS.dropOff,
    LANDMARKS.weedBed,
    LANDMARKS.siltBed,
  ].map(position => ({...position, spotId: null, hopperIndexes: []})),
};

async function openLive(
  {preview, t}: SceneContext,
  ...deviceNames: (keyof SimulatedDevices)[]
): Promise<void> {
  for (const deviceName of deviceNames) {
    await preview.evaluate(
      ({connectDevice}, name) => connectDevice(name),
      deviceName,
    );
  }
  await preview.openTab(t('common.tabs.live'));
}

function updateSettings(
  {preview}: SceneContext,
  settings: Partial<Settings>,
): Promise<void> {
  return preview.evaluate(
    ({services}, fields) => services.settings.update(fields),
    settings,
  );
}

function enableFailure(
  {preview}: SceneContext,
  failure: FailureName,
): Promise<void> {
  return preview.evaluate(
    ({simulation}, name) => simulation.setFailure(name, true),
    failure,
  );
}

function startMission(
  {preview}: SceneContext,
  missionRequest: MissionRequest,
): Promise<void> {
  return preview.evaluate(
    async ({services: {missions}}, request) =>
      missions.start(await missions.plan(request)),
    missionRequest,
  );
}

/** Starts the route and skips ahead, so that the sonar picture and the trail are filled. */
async function runRoute(context: SceneContext): Promise<void> {
  await startMission(context, ROUTE);
  await fillSonarHistory(context.preview, ECHO_PING_COUNT);
}

export const scenes: Record<string, Scene> = {
  async sonarAndBoat(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat');
    await runRoute(context);
    await capture('live-autopilot');
    await preview.press(t('autopilot.stop'));
    await preview.press(t('live.boat.lights'), 'switch');
    await preview
      .getByText(t('autopilot.outcomes.stopped'))
      .waitFor({state: 'hidden'});
    await capture('live');
    await preview.press(t('sonar.pause'));
    await capture('live-paused');
    await updateSettings(context, {sonarMode: false});
    await capture('live-sonar-mode-off');
  },

  async layouts(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat', 'wifiSonar');
    await runRoute(context);
    await updateSettings(context, {joystickSide: 'left', batteryUnit: 'V'});
    await capture('live-left-handed');
    await preview.press(t('live.view.title'));
    await capture('live-view-sheet');
    await preview.press(t('live.view.sonarAndMap'), 'radio');
    await capture('live-sonar-and-map');
    await updateSettings(context, {liveLayout: 'sonar'});
    await capture('live-sonar-full-screen');
  },

  async noBoat(context) {
    await openLive(context);
    await context.capture('live-nothing-connected');
    await openLive(context, 'wifiSonar');
    await fillSonarHistory(context.preview, ECHO_PING_COUNT);
    await context.capture('live-sonar-only');
  },

  async otherBoats(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'lockedBoat');
    await capture('live-locked');
    await openLive(context, 'basicBoat');
    await enableFailure(context, 'lowBattery');
    await preview.getByRole('button', t('alerts.acknowledge')).waitFor();
    await capture('live-basic-boat');
    await enableFailure(context, 'signalLoss');
    await preview.getByRole('button', t('live.notices.reconnect')).waitFor();
    await capture('live-connection-lost');
  },

  async arming(context) {
    const {preview, capture} = context;
    await openLive(context, 'ardupilotBoat');
    await capture('live-disarmed');
    await preview.evaluate(async ({services: {boatControls, connections}}) => {
      await connections.updateDevice(
        connections.store.getState().boat?.device.id ?? '',
        {outputChannels: {hopperServos: [9, 10], lightRelay: 0}},
      );
      await boatControls.setArmed(true);
    });
    await capture('live-armed');
  },

  async lostDuringMission(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat');
    await runRoute(context);
    await enableFailure(context, 'signalLoss');
    await preview.waitForText(t('autopilot.lost.failsafe'));
    await capture('autopilot-connection-lost');
    await preview.press(t('autopilot.stop'));
    await preview.evaluate(({services}) =>
      services.connections.disconnect('boat'),
    );
    await capture('autopilot-stop-undelivered');
  },

  async stuckBoat(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat');
    await startMission(context, {
      ...ROUTE,
      waypoints: [-150, -170].map(y => ({
        ...LAKE_PROJECTION.unproject({x: 0, y}),
        spotId: null,
        hopperIndexes: [],
      })),
    });
    await preview.waitForText(t('autopilot.outcomes.stuck'));
    await capture('alert-stuck');
  },

  async alertsDuringMission(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat');
    await runRoute(context);
    await enableFailure(context, 'lowBattery');
    await enableFailure(context, 'gpsLoss');
    await preview.waitForText(t('autopilot.noFix'));
    await preview.waitForText('+1');
    await capture('alerts-during-mission');
    await preview.openTab(t('common.tabs.map'));
    await capture('map-without-fix');
  },

  async missedPasses(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat');
    const area = [
      {x: -12, y: -126},
      {x: 12, y: -126},
      {x: 12, y: -116},
      {x: -12, y: -116},
    ].map(LAKE_PROJECTION.unproject);
    await startMission(context, {
      kind: 'survey',
      waterId: null,
      corners: area,
      spacingM: 5,
      speedMps: null,
    });
    const lastPassIndex = await preview.evaluate(
      ({services}) => services.autopilot.getMissionState().mission?.turnIndex,
    );
    const boatIndex =
      'leadlineDev.simulation.devices.fullBoat.boat.autopilot.waypointIndex';
    await preview.page.waitForFunction(`${boatIndex} >= ${lastPassIndex}`);
    await enableFailure(context, 'signalLoss');
    await preview.page.waitForFunction(`${boatIndex} > ${lastPassIndex}`);
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('signalLoss', false),
    );
    await preview.getByRole('button', t('alerts.runMissedPasses')).waitFor();
    await preview
      .getByRole('button', t('sonar.recording.play'))
      .waitFor({state: 'hidden'});
    await capture('alert-missed-passes');
    await preview.press(t('alerts.runMissedPasses'));
    await capture('missed-passes');
  },

  async sendBoat(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat');
    await preview.evaluate(
      ({services}, position) =>
        services.records.spots.create({
          ...position,
          name: 'Gravel bar',
          depthM: 1.6,
          bottomType: 'gravel',
          notes: '',
          waterId: null,
        }),
      LANDMARKS.gravelBar,
    );
    await preview.openTab(t('common.tabs.records'));
    await preview.press(/^Gravel bar/);
    await preview.press(t('autopilot.sendBoat.action'));
    await preview.press(t('autopilot.hoppers.left'), 'radio');
    await capture('send-boat');
    await preview.press(t('autopilot.sendBoat.confirm'));
    await preview.press(t('autopilot.pause'));
    await capture('autopilot-paused');
  },

  async distantBoat(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat');
    await preview.evaluate(
      async ({services, simulation, connectDevice}, position) => {
        services.connections.disconnect('boat');
        simulation.devices.fullBoat.setPosition(position);
        await connectDevice('fullBoat');
      },
      LAKE_PROJECTION.unproject({x: 0, y: 90}),
    );
    await preview.getByRole('button', t('autopilot.home.keep')).waitFor();
    await capture('home-confirmation');
    await preview.press(t('autopilot.home.keep'));
    await preview.press(t('autopilot.return.accessibilityLabel'));
    await capture('return-confirmation');
  },
};
