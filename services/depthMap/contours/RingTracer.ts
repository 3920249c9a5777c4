import type {Coordinates, Rectangle} from '../../../models/depthMap';
import {type Field, NODE_SPACING_M} from '../surface/grid';
import {SMOOTH_NODE_COUNT} from '../surface/smoothField';

/** What bounds a band at a vertex of its ring. */
export type VertexKind = 'contour' | 'outline' | 'tileBorder';

export interface Ring {
  coordinates: Coordinates;
  kinds: VertexKind[];
}

/** A frame of nodes outside every band closes the rings along the tile's border. */
const SIZE = SMOOTH_NODE_COUNT + 2;
const FRAME = -2;
const UNPAINTED = -1;
/** `visitedBands` has one bit per band. */
const MAX_BAND_INDEX = 30;

// East, north, west, south: each direction is a left turn from the one before.
const STEP_X = [1, 0, -1, 0];
const STEP_Y = [0, 1, 0, -1];
const STEPS = [1, SIZE, -1, -SIZE];
const FIELD_STEPS = [1, SMOOTH_NODE_COUNT, -1, -SMOOTH_NODE_COUNT];
const EAST = 0;

/**
 * Marching squares for all levels of one tile. It follows each ring instead of
 * scanning the grid once per level, so the cost is that of the output.
 */
export class RingTracer {
  private readonly bandIndexes = new Int8Array(SIZE * SIZE).fill(FRAME);
  /** Per node, the bands whose ring has crossed the edge to its east. */
  private readonly visitedBands = new Int32Array(SIZE * SIZE);
  /** The nodes that are in a higher band than their eastern neighbour. Every ring passes one. */
  private readonly startNodes: number[] = [];

  /** `levels` ascend in steps of `interval`, and the first band also holds all lower values. */
  constructor(
    private readonly field: Pick<Field, 'values' | 'coverage'>,
    private readonly rectangle: Rectangle,
    private readonly levels: number[],
    interval: number,
  ) {
    const {values, coverage} = field;
    const {bandIndexes, startNodes} = this;
    const firstLevel = levels[0];
    const lastBand = Math.min(levels.length - 1, MAX_BAND_INDEX);
    let source = 0;
    for (let row = 1; row <= SMOOTH_NODE_COUNT; row++) {
      const start = row * SIZE + 1;
      const end = start + SMOOTH_NODE_COUNT;
      let westBand = UNPAINTED;
      bandIndexes.fill(UNPAINTED, start, end);
      for (let node = start; node < end; node++, source++) {
        let band = UNPAINTED;
        if (coverage[source] > 0) {
          const index = lastBand && (values[source] - firstLevel) / interval;
          band = index > lastBand ? lastBand : index > 0 ? index | 0 : 0;
          bandIndexes[node] = band;
        }
        if (westBand > band) {
          startNodes.push(node - 1);
        }
        westBand = band;
      }
      startNodes.push(end - 1);
    }
  }

  /** For each level, the rings around the nodes at or above it, with the inside on their left. */
  traceRings(): Ring[][] {
    const {bandIndexes, visitedBands} = this;
    const rings = this.levels.map((): Ring[] => []);
    for (const node of this.startNodes) {
      const eastBand = bandIndexes[node + 1];
      for (let band = bandIndexes[node]; band > eastBand && band >= 0; band--) {
        if ((visitedBands[node] & (1 << band)) === 0) {
          rings[band].push(this.traceRing(node, band));
        }
      }
    }
    return rings;
  }

  /** Walks the grid edges that lead from an inside node, in `direction`, to an outside one. */
  private traceRing(startNode: number, band: number): Ring {
    const {bandIndexes, visitedBands} = this;
    const ring: Ring = {coordinates: [], kinds: []};
    let node = startNode;
    let direction = EAST;
    do {
      if (direction === EAST) {
        visitedBands[node] |= 1 << band;
      }
      const left = (direction + 1) % 4;
      const ahead = node + STEPS[left];
      const diagonal = ahead + STEPS[direction];
      this.addVertex(ring, node, direction, band);
      if (bandIndexes[ahead] < band) {
        direction = left;
      } else if (bandIndexes[diagonal] < band) {
        node = ahead;
        // Along the tile's border only the ends of a straight run are vertices.
        while (
          bandIndexes[node + STEPS[direction]] === FRAME &&
          bandIndexes[node + STEPS[left]] >= band &&
          node !== startNode
        ) {
          visitedBands[node] |= direction === EAST ? 1 << band : 0;
          node += STEPS[left];
        }
      } else {
        node = diagonal;
        direction = (direction + 3) % 4;
      }
    } while (node !== startNode || direction !== EAST);
    return ring;
  }

  private addVertex(
    ring: Ring,
    node: number,
    direction: number,
    band: number,
  ): void {
    const column = (node % SIZE) - 1;
    const row = (node - column - 1) / SIZE - 1;
    const outsideBand = this.bandIndexes[node + STEPS[direction]];
    let kind: VertexKind = 'tileBorder';
    let fraction = 0;
    if (outsideBand !== FRAME) {
      const {values, coverage} = this.field;
      const inside = row * SMOOTH_NODE_COUNT + column;
      const outside = inside + FIELD_STEPS[direction];
      const level = this.levels[band];
      kind = 'contour';
      fraction =
        band > 0 && values[outside] < level
          ? (values[inside] - level) / (values[inside] - values[outside])
          : 1;
      if (outsideBand === UNPAINTED) {
        const edgeFraction =
          coverage[inside] / (coverage[inside] - coverage[outside]);
        if (edgeFraction <= fraction) {
          kind = 'outline';
          fraction = edgeFraction;
        }
      }
    }
    const {minX, minY} = this.rectangle;
    ring.coordinates.push(
      minX + (column + fraction * STEP_X[direction]) * NODE_SPACING_M,
      minY + (row + fraction * STEP_Y[direction]) * NODE_SPACING_M,
    );
    ring.kinds.push(kind);
  }
}
