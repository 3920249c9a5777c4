export const TILE_SIZE_M = 50;
export const LAYER_ORIGIN = {lat: 52, lon: 13};

/** A tile of concentric square bands, one per metre of depth. */
export function createTile(column, row, bandCount) {
  const minX = column * TILE_SIZE_M;
  const minY = row * TILE_SIZE_M;
  const maxX = minX + TILE_SIZE_M;
  const maxY = minY + TILE_SIZE_M;
  const rings = Array.from({length: bandCount}, (_, level) => {
    const insetM = (level / bandCount) * 15;
    const [left, right] = [minX + insetM, maxX - insetM];
    const [bottom, top] = [minY + insetM, maxY - insetM];
    return [left, bottom, right, bottom, right, top, left, top];
  });
  return {
    key: `${column},${row}`,
    rectangle: {minX, minY, maxX, maxY},
    bands: rings.map((ring, level) => ({level, polygons: [[ring]]})),
    contours: rings.map((ring, level) => ({
      level,
      isMajor: level % 5 === 0,
      lines: [ring],
    })),
    outlines: [],
    labels: [],
    interpolatedAreas: [],
  };
}

export function createDepthLayer(
  tiles,
  colors = ['#ff0000', '#0000ff'],
  highlight = null,
) {
  return {
    origin: LAYER_ORIGIN,
    tiles,
    scale: {
      levels: colors.map((_, level) => level),
      interval: 1,
      colors,
      highlight,
    },
    minorContourColor: 'minor',
    majorContourColor: 'major',
    interpolatedColor: '#ffffff80',
  };
}
