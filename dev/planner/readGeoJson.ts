import fs from 'node:fs';

import {z} from 'zod';

import {type AreaOutline, MAP_AREA_KINDS} from '../../models/mapArea';
import {type Position, positionSchema} from '../../models/position';

const lineSchema = z
  .array(
    z
      .array(z.number())
      .transform(([lon, lat]) => ({lat, lon}))
      .pipe(positionSchema),
  )
  .min(2);
const polygonSchema = z.array(lineSchema).min(1);

/** Each as a list of parts, of which each is an outline and its holes. */
const geometrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('LineString'),
    coordinates: lineSchema.transform(line => [[line]]),
  }),
  z.object({
    type: z.literal('MultiLineString'),
    coordinates: z.array(lineSchema.transform(line => [line])),
  }),
  z.object({
    type: z.literal('Polygon'),
    coordinates: polygonSchema.transform(rings => [rings]),
  }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygonSchema),
  }),
]);

const featureSchema = z.object({
  properties: z.object({kind: z.unknown().optional()}).nullish(),
  geometry: geometrySchema,
});

/** Accepts a collection, one feature or a bare geometry. */
function readFeatures(filePath: string): z.infer<typeof featureSchema>[] {
  const json = JSON.parse(fs.readFileSync(filePath, 'utf8'));
  const features = json?.features ?? [json?.geometry ? json : {geometry: json}];
  const {data, error} = z.array(featureSchema).safeParse(features);
  if (error) {
    throw new Error(
      `${filePath} is not GeoJSON of lines and polygons: ${z.prettifyError(error)}`,
    );
  }
  return data;
}

function openRing(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  return first.lat === last.lat && first.lon === last.lon
    ? ring.slice(0, -1)
    : ring;
}

function toIsland(ring: Position[]): AreaOutline {
  return {kind: 'island', corners: openRing(ring)};
}

/** A hole in a shoreline is an island; the other kinds include their holes. */
export function readAreas(filePath: string): AreaOutline[] {
  return readFeatures(filePath).flatMap(({properties, geometry}, index) => {
    const {data: kind} = z.enum(MAP_AREA_KINDS).safeParse(properties?.kind);
    if (!kind) {
      throw new Error(
        `The kind of feature ${index + 1} of ${filePath} must be one of ${MAP_AREA_KINDS.join(', ')}, got ${JSON.stringify(properties?.kind)}`,
      );
    }
    return geometry.coordinates.flatMap(([outline, ...holes]) => [
      {kind, corners: kind === 'exclusionLine' ? outline : openRing(outline)},
      ...(kind === 'shoreline' ? holes.map(toIsland) : []),
    ]);
  });
}

/** The file's one polygon, and its holes as islands. */
export function readSurveyArea(filePath: string): {
  outline: Position[];
  islands: AreaOutline[];
} {
  const polygons = readFeatures(filePath).flatMap(
    ({geometry}) => geometry.coordinates,
  );
  if (polygons.length !== 1) {
    throw new Error(
      `${filePath} must hold one polygon, got ${polygons.length}`,
    );
  }
  const [outline, ...holes] = polygons[0];
  return {outline: openRing(outline), islands: holes.map(toIsland)};
}
