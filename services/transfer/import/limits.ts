import {BYTES_PER_MEGABYTE} from '../../../models/units';

export const MAX_IMPORT_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
/** GeoJSON and KMZ, which are parsed and unpacked in one step. */
export const MAX_UNSTREAMED_BYTES = 5 * BYTES_PER_MEGABYTE;
/** Per track, rows without a position included. */
export const MAX_SOUNDING_COUNT = 2_000_000;
/** Spots, routes, outlines and tracks together, per file. */
export const MAX_RECORD_COUNT = 20_000;
export const MAX_ROUTE_POINT_COUNT = 5000;
/** Per outline, before it is simplified. */
export const MAX_OUTLINE_POINT_COUNT = 20_000;
/** Outlines per file, holes included. */
export const MAX_OUTLINE_COUNT = 200;
/** Over a longer time between two fixes, a straight line is a poor estimate of the path. */
export const MAX_INTERPOLATION_GAP_MS = 30_000;
