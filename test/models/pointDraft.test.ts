import {createPointDraft, reducePointDraft} from '../../models/pointDraft';

const [first, second, third] = [1, 2, 3].map(lat => ({
  lat,
  lon: 13,
  spotId: null,
}));

function applyActions(...actions) {
  return actions.reduce(reducePointDraft, createPointDraft([first, second], 2));
}

test('a full draft takes no further point', () => {
  expect(applyActions({type: 'setPoint', point: third}).points).toEqual([
    first,
    second,
  ]);
});

test('a full draft can still move a point', () => {
  const draft = applyActions(
    {type: 'select', index: 0},
    {type: 'setPoint', point: third},
  );

  expect(draft).toMatchObject({points: [third, second], selectedIndex: null});
});

test('the selection follows a reordered point', () => {
  const draft = applyActions({type: 'reorder', fromIndex: 0, toIndex: 1});

  expect(draft).toMatchObject({points: [second, first], selectedIndex: 1});
});

test('undo steps back to the initial points and no further', () => {
  const undo = {type: 'undo'};

  const draft = applyActions(
    {type: 'reorder', fromIndex: 0, toIndex: 1},
    {type: 'remove', index: 0},
    undo,
    undo,
    undo,
  );

  expect(draft).toMatchObject({points: [first, second], history: []});
});
