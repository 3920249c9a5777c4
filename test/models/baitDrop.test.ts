import {selectShownDrops} from '../../models/baitDrop';
import {getLakePosition} from '../support/createRecord';

const NOW_MS = Date.parse('2026-06-10T12:00:00Z');
const createDrop = (eastM, day) => ({
  ...getLakePosition(eastM, 0),
  releasedAt: `2026-06-${day}T08:00:00Z`,
});

test.each([
  ['that a newer one covers', createDrop(1, '09')],
  ['from an earlier session', createDrop(20, '06')],
])('the map omits a drop %s', (_, omittedDrop) => {
  const drops = [createDrop(0, '10'), createDrop(10, '09')];
  expect(selectShownDrops([...drops, omittedDrop], NOW_MS)).toEqual(drops);
});
