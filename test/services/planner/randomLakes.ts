import {range} from 'd3-array';

import {createRandom} from '../../../dev/depthMap/simulateSurvey';
import {listSoundings} from './support';
import {getClearance, getLength, isWater, listSegments} from './trueGeometry';

const LAKE_FACTOR = Number(process.env.LAKE_FACTOR ?? 1);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

export const listSeeds = count =>
  range(FIRST_SEED, FIRST_SEED + count * LAKE_FACTOR);

export function createDraw(seed) {
  const random = createRandom(seed);
  return (low, high) => low + (high - low) * random();
}

const movePoint = ({x, y}, angle, distanceM) => ({
  x: x + distanceM * Math.cos(angle),
  y: y + distanceM * Math.sin(angle),
});

/** A concave polygon in either direction. */
export function drawPolygon(draw, centre, radiusM, cornerCount) {
  const phase = draw(0, 7);
  const points = range(cornerCount).map(index =>
    movePoint(
      centre,
      phase + (2 * Math.PI * (index + draw(0, 0.45))) / cornerCount,
      radiusM * draw(0.35, 1),
    ),
  );
  return draw(0, 1) < 0.5 ? points : points.reverse();
}

/** A shoreline, islands, no-go areas, and lines of which two may form a wall with one gap. */
export function drawShapes(draw, radiusM) {
  const origin = {x: 0, y: 0};
  const drawCentre = () =>
    movePoint(origin, draw(0, 7), draw(0, 0.7 * radiusM));
  const shapes = range(Math.floor(draw(1, 9))).map(() => {
    const kind = ['island', 'exclusionZone', 'exclusionLine'][
      Math.floor(draw(0, 3))
    ];
    const count = Math.floor(
      kind === 'exclusionLine' ? draw(2, 5) : draw(3, 8),
    );
    return {
      kind,
      points: drawPolygon(
        draw,
        drawCentre(),
        radiusM * draw(0.05, 0.35),
        count,
      ),
    };
  });
  if (draw(0, 1) < 0.5) {
    const [gap, angle, halfGapM] = [drawCentre(), draw(0, 7), draw(4, 7)];
    for (const side of [angle, angle + Math.PI]) {
      const tip = movePoint(gap, side, halfGapM);
      const points = [tip, movePoint(tip, side + draw(-0.5, 0.5), 2 * radiusM)];
      shapes.push({kind: 'exclusionLine', points});
    }
  }
  if (draw(0, 1) < 0.8) {
    shapes.push({
      kind: 'shoreline',
      points: drawPolygon(draw, origin, 1.3 * radiusM, 14),
    });
  }
  return shapes;
}

export function drawPoint(draw, radiusM, isAccepted) {
  for (let attempt = 0; attempt < 100_000; attempt++) {
    const point = {x: draw(-radiusM, radiusM), y: draw(-radiusM, radiusM)};
    if (isAccepted(point)) {
      return point;
    }
  }
  throw new Error(`No accepted point within radiusM=${radiusM}`);
}

export function drawWaterPoint(
  draw,
  radiusM,
  shapes,
  minClearanceM,
  maxClearanceM = Infinity,
) {
  const segments = listSegments(shapes);
  return drawPoint(draw, radiusM, point => {
    const clearanceM = getClearance(point, segments);
    return (
      clearanceM >= minClearanceM &&
      clearanceM <= maxClearanceM &&
      isWater(point, shapes)
    );
  });
}

export const SURVEYED_RADIUS_M = 110;

/**
 * A lake with two elongated islands that nobody has drawn, surveyed in passes
 * that stop at `stopDepthM`. The ends lie on either side of the first island.
 */
export function drawSurveyedLake(draw, stopDepthM) {
  const islands = [0, 1].map(index => {
    const centre = movePoint(
      {x: 0, y: 0},
      draw(0, 7),
      index === 0 ? draw(0, 15) : draw(70, 100),
    );
    const [angle, halfLengthM] = [draw(0, 7), draw(0, 25)];
    return {
      centre,
      spine: [-1, 1].map(sign => movePoint(centre, angle, sign * halfLengthM)),
      radiusM: draw(6, 18),
      slope: draw(0.06, 0.3),
    };
  });
  const basinDepthM = draw(2.5, 5);
  const getLandDistanceM = (point, island) =>
    getClearance(point, [island.spine]) - island.radiusM;
  const getDepthM = point =>
    Math.min(
      basinDepthM,
      ...islands.map(island => island.slope * getLandDistanceM(point, island)),
    );
  const soundings = listSoundings({
    radiusM: SURVEYED_RADIUS_M,
    spacingM: draw(3, 10),
    getDepthM,
    isSounded: ({depthM}) => depthM >= stopDepthM,
  }).map(({x, y, depthM}) => ({
    x: x + draw(-0.5, 0.5),
    y: y + draw(-0.5, 0.5),
    depthM: depthM + draw(-0.03, 0.03),
  }));
  const isOpenWater = point => getDepthM(point) >= 2.4;
  const from = drawPoint(draw, SURVEYED_RADIUS_M - 15, isOpenWater);
  const to = drawPoint(
    draw,
    SURVEYED_RADIUS_M - 15,
    point =>
      isOpenWater(point) &&
      getLength(from, point) > 40 &&
      getClearance(islands[0].centre, [[from, point]]) < 20,
  );
  /** To the nearest water that is shallower than `depthM`. */
  const getContourDistanceM = (point, depthM) =>
    Math.min(
      ...islands.map(
        island => getLandDistanceM(point, island) - depthM / island.slope,
      ),
    );
  return {soundings, from, to, getContourDistanceM};
}
