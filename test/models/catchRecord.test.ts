import {createEmptyCatch, getWaterChanges} from '../../models/catchRecord';

const RECORD = {
  ...createEmptyCatch('a', 0),
  waterId: 'pond',
  spotId: 'bar',
  lat: 52,
  lon: 13,
};

test("a catch that moves to another water loses its spot's position", () => {
  expect(getWaterChanges(RECORD, 'river')).toMatchObject({
    spotId: null,
    lat: null,
  });
});

test('a catch without a spot keeps its own position', () => {
  expect(
    getWaterChanges({...RECORD, spotId: null}, 'river'),
  ).not.toHaveProperty('lat');
});

test('a catch that gets its first water keeps its spot', () => {
  expect(getWaterChanges({...RECORD, waterId: null}, 'river')).toEqual({
    waterId: 'river',
  });
});
