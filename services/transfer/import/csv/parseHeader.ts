import {TransferError, type ColumnName} from '../../TransferError';
import {findMetresPerUnit} from '../parseValues';
import type {ColumnIndexes, ColumnLayout} from './csvLayout';

type Role = keyof ColumnIndexes;

const REQUIRED_COLUMNS: ColumnName[] = ['lat', 'lon', 'depth'];

/**
 * Each pattern matches a header in lower case without accents or punctuation, and captures its unit.
 * For each role, an earlier pattern wins over a later one.
 */
const HEADER_PATTERNS: [Role, RegExp][] = [
  [
    'lat',
    /^(?:latitude|latitudine|latitud|lat|breite|breitengrad|breedtegraad)(|deg|degrees|decimal|decimaldegrees|dd|n|y|wgs84)$/,
  ],
  [
    'lon',
    /^(?:longitude|longtitude|longitudine|longitud|lon|long|lng|lange|langengrad|lengtegraad)(|deg|degrees|decimal|decimaldegrees|dd|e|x|wgs84)$/,
  ],
  [
    'depth',
    /^(?:water|wasser|bottom)?(?:depth|tiefe|profondeur|profondita|profundidad|diepte)(?:in)?(.*)$/,
  ],
  ['lat', /^y(|deg|degrees|lat|latitude|m|ft)$/],
  ['lon', /^x(|deg|degrees|lon|longitude|m|ft)$/],
  ['depth', /^z(?:depth)?(.{0,6})$/],
  [
    'latHemisphere',
    /^(?:ns|lat(?:itude)?(?:ns|hemisphere|hem|direction|dir|ref))$/,
  ],
  [
    'lonHemisphere',
    /^(?:ew|lon(?:g|gitude)?(?:ew|hemisphere|hem|direction|dir|ref))$/,
  ],
  [
    'temperature',
    /^(?:water|wasser)?temp(?:eratur[ea]?)?(?:deg)?(|c|f|celsius|fahrenheit)$/,
  ],
  [
    'time',
    /^(?:time|timestamp|datetime|unixtime|epoch|utc|zeit|uhrzeit|heure|ora|hora|tijd)(|ms|millis|milliseconds|s|sec|seconds|utc)$/,
  ],
  ['date', /^(?:date|datum|data|fecha)(|utc)$/],
];

interface Column {
  role: Role;
  header: string;
  index: number;
  unit: string;
  patternIndex: number;
}

/** The required columns that `cells` lacks as a header row. */
export function findMissingColumns(cells: string[]): ColumnName[] {
  const columns = matchColumns(cells);
  return REQUIRED_COLUMNS.filter(
    name => !columns.some(({role}) => role === name),
  );
}

/** Reads a header row that has every required column; throws when it can be read in more than one way. */
export function parseHeader(cells: string[]): ColumnLayout {
  const columns = matchColumns(cells);
  const findAll = (role: Role): Column[] =>
    columns.filter(column => column.role === role);

  const lat = selectCoordinateColumn(findAll('lat'));
  const lon = selectCoordinateColumn(findAll('lon'));
  const depth = selectDepthColumn(findAll('depth'));
  const temperature = findAll('temperature').at(0);
  const time = findAll('time').at(0);
  return {
    cellCount: cells.length,
    columns: {
      lat: lat.index,
      lon: lon.index,
      depth: depth.index,
      latHemisphere: findAll('latHemisphere').at(0)?.index,
      lonHemisphere: findAll('lonHemisphere').at(0)?.index,
      temperature: temperature?.index,
      date: findAll('date').at(0)?.index,
      time: time?.index,
    },
    metresPerUnit: findMetresPerUnit(depth.unit),
    isFahrenheit: temperature?.unit.startsWith('f') ?? false,
    isTimeInMilliseconds: time?.unit.startsWith('m') ?? false,
  };
}

function matchColumns(cells: string[]): Column[] {
  const keys = cells.map(cell =>
    cell
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z0-9]/g, '')
      .replace(/^(gps|position)/, ''),
  );
  return HEADER_PATTERNS.flatMap(([role, pattern], patternIndex) =>
    keys.flatMap((key, index) => {
      const match = pattern.exec(key);
      const header = cells[index].trim();
      return match
        ? [{role, header, index, unit: match[1] ?? '', patternIndex}]
        : [];
    }),
  );
}

function selectCoordinateColumn([column, other]: Column[]): Column {
  if (other?.patternIndex === column.patternIndex) {
    throw createDuplicateError(column, other);
  }
  if (findMetresPerUnit(column.unit) !== null) {
    throw new TransferError({
      reason: 'projectedCoordinates',
      header: column.header,
    });
  }
  return column;
}

function selectDepthColumn(candidates: Column[]): Column {
  const [column, other] = candidates.filter(
    ({unit}) => unit === '' || findMetresPerUnit(unit) !== null,
  );
  if (!column) {
    throw new TransferError({
      reason: 'unknownDepthUnit',
      header: candidates[0].header,
    });
  }
  // Columns in different units hold the same depth.
  if (
    other?.patternIndex === column.patternIndex &&
    other.unit === column.unit
  ) {
    throw createDuplicateError(column, other);
  }
  return column;
}

function createDuplicateError(first: Column, second: Column): TransferError {
  return new TransferError({
    reason: 'duplicateColumn',
    first: first.header,
    second: second.header,
  });
}
