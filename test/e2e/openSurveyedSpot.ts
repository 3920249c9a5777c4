import assert from 'node:assert/strict';

import {getContourLabels, tapMap} from '../../dev/browser/mapActions';
import type {PreviewPage} from '../../dev/browser/PreviewPage';
import {finishMission} from './finishMission';

/** In px from Home; at the opening zoom this is about 50 m by 30 m. */
const SURVEY_CORNERS = [
  {x: -70, y: -25},
  {x: 70, y: -25},
  {x: 70, y: -110},
  {x: -70, y: -110},
];

/** From a fresh install: surveys "Mill Pond", saves "Ledge" on a contour and opens that spot's card. */
export async function openSurveyedSpot(preview: PreviewPage) {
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
  await preview.waitForText(/^4 passes, 10\sm apart/);
  assert.equal(await getContourLabels(preview).count(), 0);
  await preview.press('Preview trip');
  await preview.press('Start survey');
  await finishMission(preview);
  await preview.waitForText('Survey finished.');

  await tapMap(preview, getContourLabels(preview).first());
  await preview.waitForText(/^[\d.,]+\sm deep$/);
  await preview.press('Save spot');
  await preview.fillField('Name', 'Ledge');
  await preview.press('Save');

  await tapMap(preview, preview.getByRole('button', /^Ledge, .* deep$/));
}
