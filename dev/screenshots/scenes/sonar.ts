import type {SimulatedDevices} from '../../simulators/createSimulation';
import {ECHO_PING_COUNT, fillSonarHistory} from '../fillSonarHistory';
import type {Scene, SceneContext} from '../Scene';

const SCAN_NAME = 'North bank';
const PROFILE_PING_COUNT = 150;

/** Records from the first ping, and opens Live when the picture is full. */
async function openLive(
  {preview, t}: SceneContext,
  deviceName: keyof SimulatedDevices,
  pingCount: number,
): Promise<void> {
  await preview.evaluate(async ({connectDevice, services}, name) => {
    await connectDevice(name);
    await services.settings.update({liveLayout: 'sonar'});
    services.recorder.start();
  }, deviceName);
  await fillSonarHistory(preview, pingCount);
  await preview.openTab(t('common.tabs.live'));
}

async function openPlayback({preview, t}: SceneContext): Promise<void> {
  await preview.evaluate(async ({services: {recorder, records}}, name) => {
    await recorder.stop();
    const [scan] = await records.scans.list();
    await records.scans.update(scan.id, {name});
  }, SCAN_NAME);
  await preview.openTab(t('common.tabs.records'));
  await preview.press(t('records.kinds.scans'), 'radio');
  await preview.press(SCAN_NAME);
  await preview.press(t('records.scan.play'));
}

async function skipAhead({preview, t}: SceneContext): Promise<void> {
  await preview.press(t('playback.pause'));
  await preview.press(t('playback.forward'));
  await preview.page
    .getByTestId('playbackTime')
    .filter({hasNotText: /^0:00$/})
    .waitFor();
  await preview
    .getByText(t('sonar.recording.saved'))
    .waitFor({state: 'hidden'});
}

export const scenes: Record<string, Scene> = {
  async live(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'wifiSonar', ECHO_PING_COUNT);
    await capture('sonar-recording');
    await preview.press(t('sonar.display.title'));
    await capture('sonar-display');
    await preview.press(t('sonar.display.palettes.day'), 'radio');
    await preview.press(t('sonar.display.zoomIn'));
    await preview.press(t('common.close'));
    await capture('sonar-day-palette-zoomed');
    await preview.evaluate(({services}) =>
      services.settings.update({palette: 'classic'}),
    );
    await preview.press(t('sonar.display.autoRange'));
    await preview.press(t('sonar.pause'));
    await preview.press(t('sonar.earlier'));
    await preview.press(t('sonar.earlier'));
    await capture('sonar-paused');
    await preview.press(t('sonar.resume'));
    await preview.press(t('sonar.stopRecording'));
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('signalLoss', true),
    );
    await preview.waitForText(t('sonar.states.noSignal'));
    await preview
      .getByText(t('sonar.recording.saved'))
      .waitFor({state: 'hidden'});
    await capture('sonar-lost');
  },

  async playback(context) {
    await openLive(context, 'wifiSonar', ECHO_PING_COUNT);
    await openPlayback(context);
    await skipAhead(context);
    await context.capture('playback');
  },

  async bottomProfile(context) {
    await openLive(context, 'deeperSonar', PROFILE_PING_COUNT);
    await context.capture('sonar-bottom-profile');
    await openPlayback(context);
    await skipAhead(context);
    await context.capture('playback-bottom-profile');
  },

  async missingFile(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'wifiSonar', PROFILE_PING_COUNT);
    await preview.evaluate(async ({services, files}) => {
      await services.recorder.stop();
      await files.remove('scans');
    });
    await openPlayback(context);
    await preview.waitForText(t('playback.failedTitle'));
    await capture('playback-missing-file');
  },
};
