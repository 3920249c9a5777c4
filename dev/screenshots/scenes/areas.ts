import {
  getContourLabels,
  tapMap,
  waitUntilStationary,
} from '../../browser/mapActions';
import {createSampleAreas} from '../../sampleData/sampleAreas';
import {SAMPLE_WATER_NAME} from '../../sampleData/sampleRecords';
import {LAKE_PROJECTION} from '../../simulators/lake/lake';
import type {Scene, SceneContext} from '../Scene';
import {setPickedFile} from './transfer';

export async function openSampleLake(
  {preview, t}: SceneContext,
  areas = createSampleAreas(),
): Promise<void> {
  await preview.evaluate(
    async ({loadSampleData, connectDevice, services}, newAreas) => {
      await loadSampleData();
      const [{id: waterId}] = await services.records.waters.list();
      for (const area of newAreas) {
        await services.records.mapAreas.create({...area, waterId});
      }
      await services.depthMaps.load(waterId);
      await connectDevice('fullBoat');
    },
    areas,
  );
  await preview.openTab(t('common.tabs.map'));
  await getContourLabels(preview).first().waitFor();
}

function createGeoJson(): string {
  const [shoreline, island, zone] = createSampleAreas().map(({corners}) =>
    corners.map(({lat, lon}) => [lon, lat]),
  );
  const crossedZone = [zone[0], zone[2], zone[1], zone[3]];
  const features = Object.entries({
    'Heron Lake': [shoreline, island],
    'Sunken trees': [zone],
    Lilies: [crossedZone],
  }).map(([name, coordinates]) => ({
    type: 'Feature',
    properties: {name},
    geometry: {type: 'Polygon', coordinates},
  }));
  return JSON.stringify({type: 'FeatureCollection', features});
}

export const scenes: Record<string, Scene> = {
  async chart(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context);
    await capture('areas-chart');
    await preview.press(t('areas.tool'));
    await capture('areas-list');
    await preview.press(new RegExp(`^${t('areas.kinds.exclusionLine')}`));
    await capture('areas-line');
    await preview.press(t('common.close'));
    await preview.press(/^Sunken trees/);

    // A real drag, which puts the corner beyond the opposite edge.
    const getCentre = async (number: number): Promise<[number, number]> => {
      const box = await preview
        .getByRole('button', t('map.markers.corner', {number}))
        .first()
        .boundingBox();
      return box ? [box.x + box.width / 2, box.y + box.height / 2] : [0, 0];
    };
    await waitUntilStationary(
      preview,
      preview.getByRole('button', t('map.markers.corner', {number: 1})).first(),
    );
    const [[x, y], [otherX, otherY]] = [await getCentre(2), await getCentre(3)];
    await preview.page.mouse.move(...(await getCentre(1)));
    await preview.page.mouse.down();
    await preview.page.mouse.move((x + otherX) / 2 + 40, (y + otherY) / 2, {
      steps: 8,
    });
    await preview.page.mouse.up();
    await preview.waitForText(t('areas.problems.selfCrossing'));
    await capture('areas-crossing');
    await preview.press(t('map.draft.undo'));
    await preview.press(t('areas.corners.next'));
    await capture('areas-corner');
    await preview.press(t('areas.details.title'));
    await capture('areas-details');
    await preview.press(t('common.done'));
    await preview.openTab(t('common.tabs.records'));
    await preview.press(t('records.kinds.waters'), 'radio');
    await preview.press(new RegExp(`^${SAMPLE_WATER_NAME}`));
    await capture('areas-water');
  },

  async marking(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.press(t('areas.tool'));
    await capture('areas-empty');
    await preview.press(t('areas.add'));
    await capture('areas-add');
    await preview.press(new RegExp(`^${t('areas.kinds.shoreline')}`));
    await tapMap(preview, preview.getByRole('img', t('map.markers.boat')), {
      x: -80,
      y: 0,
    });
    await capture('areas-new');
    await preview.press(t('areas.trace.drive'));
    await capture('areas-trace');
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('gpsLoss', true),
    );
    await preview.waitForText(t('areas.trace.noFix.boat'));
    await capture('areas-trace-lost');
  },

  async walking(context) {
    const {preview, t, capture} = context;
    const movePhoneAlong = (
      points: ({x: number; y: number} | null)[],
    ): Promise<void> =>
      preview.evaluate(
        async ({phone}, positions) => {
          for (const position of positions) {
            phone.position = position;
            await new Promise(resolve => setTimeout(() => resolve(null), 2000));
          }
        },
        points.map(point => point && LAKE_PROJECTION.unproject(point)),
      );
    await openSampleLake(context, []);
    await preview.press(t('areas.tool'));
    await preview.press(t('areas.add'));
    await preview.press(new RegExp(`^${t('areas.kinds.shoreline')}`));
    await preview.press(t('areas.trace.walk'));
    await preview.waitForText(t('areas.trace.hints.phone'));
    await movePhoneAlong([{x: 15, y: -140}, {x: 30, y: -138}, null]);
    await preview.waitForText(t('areas.trace.noFix.phone'));
    await capture('areas-walk-lost');
    await movePhoneAlong([{x: 45, y: -118}]);
    await preview.waitForText(t('areas.trace.hints.phone'));
    await movePhoneAlong([
      {x: 40, y: -102},
      {x: 25, y: -98},
    ]);
    await preview.press(t('areas.trace.finish'));
    await capture('areas-walked');
    await preview.press(t('areas.corners.next'));
    await preview.press(t('areas.corners.insertAfter', {number: 1}));
    await capture('areas-corner-added');
    await preview.press(t('areas.corners.remove'));
    await preview.evaluate(({services: {records}}) => {
      records.transaction = () => Promise.reject(new Error('Disk I/O error'));
    });
    await preview.press(t('common.save'));
    await preview.waitForText(t('common.saveFailed'));
    await capture('areas-save-failed');
  },

  async unreadable(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context, []);
    await preview.evaluate(({services: {charts, depthMaps}}) => {
      depthMaps.loadDepthGrid = () =>
        Promise.reject(new Error('Disk I/O error'));
      charts.reload();
    });
    await tapMap(preview, preview.getByRole('button', /^Drop-off/));
    await preview.press(t('autopilot.sendBoat.action'));
    await preview.waitForText(t('autopilot.refusals.chartUnavailable'));
    await capture('trip-chart-unavailable');
    await preview.evaluate(({services}) =>
      Reflect.deleteProperty(services.depthMaps, 'loadDepthGrid'),
    );
    await preview.press(t('common.retry'));
    await preview.waitForText(t('autopilot.preview.leastDepth'));
    await capture('trip-chart-retried');
  },

  async import({preview, t, capture}) {
    await setPickedFile(preview, 'lake.geojson', createGeoJson());
    await preview.openTab(t('common.tabs.settings'));
    await preview.press(t('settings.import'));
    await preview.press(t('transfer.import.chooseFile'));
    await preview.waitForText('lake.geojson');
    await capture('areas-import');
    await preview.press(t('transfer.import.submit'));
    await preview.press(t('transfer.import.showOnMap'));
    await capture('areas-unsurveyed');
  },
};
