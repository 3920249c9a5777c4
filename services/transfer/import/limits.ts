import {BYTES_PER_MEGABYTE} from '../../../models/units';

/** Binary logs, archives, and what they unpack to. It is the largest file on a plotter's FAT32 card. */
export const MAX_LOG_BYTES = 2 ** 32;
/** In all archives of one import. */
export const MAX_FILE_COUNT = 1000;
/** Text files. */
export const MAX_IMPORT_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
/** Missions, which are parsed in one step. */
export const MAX_MISSION_BYTES = 5 * BYTES_PER_MEGABYTE;
/** Rows that are held in memory, those without a position included. A Lowrance log is streamed, and has no such limit. */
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
/** In all routes and outlines of a file together. */
export const MAX_SHAPE_POINT_COUNT = 500_000;
/** Levels of XML elements, or of JSON objects and arrays. */
export const MAX_NESTING_DEPTH = 100;
/** Characters in one XML tag, in one element's text, or in one GeoJSON feature. */
export const MAX_ELEMENT_LENGTH = 5 * BYTES_PER_MEGABYTE;
/** Attributes of an XML element, or properties of a GeoJSON feature. */
export const MAX_ATTRIBUTE_COUNT = 1000;
/** No number, position or time is written with more characters. Patterns see only text within this. */
export const MAX_VALUE_LENGTH = 80;
/** Names and notes are cut to this as they are read. It leaves room for the markup and spaces that are removed later. */
export const MAX_TEXT_LENGTH = 10_000;
/** Waters that the tracks of one import lie on. */
export const MAX_WATER_COUNT = 200;
