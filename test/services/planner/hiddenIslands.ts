// Lakes with one undrawn island that no pass encircles. Passes run north–south, and each scene is turned to a random heading.
import {min, range} from 'd3-array';

import {createDraw, drawPoint} from './randomLakes';
import {getClearance, getLength, samplePoints} from './trueGeometry';

const RADIUS_M = 110;

function rotatePoint({x, y}, angle) {
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

/** The island lies within `radiusM` of the line from `-tip` to `tip`. The straight way between the ends crosses it. */
function createLake(draw, {tip, radiusM, slope, basinDepthM}, passXs) {
  const heading = draw(0, 7);
  const spine = [0, Math.PI].map(turn => rotatePoint(tip, heading + turn));
  const getDepthM = point =>
    Math.min(basinDepthM, slope * (getClearance(point, [spine]) - radiusM));
  const soundings = passXs
    .flatMap((x, index) =>
      range(-RADIUS_M, RADIUS_M).map(y =>
        rotatePoint({x, y: index % 2 ? -y : y}, heading),
      ),
    )
    .filter(point => getDepthM(point) >= 0.7)
    .map(point => ({
      x: point.x + draw(-0.3, 0.3),
      y: point.y + draw(-0.3, 0.3),
      depthM: getDepthM(point) + draw(-0.03, 0.03),
    }));
  const isOffshore = point => getDepthM(point) >= Math.min(2, basinDepthM);
  const starts = soundings.filter(
    point => isOffshore(point) && Math.hypot(point.x, point.y) < RADIUS_M,
  );
  const from = starts[Math.floor(draw(0, starts.length))];
  const to = drawPoint(
    draw,
    RADIUS_M,
    point =>
      isOffshore(point) &&
      getLength(from, point) > 40 &&
      min(samplePoints([from, point], 2), getDepthM) < 0,
  );
  return {soundings, from, to, getDepthM};
}

/** One to eight passes lie west of the island. The nearest runs up its bank to 10–65% of the basin's depth. */
export function drawOneSidedLake(seed) {
  const draw = createDraw(seed);
  const island = {
    tip: rotatePoint({x: draw(0, 15), y: 0}, draw(0, 7)),
    radiusM: draw(5, 18),
    slope: draw(0.08, 0.3),
    basinDepthM: draw(2.5, 5),
  };
  const {tip, radiusM, slope, basinDepthM} = island;
  const nearestX =
    -Math.abs(tip.x) - radiusM - (draw(0.1, 0.65) * basinDepthM) / slope;
  const spacingM = draw(5, 20);
  const passCount = [1, 2, 4, 8][seed % 4];
  return createLake(
    draw,
    island,
    range(passCount).map(index => nearestX - index * spacingM),
  );
}

/** The island lies between two passes 16–27 m apart, which stay in navigable water. The nearer is 20–60% shallower beside it. */
export function drawStraddledLake(seed) {
  const draw = createDraw(seed);
  const spacingM = draw(16, 27);
  const nearestX = draw(0.4, 0.5) * spacingM;
  const radiusM = draw(2, nearestX - 3.5);
  const slope = draw(0.22, 0.5);
  const island = {
    tip: {x: 0, y: draw(0, 20)},
    radiusM,
    slope,
    basinDepthM: (slope * (nearestX - radiusM)) / draw(0.4, 0.8),
  };
  return createLake(
    draw,
    island,
    range(-4, 4).map(index => nearestX + index * spacingM),
  );
}
