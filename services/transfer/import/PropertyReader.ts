import type {MapAreaKind} from '../../../models/mapArea';
import {TransferError} from '../TransferError';
import {parseAreaKind} from './areaKinds';
import {
  matchHeader,
  type ColumnRole,
  type HeaderMatch,
} from './csv/matchHeader';
import {parseTimeCell} from './csv/parseTimeCell';
import {MAX_ATTRIBUTE_COUNT, MAX_VALUE_LENGTH} from './limits';
import {
  findMetresPerUnit,
  parseDepthM,
  parseNumber,
  toCelsius,
} from './parseValues';

/** What a feature's properties say. A missing number is NaN. */
export interface FeatureFields {
  name: string;
  notes: string;
  kind: MapAreaKind | null;
  /** Null without a depth property; NaN when that is empty. */
  depthM: number | null;
  isDepthUnitAssumed: boolean;
  tempC: number;
  timeMs: number;
}

interface Property {
  match: HeaderMatch;
  text: string;
}

/** Reads properties by the names and units of CSV columns. */
export class PropertyReader {
  /** The features of a file share their keys. */
  private readonly matches = new Map<string, HeaderMatch | null>();

  read(properties: Record<string, unknown>): FeatureFields {
    const keys = Object.keys(properties);
    if (keys.length > MAX_ATTRIBUTE_COUNT) {
      throw new TransferError({reason: 'elementTooLarge'});
    }
    const found: Partial<Record<ColumnRole, Property>> = {};
    let kind: MapAreaKind | null = null;
    for (const key of keys) {
      const value = properties[key];
      const text = typeof value === 'object' ? '' : String(value).trim();
      const match = this.matchKey(key);
      if (!match) {
        kind ??= /^(kind|place)$/i.test(key) ? parseAreaKind(text) : null;
      } else if (
        !found[match.role]?.text ||
        match.rank < (found[match.role]?.match.rank ?? 0)
      ) {
        found[match.role] = {match, text};
      }
    }

    const {name, notes, depth, temperature, time = found.date} = found;
    const metresPerUnit = depth?.match.unit
      ? findMetresPerUnit(depth.match.unit)
      : null;
    const degrees = parseNumber(temperature?.text ?? '');
    return {
      name: name?.text ?? '',
      notes: notes?.text ?? '',
      kind,
      depthM: depth ? parseDepthM(depth.text, metresPerUnit ?? 1) : null,
      isDepthUnitAssumed: Boolean(depth?.text) && metresPerUnit === null,
      tempC: temperature?.match.unit.startsWith('f')
        ? toCelsius(degrees)
        : degrees,
      timeMs: time ? readTimeMs(time, found.date) : NaN,
    };
  }

  private matchKey(key: string): HeaderMatch | null {
    let match = this.matches.get(key);
    if (match === undefined) {
      match = key.length <= MAX_VALUE_LENGTH ? matchHeader(key) : null;
      // Such as `depth_source`.
      if (
        match?.role === 'depth' &&
        match.unit &&
        findMetresPerUnit(match.unit) === null
      ) {
        match = null;
      }
      if (this.matches.size < MAX_ATTRIBUTE_COUNT) {
        this.matches.set(key, match);
      }
    }
    return match;
  }
}

function readTimeMs({match, text}: Property, date?: Property): number {
  const unit = match.unit.startsWith('m') ? 'ms' : 's';
  const dateText = /^\d\d?:/.test(text) ? date?.text : '';
  return parseTimeCell(text, {unit, isUtc: match.isUtc}, dateText);
}
