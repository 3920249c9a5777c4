import {pickContourLabels} from '../../../components/map/view/pickContourLabels';

test('a rotated map labels the contours that are in view', () => {
  const origin = {lat: 52, lon: 13};
  const labels = [
    {level: 1, x: 100, y: 0},
    {level: 2, x: 0, y: 100},
  ].map(label => ({...label, clearanceM: 50, isMajor: true}));
  const size = {width: 200, height: 800};
  const picked = pickContourLabels(
    {origin, tiles: [{labels}]},
    {camera: {...origin, zoom: 18, azimuthDeg: 90}, size},
    () => true,
  );
  expect(picked.map(({level}) => level)).toEqual([1]);
});
