import {LAKE_PROJECTION} from '../../simulators/lake/lake';
import type {Scene} from '../Scene';
import {openSampleLake} from './areas';

export const scenes: Record<string, Scene> = {
  async view(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context);
    await preview.press(t('map.controls.layers'));
    await preview.press(t('terrain.title'));
    await preview.waitForText(t('terrain.hint'));
    await capture('terrain');

    await preview.press(t('terrain.orbit.right'));
    await preview.press(t('terrain.orbit.up'));
    await preview.press(t('map.controls.zoomIn'));
    await preview.press(t('terrain.readCentre'));
    await preview.evaluate(
      ({services}, target) =>
        services.autopilot.start({
          kind: 'route',
          name: null,
          waypoints: [{...target, hopperIndexes: []}],
        }),
      LAKE_PROJECTION.unproject({x: 10, y: 120}),
    );
    await capture('terrain-trip');
  },

  async nearbyPings(context) {
    const {preview, t, capture} = context;
    await openSampleLake(context);
    await preview.press(t('map.tools.spot'));
    await preview.press(t('terrain.pings.show'));
    await capture('map-pings');
  },
};
