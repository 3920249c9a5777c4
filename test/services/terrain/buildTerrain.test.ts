import {sampleDepthM} from '../../../services/terrain/heightField';
import {createTerrain} from '../../support/createTerrain';

function getSlopeDepthM(x, y) {
  return 1 + x / 30 + y / 60;
}

test.each([
  ['a small water', [0], 3],
  ['a water 6 km long', [0, 6000], 6],
])('%s keeps its depths', async (_, eastOffsetsM, expectedSpacingM) => {
  const {terrain, getBottomPoint} = await createTerrain(
    getSlopeDepthM,
    eastOffsetsM,
  );
  const {x, y, depthM} = getBottomPoint(71, 43);

  expect(terrain.field.spacingM).toBe(expectedSpacingM);
  expect(sampleDepthM(terrain.field, x, y)).toBeCloseTo(depthM, 1);
  expect(terrain.isPartial).toBe(false);
});

test('a stray scan 15 km away is left out', async () => {
  const {terrain} = await createTerrain(getSlopeDepthM, [0, 122, 244, 15_000]);

  expect(terrain.isPartial).toBe(true);
  expect(terrain.field.columnCount * terrain.field.spacingM).toBeLessThan(500);
});
