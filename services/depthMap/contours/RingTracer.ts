import type {Coordinates, Rectangle} from '../../../models/depthMap';
import {NODE_SPACING_M} from '../surface/grid';
import {SMOOTH_NODE_COUNT} from '../surface/smoothField';
import {type BandGrid, FRAME, SIZE, UNPAINTED} from './bandGrid';

/** What bounds a band at a vertex of its ring. */
export type VertexKind = 'contour' | 'outline' | 'tileBorder';

export interface Ring {
  coordinates: Coordinates;
  kinds: VertexKind[];
}

/** Places a vertex between two nodes of a smoothed field. */
interface NodeSource {
  values: Float32Array;
  getCoverage(node: number): number;
}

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
  /** Per node, the bands whose ring has crossed the edge to its east. */
  private readonly visitedBands = new Int32Array(SIZE * SIZE);

  constructor(
    private readonly grid: BandGrid,
    private readonly source: NodeSource,
    private readonly rectangle: Rectangle,
    private readonly levels: number[],
  ) {}

  /** For each level, the rings around the nodes at or above it, with the inside on their left. */
  traceRings(): Ring[][] {
    const {bandIndexes, startNodes} = this.grid;
    const {visitedBands} = this;
    const rings = this.levels.map((): Ring[] => []);
    for (const node of startNodes) {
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
    const {bandIndexes} = this.grid;
    const {visitedBands} = this;
    const ring: Ring = {coordinates: [], kinds: []};
    let node = startNode;
    let direction = EAST;
    do {
      if (direction === EAST) {
        visitedBands[node] |= 1 << band;
      }
      const left = (direction + 1) % 4;
      const outwardStep = STEPS[direction];
      const forwardStep = STEPS[left];
      const ahead = node + forwardStep;
      const diagonal = ahead + outwardStep;
      const outsideBand = bandIndexes[node + outwardStep];
      this.addVertex(ring, node, direction, band, outsideBand);
      if (bandIndexes[ahead] < band) {
        direction = left;
      } else if (bandIndexes[diagonal] < band) {
        node = ahead;
        // Along the tile's border only the ends of a straight run are vertices.
        while (
          outsideBand === FRAME &&
          bandIndexes[node + forwardStep] >= band &&
          node !== startNode
        ) {
          if (direction === EAST) {
            visitedBands[node] |= 1 << band;
          }
          node += forwardStep;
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
    outsideBand: number,
  ): void {
    const column = (node % SIZE) - 1;
    const row = (node - column - 1) / SIZE - 1;
    let kind: VertexKind = 'tileBorder';
    let fraction = 0;
    if (outsideBand !== FRAME) {
      const {values, getCoverage} = this.source;
      const inside = row * SMOOTH_NODE_COUNT + column;
      const outside = inside + FIELD_STEPS[direction];
      const level = this.levels[band];
      const insideValue = values[inside];
      const outsideValue = values[outside];
      kind = 'contour';
      fraction =
        band > 0 && outsideValue < level
          ? (insideValue - level) / (insideValue - outsideValue)
          : 1;
      if (outsideBand === UNPAINTED) {
        const coverage = getCoverage(inside);
        const edgeFraction = coverage / (coverage - getCoverage(outside));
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
