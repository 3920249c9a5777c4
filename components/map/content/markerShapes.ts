import type {MapColors} from '../../../stylesheets/mapColors';

export type MarkerColor = {
  [Name in keyof MapColors]: MapColors[Name] extends string ? Name : never;
}[keyof MapColors];

/** SVG paths are in dp about the marker's position. */
export interface MarkerShape {
  /** The side of the square image, which includes the outline and the shadow. */
  sizeDp: number;
  /** How far the image's centre lies above the position. */
  upwardOffsetDp: number;
  /** The side of the square that no label may overlap. */
  extentDp: number;
  body: {path: string; color: MarkerColor};
  glyph?: {path: string; color: MarkerColor};
  /** The disc in which a bottom type's symbol replaces `glyph`. */
  symbolDisc?: {centreY: number; radius: number};
  halo?: {path: string; color: MarkerColor};
}

function describeCircle(radius: number, centreY = 0, centreX = 0): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centreX - radius} ${centreY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createPinShape(radius: number, color: MarkerColor): MarkerShape {
  const centreY = -1.8 * radius;
  const control = `${0.45 * radius} ${-0.55 * radius}`;
  const path =
    `M0 -1C-${control} ${-radius} ${-1.1 * radius} ${-radius} ${centreY}` +
    `a${radius} ${radius} 0 1 1 ${2 * radius} 0` +
    `C${radius} ${-1.1 * radius} ${control} 0 -1Z`;
  return {
    sizeDp: Math.ceil(2.8 * radius) + 12,
    upwardOffsetDp: 1.4 * radius,
    extentDp: 2.8 * radius,
    body: {path, color},
    glyph: {path: describeCircle(0.38 * radius, centreY), color: 'onMarker'},
    symbolDisc: {centreY, radius},
  };
}

function createDiscShape(radius: number, color: MarkerColor): MarkerShape {
  return {
    sizeDp: 2 * radius + 12,
    upwardOffsetDp: 0,
    extentDp: 2 * radius + 2,
    body: {path: describeCircle(radius), color},
  };
}

/** A square sign on a point, which neither a cluster nor a waypoint resembles. */
function createRodShape(color: MarkerColor): MarkerShape {
  return {
    sizeDp: 44,
    upwardOffsetDp: 18,
    extentDp: 28,
    body: {
      path: 'M0 -1L-5 -8H-7Q-12 -8 -12 -13V-23Q-12 -28 -7 -28H7Q12 -28 12 -23V-13Q12 -8 7 -8H5Z',
      color,
    },
  };
}

function createLaunchSiteShape(
  radius: number,
  color: MarkerColor,
): MarkerShape {
  return {
    ...createDiscShape(radius, color),
    glyph: {path: 'M0 -7L7 5H2.5L0 0L-2.5 5H-7Z', color: 'onMarker'},
  };
}

function createBoatShape(color: MarkerColor): MarkerShape {
  return {
    ...createDiscShape(16, color),
    body: {path: 'M0 -15L10.5 12L0 6.5L-10.5 12Z', color},
  };
}

/** From bottom to top. */
export const MARKER_SHAPES = {
  phone: {
    ...createDiscShape(6, 'phone'),
    sizeDp: 36,
    halo: {path: describeCircle(16), color: 'phoneHalo'},
  },
  baitDrop: {
    ...createDiscShape(8, 'bait'),
    glyph: {
      path:
        describeCircle(1.9, -2.8) +
        describeCircle(1.9, 1.9, -2.7) +
        describeCircle(1.9, 1.9, 2.7),
      color: 'onMarker',
    },
  },
  launchSite: createLaunchSiteShape(10, 'staleBoat'),
  selectedLaunchSite: createLaunchSiteShape(13, 'bait'),
  home: {
    ...createDiscShape(12, 'home'),
    glyph: {
      path: 'M0 -7L8 0H5.5V6H1.7V1.5H-1.7V6H-5.5V0H-8Z',
      color: 'onMarker',
    },
  },
  spot: createPinShape(10, 'spot'),
  cluster: createDiscShape(14, 'spot'),
  rod: createRodShape('bait'),
  midpoint: {
    ...createDiscShape(6, 'outline'),
    glyph: {path: 'M-1 -5H1V-1H5V1H1V5H-1V1H-5V-1H-1Z', color: 'route'},
  },
  corner: createDiscShape(7, 'route'),
  selectedCorner: createDiscShape(11, 'selection'),
  crossing: {
    ...createDiscShape(11, 'selection'),
    glyph: {
      path: 'M-6 -4L-4 -6L0 -2L4 -6L6 -4L2 0L6 4L4 6L0 2L-4 6L-6 4L-2 0Z',
      color: 'onMarker',
    },
  },
  waypoint: createDiscShape(11, 'route'),
  selectedWaypoint: createDiscShape(15, 'selection'),
  approachHandle: {
    ...createDiscShape(8, 'route'),
    glyph: {path: describeCircle(4), color: 'onMarker'},
  },
  approach: {
    ...createDiscShape(12, 'route'),
    glyph: {path: 'M0 -7L7 0L0 7L-7 0Z', color: 'onMarker'},
  },
  selectedSpot: createPinShape(13, 'selection'),
  selectedRod: createRodShape('selection'),
  cursor: createDiscShape(6, 'selection'),
  problem: createDiscShape(13, 'selection'),
  boat: createBoatShape('boat'),
  boatWithoutHeading: createDiscShape(9, 'boat'),
  staleBoat: {
    ...createBoatShape('staleBoat'),
    glyph: {path: 'M0 -7L5.5 6.5L0 3.5L-5.5 6.5Z', color: 'onMarker'},
  },
  // It has the arrow's extent, which keeps its caption clear of Home's marker.
  staleBoatWithoutHeading: {
    ...createBoatShape('staleBoat'),
    body: {path: describeCircle(9), color: 'staleBoat'},
    glyph: {path: describeCircle(4), color: 'onMarker'},
  },
} satisfies Record<string, MarkerShape>;

export type MarkerKind = keyof typeof MARKER_SHAPES;
