import assert from 'node:assert/strict';

import {LAKE_PROJECTION} from '../../dev/simulators/lake/lake';
import {testInPreview} from './testInPreview';

testInPreview(
  'lose the link on a trip with the phone locked',
  async preview => {
    const waitFor = (condition: string) =>
      preview.page.waitForFunction(`leadlineDev.${condition}`);

    await preview.evaluate(
      async ({connectDevice, phone, services, simulation}, waypoint) => {
        await connectDevice('fullBoat');
        await services.autopilot.start({
          kind: 'route',
          name: null,
          waypoints: [{...waypoint, hopperIndexes: []}],
        });
        phone.setForeground(false);
        simulation.setFailure('signalLoss', true);
      },
      LAKE_PROJECTION.unproject({x: 0, y: 120}),
    );
    await waitFor('phone.store.getState().sound');
    await preview.evaluate(({phone, simulation}) => {
      phone.pressAction('stop');
      simulation.setFailure('signalLoss', false);
    });
    await waitFor(
      "simulation.devices.fullBoat.boat.autopilot.state === 'aborted'",
    );
    await preview.evaluate(({phone}) => phone.setForeground(true));

    await preview.waitForText(/^BB-2 is connected again/);
    assert.deepEqual(await preview.evaluate(({phone}) => phone.playedSounds), [
      'linkLost',
    ]);
  },
);
