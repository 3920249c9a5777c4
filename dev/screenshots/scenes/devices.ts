import {routeFirmwareRequests} from '../../browser/routeFirmwareRequests';
import {ACTIVATION_CODES} from '../../simulators/activationCodes';
import type {SimulatedDevices} from '../../simulators/createSimulation';
import type {Scene, SceneContext} from '../Scene';
import {setFailure} from '../setFailure';

function connectDevice(
  {preview}: SceneContext,
  deviceName: keyof SimulatedDevices,
): Promise<void> {
  return preview.evaluate(
    (controls, name) => controls.connectDevice(name),
    deviceName,
  );
}

/** Waits for the text at `textKey`, then captures the screen. */
async function captureState(
  {preview, t, capture}: SceneContext,
  name: string,
  textKey: string,
  values?: Record<string, unknown>,
): Promise<void> {
  await preview.waitForText(t(textKey, values));
  await capture(name);
}

export const scenes: Record<string, Scene> = {
  async bluetooth(context) {
    const {preview, t} = context;
    await captureState(context, 'devices-empty', 'devices.emptyTitle');
    await preview.press(t('devices.connectDevice'));
    await captureState(context, 'connect-choose', 'devices.flow.choose');

    await setFailure(context, 'permissionDenied', true);
    await preview.press(t('devices.presets.leadlineBoat.title'));
    await captureState(
      context,
      'connect-permission-denied',
      'devices.failures.permissionDenied.title',
    );
    await setFailure(context, 'permissionDenied', false);
    await setFailure(context, 'bluetoothOff', true);
    await preview.press(t('common.retry'));
    await captureState(
      context,
      'connect-bluetooth-off',
      'devices.failures.bluetoothOff.title',
    );
    await setFailure(context, 'bluetoothOff', false);
    await setFailure(context, 'signalLoss', true);
    await preview.press(t('common.retry'));
    await captureState(context, 'connect-scanning', 'devices.flow.searchTitle');
    await captureState(
      context,
      'connect-nothing-found',
      'devices.flow.nothingFoundTitle',
    );
    await setFailure(context, 'signalLoss', false);
    await preview.press(t('common.retry'));
    await captureState(context, 'connect-found', 'devices.flow.foundTitle');

    await setFailure(context, 'declinedPairing', true);
    await preview.press('BB-2 Lite');
    await captureState(
      context,
      'connect-pairing-failed',
      'devices.failures.pairingFailed.title',
    );
    await setFailure(context, 'declinedPairing', false);
    await preview.press(t('common.retry'));
    await captureState(
      context,
      'connect-connected',
      'devices.flow.connectedMessage',
    );
  },

  async wifi(context) {
    const {preview, t} = context;
    await preview.press(t('devices.connectDevice'));
    await preview.press(t('devices.presets.deeper.title'));
    await captureState(
      context,
      'connect-wifi-setup',
      'devices.flow.setupTitle',
    );
    await setFailure(context, 'signalLoss', true);
    await preview.press(t('devices.connect'));
    await captureState(
      context,
      'connect-no-answer',
      'devices.failures.unreachableWifi.title',
    );
    await preview.press(t('common.help'));
    await captureState(context, 'connect-help', 'devices.flow.helpTitle');
    await preview.press(t('common.done'));

    // An attempt that never ends outlasts the capture.
    await preview.evaluate(({adapters}) => {
      adapters.udp.connect = () => new Promise(() => undefined);
    });
    await preview.press(t('common.retry'));
    await captureState(
      context,
      'connect-connecting',
      'devices.states.connecting',
    );
  },

  async outputs(context) {
    const {preview, t} = context;
    await preview.press(t('devices.connectDevice'));
    await preview.press(t('devices.presets.ardupilotBoat.title'));
    await captureState(
      context,
      'connect-ardupilot-setup',
      'devices.flow.setupTitle',
    );
    await preview.press(t('devices.connect'));
    await captureState(
      context,
      'connect-ardupilot-connected',
      'devices.flow.connectedMessage',
    );
    await preview.press(t('devices.outputs.edit'));
    await preview.press('2', 'radio');
    await captureState(context, 'device-outputs', 'devices.outputs.hint');
  },

  async list(context) {
    const {preview, t, capture} = context;
    for (const name of ['lockedBoat', 'fullBoat', 'wifiSonar'] as const) {
      await connectDevice(context, name);
    }
    await captureState(context, 'devices-list', 'devices.openLive');
    await preview.press(t('devices.detailsOf', {name: 'WS-1'}));
    await captureState(
      context,
      'device-detail-sonar',
      'devices.detail.hardwareId',
    );
    await preview.press(t('devices.detail.transducerOffset'));
    await captureState(
      context,
      'device-transducer-offset',
      'devices.detail.transducerOffsetHint',
    );
    await preview.press(t('common.close'));
    await preview
      .getByRole('button', t('devices.detail.forget'))
      .scrollIntoViewIfNeeded();
    await capture('device-detail-sonar-setup');
    await preview.press(t('devices.detail.forget'));
    await captureState(
      context,
      'device-forget',
      'devices.detail.forgetMessage',
    );
    await preview.press(t('common.cancel'));

    await preview.openTab(t('common.tabs.devices'));
    await preview.evaluate(({simulation: {devices}}) => {
      devices.lockedBoat.isReachable = false;
      devices.fullBoat.isReachable = false;
    });
    await preview.press(t('devices.connectNamed', {name: 'BB-2 Lite'}));
    await captureState(
      context,
      'devices-switch-failed',
      'devices.failures.unreachableBluetooth.title',
    );
    await preview.evaluate(({simulation}) =>
      simulation.devices.fullBoat.disconnect(),
    );
    await captureState(context, 'devices-lost', 'devices.states.lost');
    await setFailure(context, 'bluetoothOff', true);
    await preview.press(t('devices.connectNamed', {name: 'BB-2 Lite'}));
    await captureState(
      context,
      'devices-failed',
      'devices.failures.bluetoothOff.title',
    );
  },

  async secondDeeper(context) {
    const {preview, t} = context;
    await connectDevice(context, 'deeperSonar');
    await connectDevice(context, 'ardupilotBoat');
    await preview.press(t('devices.scan'));
    await preview.press(t('devices.presets.deeper.title'));
    await captureState(
      context,
      'connect-wifi-in-use',
      'devices.flow.setupTitle',
    );
    await preview.press(t('devices.openWifiSettings'));
    await captureState(
      context,
      'connect-wifi-change',
      'devices.wifiChange.title',
    );
    await preview.press(t('common.cancel'));
    await preview.press(t('devices.connect'));
    await captureState(context, 'connect-which-unit', 'devices.flow.unitTitle');
    await preview.press(t('devices.flow.newUnit'));
    await preview.press(t('common.done'));
    await preview.press(t('devices.detailsOf', {name: 'Deeper 2'}));
    await captureState(
      context,
      'device-detail-deeper',
      'devices.detail.updateByMaker',
    );
    await preview.openTab(t('common.tabs.live'));
    await preview.press(t('live.boat.setUpOutputsLabel'));
    await captureState(context, 'live-outputs', 'devices.outputs.hint');
  },

  async activation(context) {
    const {preview, t} = context;
    const feature = t('common.features.autopilot');
    const submitCode = async (code: string): Promise<void> => {
      await preview.fillField(t('devices.activation.code'), code);
      await preview.press(t('devices.activation.submit'));
    };
    await connectDevice(context, 'lockedBoat');
    await preview.press(t('devices.detailsOf', {name: 'BB-2 Lite'}));
    await preview.press(t('devices.disconnect'));
    await captureState(
      context,
      'device-detail-disconnected',
      'devices.connect',
    );
    await preview.press(t('common.unlockFeature', {feature}));
    await captureState(
      context,
      'activation-not-connected',
      'devices.activation.source',
    );
    await preview.press(t('devices.connect'));
    await submitCode('AB12CD3');
    await captureState(
      context,
      'activation-incomplete',
      'devices.activation.problems.incomplete',
      {entered: 7, total: 16},
    );
    await submitCode('WXYZ2468ABCD1357');
    await captureState(
      context,
      'activation-refused',
      'common.commandErrors.invalidCode',
    );
    await submitCode(ACTIVATION_CODES.autopilot);
    await captureState(
      context,
      'activation-accepted',
      'devices.activation.activeTitle',
      {feature},
    );
  },

  async firmware(context) {
    const {preview, t} = context;
    const captureFailure = (name: string, failure: string): Promise<void> =>
      captureState(context, name, `firmware.failures.${failure}.title`);
    const server = await routeFirmwareRequests(preview);
    await connectDevice(context, 'fullBoat');
    await preview.press(t('devices.detailsOf', {name: 'BB-2'}));
    await captureState(
      context,
      'device-detail-boat',
      'devices.detail.hardwareId',
    );

    await setFailure(context, 'offline', true);
    await preview.press(t('devices.detail.checkForUpdate'));
    await captureFailure('firmware-offline', 'offline');
    await setFailure(context, 'offline', false);
    server.setMode('error');
    await preview.press(t('common.retry'));
    await captureFailure('firmware-server-error', 'serverError');
    server.setMode('corrupt');
    await preview.press(t('common.retry'));
    await captureState(context, 'firmware-available', 'firmware.notes');
    await setFailure(context, 'lowBattery', true);
    // The alert bar takes height from the page.
    await preview.waitForText(
      new RegExp(t('alerts.lowBattery.boat', {name: '.+', percentage: '\\d+'})),
    );
    await captureFailure('firmware-low-battery', 'lowBattery');
    await setFailure(context, 'lowBattery', false);
    await preview.press(t('firmware.install'));
    await captureFailure('firmware-hash-mismatch', 'hashMismatch');
    server.setMode('stalled');
    await preview.press(t('common.retry'));
    await captureFailure('firmware-stalled', 'downloadStalled');

    server.setMode('matching');
    await preview.press(t('common.retry'));
    // Halfway through, the link becomes too slow for the transfer to end during the capture.
    await preview.page.waitForFunction(() => {
      const state = leadlineDev.services.firmware.store.getState();
      return state.phase === 'installing' && state.progress > 0.5;
    });
    await setFailure(context, 'limitedBandwidth', true);
    await captureState(context, 'firmware-installing', 'firmware.keepOpen');
    await preview.evaluate(({simulation}) =>
      simulation.devices.fullBoat.disconnect(),
    );
    await captureFailure('firmware-transfer-failed', 'transferFailed');
    await setFailure(context, 'limitedBandwidth', false);
    await connectDevice(context, 'fullBoat');
    await preview.press(t('common.retry'));
    await captureState(
      context,
      'firmware-installed',
      'firmware.installedTitle',
    );
    await preview.press(t('firmware.back'));
    await preview.press(t('devices.detail.checkForUpdate'));
    await captureState(
      context,
      'firmware-up-to-date',
      'firmware.upToDateTitle',
    );
  },

  // These need another build, or a device that misbehaves at one exact moment, so the scene sets the state.
  async firmwareFailures(context) {
    const {preview, t} = context;
    await routeFirmwareRequests(preview);
    await connectDevice(context, 'fullBoat');
    await preview.press(t('devices.detailsOf', {name: 'BB-2'}));
    await preview.press(t('devices.detail.checkForUpdate'));
    await preview.waitForText(t('firmware.notes'));
    for (const [name, failure] of [
      ['firmware-no-update-address', 'noUpdateAddress'],
      ['firmware-server-unreachable', 'serverUnreachable'],
      ['firmware-commit-unanswered', 'commitUnanswered'],
      ['firmware-device-busy', 'deviceBusy'],
      ['firmware-unconfirmed', 'unconfirmed'],
    ] as const) {
      await preview.evaluate(
        ({services}, state) => services.firmware.store.setState(state, true),
        {phase: 'failed', failure} as const,
      );
      await captureState(context, name, `firmware.failures.${failure}.title`);
    }
  },
};
