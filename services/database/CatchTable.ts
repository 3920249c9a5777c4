import {sort} from 'd3-array';

import type {CatchRecord} from '../../models/catchRecord';
import type {
  CatchGroup,
  CatchStatistics,
  CatchTotals,
  DepthCount,
} from '../../models/catchStatistics';
import type {SqlSession} from './Database';
import {
  type RecordFilter,
  RecordTable,
  toSearchText,
  toSortKey,
} from './RecordTable';

type CatchRow = CatchRecord & {
  searchText: string;
  speciesKey: string;
  baitKey: string;
};

/** The column that each grouping uses, and the expression that names a group. */
const GROUPINGS = {
  water: ['waterId', '(SELECT name FROM waters WHERE id = catches.waterId)'],
  spot: ['spotId', '(SELECT name FROM spots WHERE id = catches.spotId)'],
  species: ['speciesKey', 'MIN(species)'],
  bait: ['baitKey', 'MIN(bait)'],
};

export class CatchTable extends RecordTable<'catches', CatchRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'catches',
      sortColumns: {newest: 'caughtAt', weight: 'weightKg', depth: 'depthM'},
      isSpotSearched: true,
      toColumns: record => ({
        ...record,
        searchText: toSearchText(
          `${record.species}\n${record.bait}\n${record.notes}`,
        ),
        speciesKey: toSearchText(record.species),
        baitKey: toSearchText(record.bait),
      }),
      fromRow: ({searchText, speciesKey, baitKey, ...record}) => record,
    });
  }

  async readTotals(filter: RecordFilter): Promise<CatchTotals> {
    const [totals] = await this.aggregate<CatchTotals>(
      `COUNT(*) AS catchCount, SUM(weightKg) AS totalWeightKg,
       AVG(weightKg) AS meanWeightKg, MAX(weightKg) AS maxWeightKg`,
      filter,
    );
    return totals;
  }

  async readStatistics(filter: RecordFilter): Promise<CatchStatistics> {
    return {
      totals: await this.readTotals(filter),
      byWater: await this.listGroups('water', filter),
      bySpot: await this.listGroups('spot', filter),
      bySpecies: await this.listGroups('species', filter),
      byBait: await this.listGroups('bait', filter),
      byDepth: await this.aggregate<DepthCount>(
        'depthM, COUNT(*) AS catchCount',
        filter,
        'GROUP BY CAST(depthM * 100 AS INTEGER) HAVING depthM IS NOT NULL',
      ),
      ...(await this.countByTime(filter)),
    };
  }

  async listGroups(
    grouping: keyof typeof GROUPINGS,
    filter: RecordFilter = {},
  ): Promise<CatchGroup[]> {
    const [keyColumn, nameExpression] = GROUPINGS[grouping];
    const groups = await this.aggregate<CatchGroup>(
      `${keyColumn} AS key, ${nameExpression} AS name,
       COUNT(*) AS catchCount, MAX(weightKg) AS maxWeightKg`,
      filter,
      `GROUP BY key HAVING key != ''`,
    );
    return sort(
      groups,
      group => -group.catchCount,
      group => toSortKey(group.name),
    );
  }

  /** The heaviest catch of each named species, heaviest first. Of equal weights, the earliest counts. */
  listPersonalBests(filter: RecordFilter = {}): Promise<CatchRecord[]> {
    const {where, parameters} = this.buildFilter(filter);
    const matches = `(SELECT * FROM catches ${where})`;
    return this.select(
      `WHERE id IN (
         SELECT (SELECT id FROM ${matches} WHERE speciesKey = names.speciesKey
                 ORDER BY weightKg DESC, caughtAt LIMIT 1)
         FROM (SELECT DISTINCT speciesKey FROM catches WHERE speciesKey != '') AS names
       ) AND weightKg IS NOT NULL ORDER BY weightKg DESC`,
      parameters,
    );
  }

  /** The distinct earlier entries of a text field in their latest spelling, the most recent first. */
  async listEntries(field: 'species' | 'bait'): Promise<string[]> {
    const rows = await this.aggregate<{text: string}>(
      `${field} AS text, MAX(caughtAt) AS usedAt`,
      {},
      `GROUP BY ${field}Key HAVING text != '' ORDER BY usedAt DESC`,
    );
    return rows.map(row => row.text);
  }

  private async countByTime(
    filter: RecordFilter,
  ): Promise<Pick<CatchStatistics, 'byHour' | 'byMonth'>> {
    const rows = await this.aggregate<{time: string; catchCount: number}>(
      `strftime('%m %H', caughtAt, 'localtime') AS time, COUNT(*) AS catchCount`,
      filter,
      'GROUP BY time HAVING time IS NOT NULL',
    );
    const byHour = new Array<number>(24).fill(0);
    const byMonth = new Array<number>(12).fill(0);
    for (const {time, catchCount} of rows) {
      const [month, hour] = time.split(' ').map(Number);
      byMonth[month - 1] += catchCount;
      byHour[hour] += catchCount;
    }
    return {byHour, byMonth};
  }

  private aggregate<Row>(
    columns: string,
    filter: RecordFilter,
    clauses = '',
  ): Promise<Row[]> {
    const {where, parameters} = this.buildFilter(filter);
    return this.session.read(
      `SELECT ${columns} FROM catches ${where} ${clauses}`,
      parameters,
    );
  }
}
