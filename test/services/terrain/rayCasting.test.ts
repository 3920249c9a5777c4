import {getPointDistanceM} from '../../../models/geometry';
import {layOutAnnotations} from '../../../services/terrain/annotations';
import {anchorCamera, pickBottom} from '../../../services/terrain/rayCasting';
import {projectPoint} from '../../../services/terrain/terrainCamera';
import {createTerrain} from '../../support/createTerrain';

const FROM_SOUTH = {azimuthDeg: 0, tiltDeg: 70, exaggeration: 5};
const FROM_NORTH = {...FROM_SOUTH, azimuthDeg: 180};
const BOX = {x: 0, y: 0, width: 20, height: 20};

function pickAt(view, point) {
  return pickBottom(view, projectPoint(view, point, point.depthM));
}

test.each([
  [0, 0],
  [0, 70],
  [75, 40],
  [-100, 55],
])(
  'a tap finds its bottom at azimuth %d°, tilt %d°',
  async (azimuthDeg, tiltDeg) => {
    const {getView, getBottomPoint} = await createTerrain();
    const point = getBottomPoint(50, 30);

    const hit = pickAt(getView({azimuthDeg, tiltDeg}), point);

    expect(getPointDistanceM(hit, point)).toBeLessThan(0.5);
  },
);

test('a tap finds the bar, not the bottom behind it', async () => {
  const {getView, getBottomPoint} = await createTerrain();

  const hit = pickAt(getView(FROM_SOUTH), getBottomPoint(60, 90));

  expect(getPointDistanceM(hit, getBottomPoint(60, 55))).toBeLessThan(2);
});

test('a tap beside the map finds nothing', async () => {
  const {getView, getBottomPoint} = await createTerrain();

  expect(pickAt(getView(), getBottomPoint(-20, 30))).toBeNull();
});

test.each([
  ['hidden from the far side of a bar', FROM_SOUTH, false],
  ['in view from its own side', FROM_NORTH, true],
  ['in view from above', {tiltDeg: 0}, true],
])('a point on the bottom is %s', async (_, camera, isVisible) => {
  const {getView, getBottomPoint} = await createTerrain();
  const marker = {...getBottomPoint(30, 90), iconBox: BOX, captionBox: null};

  const {markers, labels} = layOutAnnotations(
    getView(camera),
    [marker],
    [getBottomPoint(90, 90)],
  );

  expect(markers[0].isBottomVisible).toBe(isVisible);
  expect(labels[0] !== null).toBe(isVisible);
});

test("a marker's line ends at the crest that hides its foot", async () => {
  const {getView, getBottomPoint} = await createTerrain();
  const view = getView(FROM_SOUTH);
  const crest = getBottomPoint(60, 60);
  const marker = {...getBottomPoint(60, 90), iconBox: BOX, captionBox: null};

  const [{lineEndY}] = layOutAnnotations(view, [marker], []).markers;

  const errorDp = lineEndY - projectPoint(view, crest, crest.depthM).y;
  // The 3 m grid rounds off the crest.
  expect(Math.abs(errorDp) / (view.dpPerM * view.dropPerM)).toBeLessThan(0.4);
});

test("a depth label on a marker's line is hidden", async () => {
  const {getView, getBottomPoint} = await createTerrain();
  const view = getView();
  const point = getBottomPoint(50, 30);
  const iconBox = {x: 0, y: -50, width: 10, height: 10};
  const marker = {...point, iconBox, captionBox: null};

  expect(layOutAnnotations(view, [], [point]).labels).not.toEqual([null]);
  expect(layOutAnnotations(view, [marker], [point]).labels).toEqual([null]);
});

test('of two captions that overlap, the first is shown', async () => {
  const {getView, getBottomPoint} = await createTerrain();
  const captionBox = {x: 0, y: -25, width: 100, height: 17};
  const anchors = [50, 60].map(x => ({
    ...getBottomPoint(x, 30),
    iconBox: BOX,
    captionBox,
  }));

  const {markers} = layOutAnnotations(getView(), anchors, []);

  expect(markers.map(marker => marker.hasCaption)).toEqual([true, false]);
});

test('a caption under a control is hidden', async () => {
  const {getView, getBottomPoint} = await createTerrain();
  const view = getView();
  const captionBox = {x: 0, y: -25, width: 100, height: 17};
  const anchor = {...getBottomPoint(50, 30), iconBox: BOX, captionBox};
  const {x, y} = projectPoint(view, anchor, 0);
  const controlBox = {...BOX, x: x + 50, y: y - 25};

  const {markers} = layOutAnnotations(view, [anchor], [], [controlBox]);

  expect(markers[0].hasCaption).toBe(false);
});

test('a caption that the edge of the viewport would cut is hidden', async () => {
  const {getView, getBottomPoint} = await createTerrain();
  const view = getView();
  const captionBox = {x: 0, y: -25, width: view.size.width, height: 17};
  const anchor = {...getBottomPoint(20, 30), iconBox: BOX, captionBox};

  const {markers} = layOutAnnotations(view, [anchor], []);

  expect(markers[0].hasCaption).toBe(false);
});

test('anchoring the camera on the bottom leaves the picture unchanged', async () => {
  const {getView, getBottomPoint} = await createTerrain();
  const point = getBottomPoint(40, 20);
  const view = getView({...getBottomPoint(60, 10), depthM: 2, zoom: 2});

  const camera = anchorCamera(view);

  expect(camera.depthM).toBeCloseTo(5.1, 1);
  expect(
    getPointDistanceM(
      projectPoint(getView(camera), point, 3),
      projectPoint(view, point, 3),
    ),
  ).toBeCloseTo(0);
});
