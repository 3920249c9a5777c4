import type {Locator} from 'playwright-core';

import type {SimulatedCompassState} from '../../adapters/simulatedCompass';
import {getStationaryCentre, tapMap} from '../../browser/mapActions';
import {LAKE_PROJECTION} from '../../simulators/lake/lake';
import {openSampleRecords} from '../openSampleRecords';
import type {Scene, SceneContext} from '../Scene';
import {setFailure} from '../setFailure';

/** Near enough to the gravel bar for the map to show it. */
const DRIVE_END = LAKE_PROJECTION.unproject({x: -20, y: -88});

function setCompass(
  {preview}: SceneContext,
  state: Partial<SimulatedCompassState>,
): Promise<void> {
  return preview.evaluate(
    ({compass}, changes) => compass.store.setState(changes),
    state,
  );
}

function getByLabel({preview}: SceneContext, label: string | RegExp): Locator {
  return preview.page.getByLabel(label).filter({visible: true}).last();
}

/** Leaves the mouse button down. */
async function dragUp(
  context: SceneContext,
  label: string,
  distance: number,
): Promise<void> {
  const {mouse} = context.preview.page;
  const {x, y} = await getStationaryCentre(
    context.preview,
    getByLabel(context, label),
  );
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y - distance, {steps: 4});
}

/** Holds the joystick forward until the simulated boat has passed `DRIVE_END`. */
async function driveTowardsGravelBar(context: SceneContext): Promise<void> {
  const {preview, t} = context;
  await preview.evaluate(({simulation}) => {
    simulation.devices.fullBoat.boat.physics.headingDeg = 335;
  });
  await dragUp(context, t('live.joystick.label'), 80);
  await preview.evaluate(
    ({services, simulation, setTimeScale}, endLat) =>
      new Promise<void>(resolve => {
        setTimeScale(10);
        const unsubscribe = services.sonar.onPing(() => {
          if (simulation.devices.fullBoat.boat.physics.position.lat >= endLat) {
            setTimeScale(1);
            unsubscribe();
            resolve();
          }
        });
      }),
    DRIVE_END.lat,
  );
  await preview.page.mouse.up();
}

export const scenes: Record<string, Scene> = {
  async aim(context) {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'spots');
    await preview.press(/^Gravel bar/);
    await preview.waitForText(/^\d+°$/);
    await capture('casting-spot-page');
    await setCompass(context, {headingDeg: 20});
    await preview.press(t('casting.aim.title'));
    await preview.waitForText(/^\d+°$/);
    await capture('casting-aim');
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
    await openSampleRecords(context, 'spots');
    await preview.openTab(t('common.tabs.map'));
    await setCompass(context, {headingDeg: 25});
    await preview.press(t('casting.add.action'));
    await preview.fillField(t('casting.wraps'), '22');
    await preview.press(t('casting.add.useHeading', {bearing: '25°'}));
    await preview
      .getByRole('button', t('casting.add.next'))
      .click({trial: true});
    await capture('casting-by-wraps');
    await preview.press(t('casting.add.next'));
    await preview.press(t('records.spot.bottomTypes.clay'), 'radio');
    await preview.fillField(t('common.name'), 'Clay patch');
    await capture('casting-save-spot');
    await preview.press(t('common.save'));
    await preview
      .getByText(t('records.spot.savedToast', {name: 'Clay patch'}))
      .waitFor();
    await preview.openTab(t('common.tabs.records'));
    await preview.press(/^Clay patch/);
    await preview.press(t('records.showOnMap'));
    await preview.getByRole('button', t('casting.move.action')).waitFor();
    await capture('casting-spot-card');
    await preview.press(t('casting.move.action'));
    await dragUp(context, t('casting.move.action'), 30);
    await preview.page.mouse.up();
    await capture('casting-move-spot');
    await preview.press(t('common.save'));
  },

  async driveByMap(context) {
    const {preview, t, capture} = context;
    await preview.evaluate(async ({loadSampleData, connectDevice}) => {
      await loadSampleData();
      await connectDevice('fullBoat');
    });
    await preview.openTab(t('common.tabs.live'));
    await driveTowardsGravelBar(context);
    await capture('drive-sonar');
    await preview.press(t('sonar.pause'));
    await capture('drive-sonar-paused');
    await preview.press(t('live.view.title'));
    await preview.press(t('live.view.mapAndBoat'), 'radio');
    await preview.press(t('live.map.headingUp'));
    await tapMap(preview, getByLabel(context, /^Gravel bar,/));
    await preview
      .getByText(t('live.map.chooseSpot'))
      .waitFor({state: 'hidden'});
    await capture('drive-map');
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
