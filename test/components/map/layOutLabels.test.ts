import {layOutLabels} from '../../../components/map/view/layOutLabels';
import {areOverlapping} from '../../../models/labelLayout';
import {fromScreenOffset} from '../../../models/mapCamera';
import {
  createDepthLayer,
  createTile,
  LAYER_ORIGIN,
} from '../../fakes/createDepthLayer';

const camera = {...LAYER_ORIGIN, zoom: 18};
const size = {width: 400, height: 800};
const view = {camera, size, freeArea: {x: 0, y: 0, ...size}};

function createMarker(id, x, y, kind = 'spot') {
  const position = fromScreenOffset(camera, {x, y});
  return {
    id,
    kind,
    position,
    caption: 'A long spot name',
    accessibilityLabel: id,
  };
}

function layOut({
  markers = [],
  numericLabels = [],
  routeLines = [],
  tiles = [],
  ...content
}) {
  const contours = {layer: createDepthLayer(tiles), formatLevel: String};
  return layOutLabels(
    {markers, numericLabels, routeLines, contours, ...content},
    view,
  );
}

test('of two captions that collide, the selected spot keeps the side below', () => {
  const markers = [
    createMarker('plain', 0, 0),
    createMarker('selected', 50, 0, 'selectedSpot'),
  ];

  const {captions} = layOut({markers});

  expect(captions.get('selected').side).toEqual({x: 0, y: 1});
  expect(captions.get('plain').side).toEqual({x: -1, y: 0});
});

test('a caption at the edge of the screen goes to the inner side', () => {
  const {captions} = layOut({markers: [createMarker('edge', 180, 0)]});

  expect(captions.get('edge').side).toEqual({x: -1, y: 0});
});

test('a caption at the edge shifts inwards when its inner side is occupied', () => {
  const waypoint = {...createMarker('1', 120, 0), caption: undefined};

  const {captions} = layOut({
    markers: [createMarker('edge', 160, 0), waypoint],
  });

  expect(captions.get('edge').side).toEqual({x: -0.5, y: 1});
});

test('a caption that the edge would cut is dropped', () => {
  const markers = [createMarker('spot', 0, 0)];
  const freeArea = {x: 0, y: 0, width: 60, height: 400};

  const {captions} = layOutLabels(
    {markers, numericLabels: [], routeLines: [], contours: null},
    {...view, freeArea},
  );

  expect(captions.has('spot')).toBe(false);
});

test('a marker beyond the edge of the screen has no caption', () => {
  const {captions} = layOut({markers: [createMarker('outside', 220, 0)]});

  expect(captions.has('outside')).toBe(false);
});

test('a marker under a control has no caption', () => {
  const {captions} = layOut({
    markers: [createMarker('covered', 0, 0)],
    controlBoxes: [{x: 0, y: -10, width: 120, height: 34}],
  });

  expect(captions.has('covered')).toBe(false);
});

test('a range label is not under the crosshair', () => {
  const numericLabels = [{kind: 'range', text: '20 m', position: camera}];

  expect(layOut({numericLabels}).numericLabels).toHaveLength(1);
  expect(layOut({numericLabels, hasCrosshair: true}).numericLabels).toEqual([]);
});

test('a contour label does not overlap a route', () => {
  const tiles = [
    {
      ...createTile(0, 0, 1),
      labels: [{x: 0, y: 25, level: 0, isMajor: true, clearanceM: 20}],
    },
  ];
  const createLine = x =>
    [200, -200].map(y => fromScreenOffset(camera, {x, y}));

  expect(
    layOut({tiles, routeLines: [createLine(40)]}).numericLabels,
  ).toHaveLength(1);
  expect(
    layOut({tiles, routeLines: [createLine(5)]}).numericLabels,
  ).toHaveLength(0);
});

describe('a caption leaves the side below its marker', () => {
  const toPosition = ([x, y]) => fromScreenOffset(camera, {x, y});
  // It cuts only the lower left corner of the caption's box.
  const line = [
    [-100, -30],
    [0, 70],
  ].map(toPosition);
  const handles = [{position: toPosition([-40, 20]), sizeDp: 26}];

  test.each([
    ['a route', {routeLines: [line]}],
    ["a tool's line", {toolShape: {line, handles: []}}],
    ["a tool's handle", {toolShape: {line: [], handles}}],
    ['a control', {controlBoxes: [{x: 0, y: 30, width: 120, height: 34}]}],
  ])('for %s', (_, content) => {
    const markers = [createMarker('spot', 0, 0)];

    const {captions} = layOut({markers, ...content});

    expect(captions.get('spot').side).toEqual({x: 1, y: 0});
  });
});

