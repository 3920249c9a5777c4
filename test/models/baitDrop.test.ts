import {mergeHopperDrops, selectShownDrops} from '../../models/baitDrop';
import {getLakePosition} from '../support/createRecord';

const NOW_MS = Date.parse('2026-06-10T12:00:00Z');
const createDrop = (eastM, day) => ({
  ...getLakePosition(eastM, 0),
  releasedAt: `2026-06-${day}T08:00:00Z`,
  hopperIndexes: [0],
});

test.each([
  ['that a newer one covers', createDrop(1, '09')],
  ['from an earlier session', createDrop(20, '06')],
  ['that was cast by hand', {...createDrop(20, '09'), hopperIndexes: []}],
])('the map omits a drop %s', (_, omittedDrop) => {
  const drops = [createDrop(0, '10'), createDrop(10, '09')];
  expect(selectShownDrops([...drops, omittedDrop], NOW_MS)).toEqual(drops);
});

test.each([
  ['two hoppers around midnight', 1, '2026-06-11T00:00:01Z', 1],
  ['two rods at one spot', 2, '2026-06-10T23:59:59Z', 2],
  ['two trips of one rod', 1, '2026-06-11T00:03:00Z', 2],
])(
  'the timeline has the releases of %s',
  (_, rodNumber, releasedAt, expectedCount) => {
    const drops = [
      {spotId: 'bar', rodNumber, releasedAt},
      {spotId: 'bar', rodNumber: 1, releasedAt: '2026-06-10T23:59:58Z'},
    ];
    expect(mergeHopperDrops(drops)).toHaveLength(expectedCount);
  },
);
