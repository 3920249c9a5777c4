import {tapMap} from '../../browser/mapActions';
import {SAMPLE_ROUTES, SAMPLE_SPOTS} from '../../sampleData/sampleRecords';
import {LAKE_PROJECTION} from '../../simulators/lake/lake';
import type {Scene, SceneContext} from '../Scene';
import {openSampleLake} from './areas';

/** Each offset is in px from Home. */
async function tapNearHome(
  {preview, t}: SceneContext,
  ...offsets: [number, number][]
): Promise<void> {
  const home = preview.getByRole('button', t('map.markers.home'));
  for (const [x, y] of offsets) {
    await tapMap(preview, home, {x, y});
  }
}

export const scenes: Record<string, Scene> = {
  async empty({preview, t, capture}) {
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('permissionDenied', true),
    );
    await preview.openTab(t('common.tabs.map'));
    await preview.waitForText(t('map.empty.title'));
    await capture('map-empty');
    await preview.evaluate(({simulation, connectDevice}) => {
      simulation.setFailure('permissionDenied', false);
      return connectDevice('lockedBoat');
    });
    await preview.waitForText(t('map.water.create'));
    await capture('map-locked');
    await preview.press(t('map.water.create'));
    await capture('map-name-water');
  },

  async cards(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await capture('map');
    const spotName = new RegExp(`^${SAMPLE_SPOTS[0].name}`);
    await tapMap(preview, preview.getByRole('button', spotName));
    await preview.waitForText(SAMPLE_SPOTS[0].notes);
    await preview.press(t('map.controls.zoomIn'));
    await capture('map-spot');
    await preview.press(t('common.close'));
    await preview.press(t('map.controls.centre'));
    await capture('map-centre');
    await preview.press(t('map.controls.fit'));
    await preview.press(t('map.tools.spot'));
    await capture('map-point');
    await tapNearHome(context, [0, 0]);
    await preview.waitForText(t('map.home.hint'));
    await capture('map-home');
  },

  async layers(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.press(t('map.controls.layers'));
    await preview.press(t('map.layers.highlight'), 'switch');
    await capture('map-layers');
    await preview.press(t('common.close'));
    await capture('map-highlight');
    await preview.press(t('map.controls.layers'));
    await preview.press(t('map.layers.hardness'), 'radio');
    await preview.press(t('common.close'));
    await capture('map-hardness');
    await preview.press(t('map.controls.layers'));
    await preview.press(t('map.layers.off'), 'radio');
    await preview.press(t('map.layers.panButtons'), 'switch');
    await preview.press('Whole lake', 'radio');
    await preview.press(t('common.close'));
    await preview.waitForText('m');
    await preview.press(t('rods.swims.dismiss'));
    await capture('map-track');
  },

  async track(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.press(t('map.controls.layers'));
    await preview.press('Whole lake', 'radio');
    await preview.press(t('common.close'));
    await capture('map-track-over-depths');
  },

  async level(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.evaluate(async ({services: {records}}) => {
      const [scan] = await records.scans.list({search: 'after rain'});
      const now = new Date().toISOString();
      await records.scans.update(scan.id, {startedAt: now, endedAt: now});
    });
    await preview.press(t('map.controls.layers'));
    await preview.press(t('map.layers.level.today'), 'radio');
    await capture('map-level-options');
    await preview.press(t('common.close'));
    await capture('map-level-today');
    const spotName = new RegExp(`^${SAMPLE_SPOTS[0].name}`);
    await tapMap(preview, preview.getByRole('button', spotName));
    await preview.waitForText(t('map.card.today'));
    await capture('map-level-spot');
  },

  async route(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.press(t('map.tools.route'));
    await capture('map-route-new');
    await preview.press(t('map.route.saved'));
    await capture('map-saved-routes');
    await preview.press(SAMPLE_ROUTES[0].name);
    await capture('map-route');
    await preview.press(t('common.edit'));
    await preview.press(t('map.markers.waypoint', {number: 2}), 'radio');
    await preview.press(t('autopilot.hoppers.left'), 'radio');
    await capture('map-route-edit');
    await preview.press(t('map.markers.waypoint', {number: 2}), 'radio');
    await preview.press(t('map.route.save'));
    await preview.press(t('common.save'));
    await preview.press(t('autopilot.go'));
    await preview.waitForText(t('autopilot.stop'));
    await preview.evaluate(({simulation}) => simulation.clock.advance(60_000));
    await capture('map-autopilot');
  },

  async consent(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.evaluate(({services}) => {
      // The preview has no map SDK, so this stands in for one that fails to start.
      const throwError = (): never => {
        throw new Error('The preview has no map SDK');
      };
      services.adapters.onlineMap = {
        hasSatellite: false,
        initialize: throwError,
        createRenderer: throwError,
      };
      return services.settings.update({onlineMap: 'unasked'});
    });
    await capture('map-consent');
    await preview.press(t('map.consent.allow'));
    await preview.waitForText(t('map.notices.failed'));
    await capture('map-online-failed');
  },

  async survey(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.press(t('map.tools.survey'));
    await tapNearHome(context, [-50, -25], [25, -25], [20, -85], [-55, -85]);
    await capture('map-survey');
    await preview.press(t('autopilot.preview.open'));
    await preview.waitForText(t('autopilot.preview.time'));
    await capture('trip-survey');
  },

  async sendBehindIsland(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await tapMap(preview, preview.getByRole('button', /^Behind the island/));
    await preview.press(t('autopilot.sendBoat.action'));
    await preview.press(t('autopilot.hoppers.both'), 'radio');
    await preview.press(t('autopilot.sendBoat.returnAfter'), 'switch');
    await preview.waitForText(t('autopilot.preview.time'));
    await capture('trip-send-boat');
    await preview.press(t('autopilot.preview.options'));
    await tapMap(preview, preview.getByRole('button', /^Behind the island/), {
      x: 25,
      y: 55,
    });
    await preview.getByRole('button', t('autopilot.approach.remove')).waitFor();
    await capture('trip-options');
  },

  async refusedTrip(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.evaluate(
      ({services: {currentWater, records}}, corners) =>
        records.mapAreas.create({
          waterId: currentWater.store.getState().waterId ?? '',
          kind: 'exclusionZone',
          name: '',
          corners,
          expiresAt: null,
        }),
      [
        {x: -20, y: -30},
        {x: 25, y: -25},
        {x: 5, y: 10},
      ].map(LAKE_PROJECTION.unproject),
    );
    await tapMap(preview, preview.getByRole('button', /^Drop-off/));
    await preview.press(t('autopilot.sendBoat.action'));
    await preview
      .getByRole('img', t('autopilot.preview.refusalMarker'))
      .waitFor();
    await capture('trip-refused');
  },

  async disconnected(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('signalLoss', true),
    );
    await preview.waitForText(t('map.markers.staleBoatCaption'));
    await capture('map-boat-lost');
    await preview.evaluate(({services}) =>
      services.settings.update({sonarMode: false}),
    );
    await preview.press(t('map.controls.layers'));
    await capture('map-sonar-mode-off');
  },
};
