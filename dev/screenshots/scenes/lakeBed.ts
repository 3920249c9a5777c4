import {
  getContourLabels,
  tapMap,
  waitUntilStationary,
} from '../../browser/mapActions';
import type {Scene, SceneContext} from '../Scene';

async function openMappedLake({preview, t}: SceneContext): Promise<void> {
  await preview.evaluate(async ({loadSampleData, services}) => {
    await loadSampleData();
    const [water] = await services.records.waters.list();
    await services.depthMaps.load(water.id);
  });
  await preview.openTab(t('common.tabs.map'));
  await getContourLabels(preview).first().waitFor();
}

export const scenes: Record<string, Scene> = {
  async layers(context) {
    const {preview, t, capture} = context;
    await openMappedLake(context);
    await capture('map-relief');
    await preview.press(t('map.controls.layers'));
    await capture('map-relief-switch');
    await preview.press(t('map.layers.weed'), 'radio');
    await preview.press(t('common.close'));
    await preview.waitForText(t('map.weed.none'));
    await capture('map-weed');
  },

  async ruler(context) {
    const {preview, t, capture} = context;
    await openMappedLake(context);
    await preview.evaluate(async ({services}) => {
      const [site] = await services.records.launchSites.list({search: 'Lawn'});
      await services.launchSites.select(site);
    });
    const spot = preview.getByRole('button', /^Sunken tree/);
    // The camera moves a second time when the dock has been measured.
    await waitUntilStationary(preview, spot);
    await tapMap(preview, spot);
    await capture('ruler-entry');
    await preview.press(t('ruler.measureToSpot'));
    await preview.waitForText(t('map.weed.noEchoes'));
    await capture('ruler');
  },
};
