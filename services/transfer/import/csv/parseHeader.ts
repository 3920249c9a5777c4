import {sort} from 'd3-array';

import {CSV_COLUMNS} from '../../export/writeSoundingsCsv';
import {TransferError, type ColumnName} from '../../TransferError';
import {findMetresPerUnit, parseDegrees} from '../parseValues';
import {getCell, type Column, type ColumnLayout} from './csvLayout';
import {isListOfSpots} from './isListOfSpots';
import {matchHeader, normalizeHeader, type ColumnRole} from './matchHeader';
import {selectTimeColumns} from './selectTimeColumns';

/** Later columns, such as a ping's echo samples, are not read. */
const MAX_COLUMN_COUNT = 200;
const REQUIRED_COLUMNS: [ColumnName, ...ColumnRole[]][] = [
  ['lat'],
  ['lon'],
  ['depth', 'elevation'],
];

/** The required columns that `cells` lacks as a header row. */
export function findMissingColumns(cells: string[]): ColumnName[] {
  const columns = matchColumns(cells);
  return REQUIRED_COLUMNS.filter(
    roles => !columns.some(({role}) => roles.includes(role)),
  ).map(([name]) => name);
}

/** -1 when the header row `cells` has no name column. */
export function findNameIndex(cells: string[]): number {
  return matchColumns(cells).find(({role}) => role === 'name')?.index ?? -1;
}

/**
 * Reads a header row with positions, and with depths or names; throws when it can be read in more than one way.
 * `units` is the row of units under it, if any, and `rows` are the first data rows.
 */
export function parseHeader(
  cells: string[],
  units: string[],
  rows: string[][],
): ColumnLayout {
  const keys = cells.map(normalizeHeader);
  // The app's catch log has positions and depths too, which would add spots or a scan.
  if (keys.includes('caughtat')) {
    throw new TransferError({reason: 'catchLog'});
  }
  const columns = matchColumns(cells);
  const findAll = (...roles: ColumnRole[]): Column[] =>
    columns.filter(({role}) => roles.includes(role));
  const getUnit = (column?: Column): string =>
    column?.unit ||
    getCell(units, column?.index)
      .toLowerCase()
      .replace(/[^a-z]/g, '');

  const lat = selectCoordinateColumn(findAll('lat')).index;
  const lon = selectCoordinateColumn(findAll('lon')).index;
  const depths = findAll('depth', 'elevation');
  const depth = depths.length > 0 ? selectDepthColumn(depths) : undefined;
  const temperature = findAll('temperature').at(0);
  const name = findAll('name').at(0)?.index;
  const points = rows
    .map(row => ({
      name: getCell(row, name).trim(),
      lat: parseDegrees(getCell(row, lat)),
      lon: parseDegrees(getCell(row, lon)),
    }))
    .filter(point => !Number.isNaN(point.lat));
  const isSpotList = isListOfSpots(points, depth !== undefined);
  if (!depth && !isSpotList) {
    throw new TransferError({reason: 'missingColumn', column: 'depth'});
  }
  // An export from before the last column, `scan`, is ours too.
  const isOwnExport = CSV_COLUMNS.slice(0, -1).every(item =>
    keys.includes(normalizeHeader(item)),
  );
  return {
    cellCount: cells.length,
    columns: {
      lat,
      lon,
      depth: depth?.index,
      latHemisphere: findAll('latHemisphere').at(0)?.index,
      lonHemisphere: findAll('lonHemisphere').at(0)?.index,
      temperature: temperature?.index,
      name: isSpotList ? name : undefined,
      notes: findAll('notes').at(0)?.index,
      ...(isOwnExport && {
        hardness: keys.indexOf('hardness'),
        scan: keys.indexOf('scan'),
      }),
    },
    time: selectTimeColumns(
      columns.map(column =>
        getUnit(column) === 'ms' ? {...column, unit: 'ms'} : column,
      ),
      rows,
    ),
    metresPerUnit: findMetresPerUnit(getUnit(depth)),
    isElevation: depth?.role === 'elevation',
    isFahrenheit: getUnit(temperature).startsWith('f'),
    isOwnExport,
  };
}

/** The preferred column of each role comes first. */
function matchColumns(cells: string[]): Column[] {
  const columns = cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell, index) => {
    const match = matchHeader(cell);
    return match ? {...match, header: cell.trim(), index} : [];
  });
  return sort(columns, column => column.rank);
}

function selectCoordinateColumn([column, other]: Column[]): Column {
  if (other?.rank === column.rank) {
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
  if (other?.rank === column.rank && other.unit === column.unit) {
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
