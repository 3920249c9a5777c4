import {getContourLabels, tapMap} from '../../browser/mapActions';
import type {Scene, SceneContext} from '../Scene';

async function openRulerTo(
  {preview, t, capture}: SceneContext,
  spotName: RegExp,
): Promise<void> {
  await preview.press(t('map.controls.fit'));
  await tapMap(
    preview,
    preview.page
      .getByTestId('map')
      .getByRole('button', {name: spotName})
      .first(),
  );
  await capture('ruler-entry');
  await preview.press(t('ruler.measureToSpot'));
  await preview.getByRole('img', t('ruler.chart')).waitFor();
}

export const scenes: Record<string, Scene> = {
  async weedAndRuler(context) {
    const {preview, t, capture} = context;
    await preview.evaluate(async ({loadSampleData, services}) => {
      await loadSampleData();
      const [water] = await services.records.waters.list();
      await services.depthMaps.load(water.id);
    });
    await preview.openTab(t('common.tabs.map'));
    await getContourLabels(preview).first().waitFor();
    await capture('map-relief', {night: true});
    await preview.press(t('map.controls.layers'));
    await capture('map-relief-switch');
    await preview.press(t('map.layers.weed'), 'radio');
    await preview.press(t('common.close'));
    await preview.waitForText(t('map.weed.none'));
    await capture('map-weed', {night: true});

    await openRulerTo(context, /Behind the island/);
    await capture('ruler-gaps');
    await preview.press(t('common.close'));
    await preview.evaluate(({services}) =>
      services.settings.update({depthOverlay: 'depth'}),
    );
    await openRulerTo(context, /Weed edge/);
    await tapMap(
      preview,
      preview.getByRole('img', t('ruler.end', {letter: 'B'})),
      {x: -28, y: -10},
    );
    await capture('ruler-weed', {night: true});
  },
};
