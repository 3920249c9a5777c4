import type {DeviceSettings} from '../../../models/device';
import type {RoverSetup} from '../../simulators/hardware/ardupilot/SimulatedRover';
import type {Scene, SceneContext} from '../Scene';

const MONITOR_OFF = {parameters: {BATT_MONITOR: 0, BATT2_MONITOR: 0}};

function connectRover(
  {preview}: SceneContext,
  setup: RoverSetup,
  settings: Partial<DeviceSettings> = {},
): Promise<void> {
  return preview.evaluate(
    async ({simulation, services: {connections}, connectDevice}, options) => {
      simulation.devices.ardupilotBoat.rover.configure(options.setup);
      await connectDevice('ardupilotBoat');
      await connections.updateDevice(
        connections.store.getState().boat?.device.id ?? '',
        options.settings,
      );
    },
    {setup, settings},
  );
}

async function openDetail({preview, t}: SceneContext): Promise<void> {
  const name = await preview.evaluate(
    ({services}) => services.connections.store.getState().boat?.device.name,
  );
  await preview.press(t('devices.detailsOf', {name}));
}

async function openBoatCheck(context: SceneContext): Promise<void> {
  await openDetail(context);
  await context.preview.press(context.t('boatCheck.title'));
}

function pressCorrect({preview, t}: SceneContext): Promise<void> {
  const patterns = [1, 2].map(count =>
    t('boatCheck.correct', {count}).replace(String(count), '\\d+'),
  );
  return preview.press(new RegExp(patterns.join('|')));
}

function setSignalLoss(
  {preview}: SceneContext,
  isEnabled: boolean,
): Promise<void> {
  return preview.evaluate(
    ({simulation}, value) => simulation.setFailure('signalLoss', value),
    isEnabled,
  );
}

/** Waits for the title at `boatCheck.<key>.title`, then captures the screen. */
async function captureTitle(
  {preview, t, capture}: SceneContext,
  name: string,
  key: string,
): Promise<void> {
  await preview.waitForText(t(`boatCheck.${key}.title`));
  await capture(`boat-check-${name}`);
}

export const scenes: Record<string, Scene> = {
  async factorySettings(context) {
    const {preview, t, capture} = context;
    await preview.evaluate(({simulation}) =>
      simulation.devices.ardupilotBoat.rover.configure({settings: 'factory'}),
    );
    await preview.press(t('devices.connectDevice'));
    await preview.press(t('devices.presets.ardupilotBoat.title'));
    await preview.press(t('devices.connect'));
    await captureTitle(context, 'connect-flow', 'verdicts.driving');
    await preview.press(t('common.done'));
    await preview.openTab(t('common.tabs.live'));
    await capture('live-driving-blocked');
    await preview.press(t('boatCheck.joystick.label'));
    await captureTitle(context, 'driving-blocked', 'verdicts.driving');

    await setSignalLoss(context, true);
    await pressCorrect(context);
    await captureTitle(context, 'interrupted', 'outcomes.interrupted');
    await setSignalLoss(context, false);
    await connectRover(context, {settings: 'factory'});
    await pressCorrect(context);
    await captureTitle(context, 'needs-choice', 'outcomes.corrected');

    await preview.press(t('boatCheck.actions.packType'));
    await capture('pack-type');
    await preview.press(/ 12\sV$/, 'radio');
    await preview.press(t('boatCheck.actions.packCapacity'));
    await preview.fillField(t('devices.packCapacity.field'), '10000');
    await capture('pack-capacity');
    await preview.press(t('common.save'));
    await preview.waitForText(
      t('boatCheck.problems.packCapacityMismatch.title'),
    );
    await pressCorrect(context);
    await captureTitle(context, 'passed', 'verdicts.passed');
  },

  async reboot(context) {
    const {preview} = context;
    await connectRover(context, MONITOR_OFF);
    await openBoatCheck(context);
    await captureTitle(context, 'needs-reboot', 'problems.batteryMonitorOff');
    await pressCorrect(context);
    // Without a signal, the boat stays away for the whole capture.
    await preview.page.waitForFunction(
      () => leadlineDev.simulation.devices.ardupilotBoat.rover.rebootCount > 0,
    );
    await preview.page.waitForFunction(
      () =>
        leadlineDev.services.connections.store.getState().boat?.state ===
        'lost',
    );
    await setSignalLoss(context, true);
    await captureTitle(context, 'rebooting', 'progress');
    await captureTitle(context, 'not-reconnected', 'outcomes.notReconnected');
    await setSignalLoss(context, false);
    await preview.press(context.t('devices.connect'));
    await captureTitle(context, 'trips-blocked', 'problems.packTypeMissing');
  },

  async unreadable(context) {
    const {preview} = context;
    await preview.evaluate(({simulation}) => {
      simulation.devices.ardupilotBoat.shouldDropMessage = ({name}) =>
        name === 'PARAM_VALUE';
    });
    await connectRover(context, {});
    await openBoatCheck(context);
    await captureTitle(context, 'checking', 'verdicts.checking');
    await captureTitle(context, 'unreadable', 'verdicts.unreadable');
    await preview.evaluate(({services}) =>
      services.connections.disconnect('boat'),
    );
    await captureTitle(context, 'disconnected', 'verdicts.disconnected');
  },

  async refusals(context) {
    const {preview} = context;
    await preview.evaluate(({simulation}) => {
      const {rover} = simulation.devices.ardupilotBoat;
      rover.rangefinder.isSilent = true;
      rover.parameters.writeFromLink = () => undefined;
    });
    await connectRover(context, {parameters: {MIS_RESTART: 1}});
    await openBoatCheck(context);
    await captureTitle(context, 'needs-hardware', 'problems.sounderSilent');
    await pressCorrect(context);
    await captureTitle(context, 'refused', 'outcomes.refused');
  },

  async rebootPostponed(context) {
    const {preview} = context;
    await connectRover(context, MONITOR_OFF);
    await openBoatCheck(context);
    await preview.evaluate(async ({services}) => {
      await services.boatControls.setArmed(true);
      services.driving.beginTouch();
      services.driving.move({throttle: 1, steering: 0});
    });
    await preview.page.waitForFunction(
      () =>
        (leadlineDev.services.connections.store.getState().boat?.status
          ?.speedMps ?? 0) > 1,
    );
    await pressCorrect(context);
    await captureTitle(context, 'reboot-postponed', 'outcomes.rebootPostponed');
  },

  async hopper(context) {
    const {preview, t, capture} = context;
    await connectRover(
      context,
      {},
      {
        packType: 'lithium3S',
        outputChannels: {
          hopperServos: [9, 10],
          hopperTravels: [
            {closedPulseUs: 1100, openPulseUs: 1900, openDurationS: 3},
          ],
          lightRelay: 0,
        },
      },
    );
    await openDetail(context);
    await capture('device-detail-ardupilot');
    await preview.press(t('devices.outputs.hopper', {number: 1}));
    await capture('hopper');
    await preview.press(t('common.close'));
    await preview.evaluate(({services}) =>
      services.connections.disconnect('boat'),
    );
    await preview.press(t('devices.outputs.hopper', {number: 2}));
    await capture('hopper-disconnected');
  },
};
