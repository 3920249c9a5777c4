import type {SimulatedCompassState} from '../../adapters/simulatedCompass';
import type {Scene, SceneContext} from '../Scene';
import {setFailure} from '../setFailure';

const CAMERA_SETTLE_MS = 1500;

function setCompass(
  {preview}: SceneContext,
  state: Partial<SimulatedCompassState>,
): Promise<void> {
  return preview.evaluate(
    ({compass}, changes) => compass.store.setState(changes),
    state,
  );
}

/** Touches pass through a marker to the map, so it is pressed by position. */
async function findCentre(
  {preview: {page}}: SceneContext,
  label: string | RegExp,
): Promise<{x: number; y: number}> {
  await page.waitForTimeout(CAMERA_SETTLE_MS);
  const box = await page
    .getByLabel(label)
    .filter({visible: true})
    .last()
    .boundingBox();
  if (!box) {
    throw new Error(`No visible element has the label ${label}`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

async function tapSpot(context: SceneContext, name: RegExp): Promise<void> {
  const {x, y} = await findCentre(context, name);
  await context.preview.page.mouse.click(x, y);
}

/** Leaves the mouse button down. */
async function dragUp(
  context: SceneContext,
  label: string,
  distance: number,
): Promise<void> {
  const {mouse} = context.preview.page;
  const {x, y} = await findCentre(context, label);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y - distance, {steps: 4});
}

export const scenes: Record<string, Scene> = {
  async aim(context) {
    const {preview, t, capture} = context;
    await preview.evaluate(({loadSampleData}) => loadSampleData());
    await preview.openTab(t('common.tabs.records'));
    await preview.press(/^Gravel bar/);
    await preview.waitForText(/^\d+°$/);
    await capture('casting-spot-page');
    await setCompass(context, {headingDeg: 20});
    await preview.press(t('casting.aim.title'));
    await preview.waitForText(/^\d+°$/);
    await capture('casting-aim', {night: true});
    await setCompass(context, {mode: 'uncalibrated'});
    await capture('casting-uncalibrated');
    await setFailure(context, 'permissionDenied', true);
    await preview.evaluate(({services}) =>
      services.location.requestPermission(),
    );
    await capture('casting-denied');
  },

  async editSpots(context) {
    const {preview, t, capture} = context;
    await preview.evaluate(({loadSampleData}) => loadSampleData());
    await preview.openTab(t('common.tabs.map'));
    await setCompass(context, {headingDeg: 25});
    await preview.press(t('casting.add.action'));
    await preview.fillField(t('casting.wraps'), '22');
    await preview.press(t('casting.add.useHeading', {bearing: '25°'}));
    await capture('casting-by-wraps', {night: true});
    await preview.press(t('casting.add.next'));
    await preview.press(t('records.spot.bottomTypes.clay'), 'radio');
    await preview.fillField(t('common.name'), 'Clay patch');
    await capture('casting-save-spot', {night: true});
    await preview.press(t('common.save'));
    await preview
      .getByText(t('records.spot.savedToast', {name: 'Clay patch'}))
      .waitFor();
    await tapSpot(context, /^Clay patch/);
    await preview.getByRole('button', t('casting.move.action')).waitFor();
    await capture('casting-spot-card', {night: true});
    await preview.press(t('casting.move.action'));
    await dragUp(context, t('casting.move.action'), 30);
    await preview.page.mouse.up();
    await capture('casting-move-spot', {night: true});
    await preview.press(t('common.save'));
  },

  async driveByMap(context) {
    const {preview, t, capture} = context;
    await preview.evaluate(async ({loadSampleData, connectDevice}) => {
      await loadSampleData();
      await connectDevice('fullBoat');
    });
    await preview.openTab(t('common.tabs.live'));
    await dragUp(context, t('live.joystick.label'), 80);
    await preview.evaluate(({simulation, setTimeScale}) => {
      simulation.devices.fullBoat.boat.physics.headingDeg = 335;
      setTimeScale(10);
    });
    await preview.page.waitForFunction(
      'leadlineDev.services.home.store.getState().trail.length > 0 && leadlineDev.services.sonar.history.scrollIndex > 450',
    );
    await preview.page.mouse.up();
    await preview.evaluate(({setTimeScale}) => setTimeScale(1));
    await capture('drive-sonar', {night: true});
    await preview.press(t('sonar.pause'));
    await capture('drive-sonar-paused');
    await preview.press(t('live.view.title'));
    await preview.press(t('live.view.mapAndBoat'), 'radio');
    await preview.press(t('live.map.headingUp'));
    await tapSpot(context, /^Gravel bar,/);
    await preview
      .getByText(t('live.map.chooseSpot'))
      .waitFor({state: 'hidden'});
    await capture('drive-map', {night: true});
    await preview.press(t('live.sonarMode'), 'switch');
    await capture('drive-map-sonar-mode-off');
    await preview.press(t('live.view.title'));
    await preview.press(t('live.view.boat'), 'radio');
    await capture('drive-compass');
    await preview.press(t('live.view.title'));
    await preview.press(t('live.view.mapAndBoat'), 'radio');
    await preview.press(t('live.sonarMode'), 'switch');
    await setFailure(context, 'gpsLoss', true);
    await preview.waitForText(t('map.markers.staleBoatCaption'));
    await capture('drive-map-without-fix');
    await setFailure(context, 'signalLoss', true);
    await preview.getByRole('button', t('live.notices.reconnect')).waitFor();
    await capture('drive-map-connection-lost');
  },
};
