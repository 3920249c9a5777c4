import assert from 'node:assert/strict';

import {getContourLabels, tapMap} from '../../dev/browser/mapActions';
import type {PreviewPage} from '../../dev/browser/PreviewPage';
import {getDistanceM} from '../../models/geometry';
import {AT_HOME_DISTANCE_M} from '../../models/home';
import {finishMission} from './finishMission';
import {testInPreview} from './testInPreview';

/** In px from Home; at the opening zoom this is about 50 m by 30 m. */
const SURVEY_CORNERS = [
  {x: -70, y: -25},
  {x: 70, y: -25},
  {x: 70, y: -110},
  {x: -70, y: -110},
];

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
    await preview.evaluate(({connectDevice}) => connectDevice('fullBoat'));
    await preview.openTab('Map');
    await preview.press('Name this water');
    await preview.fillField('Name', 'Mill Pond');
    await preview.press('Save');

    await preview.press('Survey');
    const home = preview.getByRole('button', 'Home');
    for (const corner of SURVEY_CORNERS) {
      await tapMap(preview, home, corner);
    }
    await preview.press('10 m', 'radio');
    await preview.waitForText(/^4 passes, 10 m apart/);
    assert.equal(await getContourLabels(preview).count(), 0);
    await preview.press('Preview trip');
    await preview.press('Start survey');
    await finishMission(preview);

    await tapMap(preview, getContourLabels(preview).first());
    await preview.waitForText(/^[\d.,]+ m deep$/);
    await preview.press('Save spot');
    await preview.fillField('Name', 'Ledge');
    await preview.press('Save');

    await tapMap(preview, preview.getByRole('button', /^Ledge, .* deep$/));
    await preview.press('Send boat');
    await preview.press('Bait L', 'radio');
    await preview.press('Send');
    await finishMission(preview);
    const atSpot = await readBoat(preview);
    assert.ok(getDistanceM(atSpot.position, atSpot.spot) < 3);
    assert.deepEqual(atSpot.releaseCounts, [1, 0]);

    await preview.press('Centre the map');
    await preview.press('Fit to water');
    await tapMap(preview, home);
    await preview.press('Return to Home');
    await finishMission(preview);
    const {position, homePosition} = await readBoat(preview);
    assert.ok(getDistanceM(position, homePosition) <= AT_HOME_DISTANCE_M);
  },
);
