// GPX has no standard depth or temperature element, so each maker's extension has its own name and unit.
import {findMetresPerUnit, parseDepthM, parseNumber} from '../parseValues';
import {findNamespace, type XmlElement} from './XmlReader';

/** A point's or a path's descendants, by name. */
export type Fields = Map<string, XmlElement>;

export const READING_ELEMENTS = [
  'depth',
  'waterdepth',
  'wtemp',
  'watertemp',
  'temperature',
  'atemp',
];

/** NaN when the point has none. */
export function readDepthM(fields: Fields): number {
  const element = fields.get('depth') ?? fields.get('waterdepth');
  if (!element) {
    return NaN;
  }
  const {units, unit = units ?? (isHumminbird(element) ? 'cm' : 'm')} =
    element.attributes;
  return parseDepthM(
    element.text,
    findMetresPerUnit(unit.toLowerCase()) ?? NaN,
  );
}

/** NaN when the point has none. GPSBabel writes a plotter's water temperature in Garmin's element for the air's, `atemp`. */
export function readTempC(fields: Fields, isFromGpsBabel: boolean): number {
  const element =
    fields.get('wtemp') ??
    fields.get('watertemp') ??
    fields.get('temperature') ??
    (isFromGpsBabel ? fields.get('atemp') : undefined);
  return parseNumber(element?.text ?? '');
}

function isHumminbird(element: XmlElement): boolean {
  return (
    findNamespace(element)?.includes('humminbird') ?? element.prefix === 'h'
  );
}
