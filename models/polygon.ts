import type {Coordinates} from './depthMap';
import type {Point} from './geometry';
import {interpolate} from './math';

export function getEdges(corners: Point[]): [Point, Point][] {
  return corners.map((corner, index) => [
    corner,
    corners[(index + 1) % corners.length],
  ]);
}

/** Positive for a counterclockwise ring. */
export function getSignedArea(ring: Coordinates): number {
  let sum = 0;
  let previous = ring.length - 2;
  for (let index = 0; index < ring.length; previous = index, index += 2) {
    sum +=
      (ring[previous] - ring[index]) * (ring[previous + 1] + ring[index + 1]);
  }
  return sum / 2;
}

/** Each x where the horizontal line at `y` crosses `ring`, ascending. */
export function findCrossings(ring: Coordinates, y: number): number[] {
  const crossings: number[] = [];
  let previous = ring.length - 2;
  for (let index = 0; index < ring.length; previous = index, index += 2) {
    const fromY = ring[previous + 1];
    const toY = ring[index + 1];
    if (fromY > y !== toY > y) {
      const fraction = (y - fromY) / (toY - fromY);
      crossings.push(interpolate(ring[previous], ring[index], fraction));
    }
  }
  return crossings.sort((first, second) => first - second);
}

export function isInsideRing(ring: Coordinates, x: number, y: number): boolean {
  return (
    findCrossings(ring, y).filter(crossing => crossing > x).length % 2 === 1
  );
}
