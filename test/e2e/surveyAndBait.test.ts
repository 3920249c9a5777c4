import assert from 'node:assert/strict';

import {tapMap} from '../../dev/browser/mapActions';
import type {PreviewPage} from '../../dev/browser/PreviewPage';
import {getDistanceM} from '../../models/geometry';
import {AT_HOME_DISTANCE_M} from '../../models/home';
import {finishMission} from './finishMission';
import {openSurveyedSpot} from './openSurveyedSpot';
import {testInPreview} from './testInPreview';

function readBoat(preview: PreviewPage) {
  return preview.evaluate(async ({services, simulation}) => {
    const {physics, releaseCounts} = simulation.devices.fullBoat.boat;
    const [spot] = await services.records.spots.list();
    const {homePosition} = services.home.store.getState();
    return {position: physics.position, releaseCounts, spot, homePosition};
  });
}

testInPreview(
  'baits a spot that was chosen on a surveyed map',
  async preview => {
    await openSurveyedSpot(preview);
    await preview.press('Send boat');
    await preview.press('Bait L', 'radio');
    await preview.press('Send');
    await finishMission(preview);
    const atSpot = await readBoat(preview);
    assert.ok(getDistanceM(atSpot.position, atSpot.spot) < 3);
    assert.deepEqual(atSpot.releaseCounts, [1, 0]);

    await preview.press('Centre the map');
    await preview.press('Fit to water');
    await tapMap(preview, preview.getByRole('button', 'Home'));
    await preview.press('Return to Home');
    await finishMission(preview);
    const {position, homePosition} = await readBoat(preview);
    assert.ok(getDistanceM(position, homePosition) <= AT_HOME_DISTANCE_M);
  },
);