test('a caption with no other side lies on a route', () => {
  const routeLines = [-40, -12, 12].map(y =>
    [-200, 200].map(x => fromScreenOffset(camera, {x, y})),
  );

  const {captions} = layOut({
    markers: [createMarker('spot', 0, 0)],
    routeLines,
  });

  expect(captions.has('spot')).toBe(true);
});

test('a caption with no free side is dropped', () => {
  const neighbours = [
    [0, 35],
    [0, -35],
    [40, 0],
    [-40, 0],
  ].map(([x, y]) => createMarker(`${x},${y}`, x, y));

  const {captions} = layOut({
    markers: [createMarker('enclosed', 0, 0), ...neighbours],
  });

  expect(captions.has('enclosed')).toBe(false);
});

describe('a rod with a bait mark and neighbours beside and above it', () => {
  const neighbours = [
    [0, -35],
    [40, -8],
    [-40, -8],
  ].map(([x, y]) => ({
    ...createMarker(`${x},${y}`, x, y),
    caption: undefined,
  }));
  const createMarkers = name => [
    {...createMarker('bait', 0, 0, 'baitDrop'), caption: '9 Jan'},
    {...createMarker('rod', 0, 0, 'rod'), caption: name},
    ...neighbours,
  ];

  test('keeps its name', () => {
    const {captions} = layOut({markers: createMarkers('Gravel bar')});

    expect([...captions.keys()]).toEqual(['rod']);
  });

  test('shows no date where its name does not fit', () => {
    const markers = createMarkers('A long spot name');
    const freeArea = {x: 0, y: 0, width: 80, height: 400};

    const {captions} = layOutLabels(
      {markers, numericLabels: [], routeLines: [], contours: null},
      {...view, freeArea},
    );

    expect(captions.size).toBe(0);
  });
});

test('a bait mark shows no date while its rod is beyond the edge', () => {
  const markers = [
    createMarker('bait', 0, -392, 'baitDrop'),
    createMarker('rod', 0, -392, 'rod'),
  ];

  expect(layOut({markers}).captions.size).toBe(0);
});

test('a catch count does not cover the selected position', () => {
  const spot = {...createMarker('spot', 0, 0), catchCount: 16};
  const cursor = createMarker('cursor', 20, -27, 'cursor');

  expect(layOut({markers: [spot]}).catchCounts.size).toBe(1);
  expect(layOut({markers: [spot, cursor]}).catchCounts.size).toBe(0);
});

test('a numeric label that overlaps a pin, a caption or another label is dropped', () => {
  const numericLabels = [
    [0, -12],
    [40, 12],
    [0, 80],
    [5, 85],
  ].map(([x, y], index) => ({
    text: String(index),
    position: fromScreenOffset(camera, {x, y}),
  }));

  const layout = layOut({markers: [createMarker('spot', 0, 0)], numericLabels});

  expect(layout.numericLabels.map(label => label.text)).toEqual(['2']);
});

test('a range label on a route is dropped', () => {
  const [start, position, end] = [200, 0, -200].map(y =>
    fromScreenOffset(camera, {x: 0, y}),
  );

  const layout = layOut({
    numericLabels: [{kind: 'range', text: '50 m', position}],
    routeLines: [[start, end]],
  });

  expect(layout.numericLabels).toEqual([]);
});

test('a range label that the edge would cut is dropped', () => {
  const position = fromScreenOffset(camera, {x: 195, y: 0});

  const layout = layOut({
    numericLabels: [{kind: 'range', text: '50 m', position}],
  });

  expect(layout.numericLabels).toEqual([]);
});

test('contour labels do not overlap', () => {
  const labels = Array.from({length: 40}, (_, x) => ({
    x,
    y: 25,
    level: 0,
    isMajor: true,
    clearanceM: 20,
  }));

  const {numericLabels} = layOut({tiles: [{...createTile(0, 0, 1), labels}]});

  const boxes = numericLabels.map(label => label.box);
  expect(boxes.length).toBeGreaterThan(1);
  expect(
    boxes.filter(box =>
      boxes.some(other => other !== box && areOverlapping(box, other)),
    ),
  ).toEqual([]);
});

test('a contour is not labelled where another one runs through the label', () => {
  const tile = createTile(0, 0, 2);
  const [x, y] = tile.contours[1].lines[0];
  const labels = [{x: x - 0.2, y, level: 0, isMajor: true, clearanceM: 0.2}];

  expect(layOut({tiles: [{...tile, labels}]}).numericLabels).toEqual([]);
});
