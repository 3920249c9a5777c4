import {MAX_NAME_LENGTH} from '../../../models/spot';
import {LANDMARKS} from '../../simulators/lake/lake';
import type {Scene} from '../Scene';

const LONG_NAME = 'W'.repeat(MAX_NAME_LENGTH);

export const scenes: Record<string, Scene> = {
  async withoutSpaces({preview, t, capture}) {
    await preview.evaluate(
      async ({connectDevice, services, simulation}, {name, position}) => {
        const {connections, currentWater, records} = services;
        await connectDevice('basicBoat');
        await connections.updateDevice(simulation.devices.basicBoat.info.id, {
          name,
        });
        const {id: waterId} = await currentWater.create(name, position);
        const fields = {...position, name, waterId};
        const spot = await records.spots.create({
          ...fields,
          depthM: 2.4,
          bottomType: null,
          notes: '',
        });
        await records.routes.create({
          name,
          waterId,
          waypoints: [
            {...position, spotId: spot.id},
            {...position, lat: position.lat + 0.0004, spotId: null},
          ],
        });
      },
      {name: LONG_NAME, position: LANDMARKS.launch},
    );
    await capture('long-name-devices');
    await preview.openTab(t('common.tabs.records'));
    await capture('long-name-list');
    await preview.press(LONG_NAME);
    await capture('long-name-spot');
    await preview.press(t('records.showOnMap'));
    await capture('long-name-map');
    await preview.openTab(t('common.tabs.records'));
    await preview.openTab(t('common.tabs.records'));
    await preview.press(t('records.kinds.routes'), 'radio');
    await preview.press(LONG_NAME);
    await preview.press(t('records.route.editOnMap'));
    await preview.waitForText(t('map.route.save'));
    await capture('long-name-route-editor');
  },
};
