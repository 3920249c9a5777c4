import type {SimulatedDevices} from '../../simulators/createSimulation';
import {fillSonarHistory} from '../fillSonarHistory';
import type {Scene, SceneContext} from '../Scene';
import {setFailure} from '../setFailure';

const PING_COUNT = 400;

async function openLive(
  {preview, t}: SceneContext,
  ...deviceNames: (keyof SimulatedDevices)[]
): Promise<void> {
  await preview.evaluate(async ({connectDevice}, names) => {
    await Promise.all(names.map(connectDevice));
  }, deviceNames);
  await preview.openTab(t('common.tabs.live'));
}

export const scenes: Record<string, Scene> = {
  async twoDevices(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat', 'deeperSonar');
    await fillSonarHistory(preview, 60);
    await capture('live-two-devices');
    await preview.press(t('sonar.saveSpot'));
    await capture('save-spot-two-positions');
  },

  async satellites(context) {
    await openLive(context, 'ardupilotBoat');
    await context.preview.press(context.t('live.sonarMode'), 'switch');
    await context.capture('live-satellites');
  },

  async recordingFaults(context) {
    const {preview, t, capture} = context;
    await openLive(context, 'fullBoat', 'wifiSonar');
    await preview.press(t('sonar.record'));
    await fillSonarHistory(preview, PING_COUNT);

    await setFailure(context, 'signalLoss', true);
    await preview.waitForText(t('sonar.recording.linkLost'));
    await capture('recording-waiting');
    await setFailure(context, 'signalLoss', false);
    await preview
      .getByText(t('sonar.captions.waiting'))
      .waitFor({state: 'hidden'});

    await setFailure(context, 'gpsLoss', true);
    await preview.waitForText(t('alerts.recording.noPosition'));
    await capture('recording-without-position');
    await setFailure(context, 'gpsLoss', false);

    await preview.evaluate(({files}) => {
      files.isDiskFull = true;
    });
    await preview.waitForText(t('alerts.recording.diskFull'));
    await capture('recording-storage-full');
  },
};
