import type {Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {
  containsPoint,
  createEmptyRectangle,
  expandRectangle,
  getTileKey,
  includePoint,
  listTilesIn,
  type TileAddress,
} from '../surface/grid';
import type {Vertex} from '../surface/mergeCells';
import {MAX_MEASURED_GAP_M} from '../surface/triangulate';
import {type Crest, toCrest} from './Crest';
import {findPeaks, type Peak, PEAK_REACH_M} from './findPeaks';
import {
  castLandRay,
  type LandRay,
  MAX_RAY_LENGTH_M,
  RAY_CLEARANCE_M,
} from './landRays';
import {
  areCrestsAlike,
  hasPassBetween,
  type Link,
  LINK_CLEARANCE_M,
  MAX_LINK_LENGTH_M,
} from './linkCrests';
import {type Flank, listFlanks} from './listFlanks';
import {listVerticesIn} from './listVerticesIn';
import {type GetTileVertices, listNeighbourhoods, TileMemo} from './TileMemo';
import {type Bars, traceBars} from './traceBars';

/** Breaklines this far outside an area shape its triangles. */
const BREAKLINE_MARGIN_M = 20;
/** A segment affects the map up to this far from it. */
const SEGMENT_REACH_M = BREAKLINE_MARGIN_M + PEAK_REACH_M;
/** A link is decided by its rivals and by the links that continue them. */
const CONTEXT_REACH_M = 2 * MAX_LINK_LENGTH_M;
/** From a crest to the peak of one that it is linked to. */
const LINKED_PEAK_REACH_M = MAX_LINK_LENGTH_M + PEAK_REACH_M / 2;

export interface Features extends Bars {
  landRays: LandRay[];
}

/** What a tile's peaks give rise to. */
interface Segments {
  links: Link[];
  flanks: Flank[];
  landRays: LandRay[];
}

type Segment = Link | Flank | LandRay;

/** The area that each feature affects, by the feature's JSON. */
export type FeatureAreas = Map<string, Rectangle>;

function getBounds(points: Point[], marginM: number): Rectangle {
  const bounds = createEmptyRectangle();
  points.forEach(({x, y}) => includePoint(bounds, x, y));
  return expandRectangle(bounds, marginM);
}

function isSegmentNear({from, to}: Segment, area: Rectangle): boolean {
  return (
    Math.max(from.x, to.x) >= area.minX &&
    Math.min(from.x, to.x) <= area.maxX &&
    Math.max(from.y, to.y) >= area.minY &&
    Math.min(from.y, to.y) <= area.maxY
  );
}

/** The areas of the features that came, went or changed. */
export function listChangedAreas(
  before: FeatureAreas,
  after: FeatureAreas,
): Rectangle[] {
  return [...before, ...after]
    .filter(([key]) => !before.has(key) || !after.has(key))
    .map(([, area]) => area);
}

/**
 * Finds what runs between the passes and is lost in a triangulation: bars and
 * peninsulas. They are derived from the tiles' vertices on demand.
 */
export class FeatureFinder {
  private readonly peaks: TileMemo<{peaks: Peak[]; crests: Crest[]}>;
  private readonly segments: TileMemo<Segments>;

  constructor(private readonly getTileVertices: GetTileVertices) {
    this.peaks = new TileMemo(getTileVertices, vertices => {
      const peaks = findPeaks(vertices, (point, reachM) =>
        this.listVertices([point], reachM),
      );
      return {peaks, crests: peaks.flatMap(peak => toCrest(peak) ?? [])};
    });
    this.segments = new TileMemo(getTileVertices, (_, address) => ({
      links: this.listCrests(address).flatMap(crest => this.findLinks(crest)),
      flanks: this.listCrests(address).flatMap(crest =>
        listFlanks(crest, this.listVertices([crest], MAX_MEASURED_GAP_M)),
      ),
      landRays: (this.peaks.get(address)?.peaks ?? []).flatMap(
        peak =>
          castLandRay(peak, ({from, to}) =>
            this.listVertices([from, to], RAY_CLEARANCE_M),
          ) ?? [],
      ),
    }));
  }

  /** The features that affect `rectangle`. */
  findFeatures(rectangle: Rectangle): Features {
    const area = expandRectangle(rectangle, SEGMENT_REACH_M);
    const {links, flanks, landRays} = this.listSegments(area);
    const {breaklineVertices, uncertainAreas} = traceBars(
      links,
      flanks,
      links.length + flanks.length > 0
        ? this.listSegments(expandRectangle(area, CONTEXT_REACH_M)).links
        : [],
    );
    const vertexArea = expandRectangle(rectangle, BREAKLINE_MARGIN_M);
    return {
      breaklineVertices: breaklineVertices.filter(vertex =>
        containsPoint(vertexArea, vertex),
      ),
      uncertainAreas,
      landRays,
    };
  }

  /** The features that depend on the vertices of `addresses`. Yields `progress` after each tile. */
  *collectAreas(
    addresses: TileAddress[],
    progress: number,
  ): Generator<number, FeatureAreas> {
    const areas: FeatureAreas = new Map();
    const tiles = listNeighbourhoods(addresses);
    const addArea = (segment: Segment, marginM: number): unknown =>
      areas.set(
        JSON.stringify(segment),
        getBounds([segment.from, segment.to], marginM),
      );
    // Segments need the peaks of the neighbouring tiles, which would be too much for one step.
    for (const address of listNeighbourhoods(tiles)) {
      if (this.peaks.get(address)) {
        yield progress;
      }
    }
    for (const address of tiles) {
      const segments = this.segments.get(address);
      if (segments) {
        segments.links.forEach(link =>
          addArea(link, CONTEXT_REACH_M + SEGMENT_REACH_M),
        );
        [...segments.flanks, ...segments.landRays].forEach(segment =>
          addArea(segment, SEGMENT_REACH_M),
        );
        yield progress;
      }
    }
    return areas;
  }

  private listSegments(area: Rectangle): Segments {
    // Of all segments, a ray leads farthest from its peak.
    const tiles = listTilesIn(expandRectangle(area, MAX_RAY_LENGTH_M)).flatMap(
      address => this.segments.get(address) ?? [],
    );
    const isNear = (segment: Segment): boolean => isSegmentNear(segment, area);
    return {
      links: tiles.flatMap(tile => tile.links).filter(isNear),
      flanks: tiles.flatMap(tile => tile.flanks).filter(isNear),
      landRays: tiles.flatMap(tile => tile.landRays).filter(isNear),
    };
  }

  private listCrests(address: TileAddress): Crest[] {
    return this.peaks.get(address)?.crests ?? [];
  }

  /** A link belongs to its western crest. */
  private findLinks(from: Crest): Link[] {
    return listTilesIn(getBounds([from], LINKED_PEAK_REACH_M))
      .flatMap(address => this.listCrests(address))
      .filter(to => (from.x - to.x || from.y - to.y) < 0)
      .map(to => ({from, to}))
      .filter(
        link =>
          areCrestsAlike(link) &&
          !hasPassBetween(
            link,
            this.listVertices([from, link.to], LINK_CLEARANCE_M),
          ),
      );
  }

  /** The vertices in the bounding box of `points` and a margin. */
  private listVertices(points: Point[], marginM: number): Vertex[] {
    const area = getBounds(points, marginM);
    return listTilesIn(area).flatMap(address =>
      listVerticesIn(this.getTileVertices(getTileKey(address)), area),
    );
  }
}
