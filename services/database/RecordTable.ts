import type {SqlValue} from '../../adapters/storage';
import {getYearPeriod, type Period} from '../../models/period';
import {
  hasParentKind,
  RECORD_KIND_NAMES,
  type RecordKind,
  type RecordModels,
} from '../../models/recordKinds';
import type {SqlSession} from './Database';

export type RecordSort = 'newest' | 'name' | 'depth' | 'weight';

export interface RecordFilter {
  search?: string;
  /** Null selects the unassigned records. */
  waterId?: string | null;
  /** Only for a kind that has this field. */
  spotId?: string;
  /** Both apply to the date that `newest` sorts by. */
  year?: number;
  period?: Period;
}

export interface RecordQuery extends RecordFilter {
  sort?: RecordSort;
  limit?: number;
  offset?: number;
}

export interface RecordPage<Model> {
  items: Model[];
  totalCount: number;
  /** Null on the last page. */
  nextOffset: number | null;
}

/** The first page is one screenful, so that a list opens equally fast at any length. */
const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 60;
const TEXT_MATCH = 'instr(searchText, ?)';
const MAX_DATE = '9999-12-31';

export interface TableDefinition<Kind extends RecordKind, Row> {
  kind: Kind;
  /** A sort that a table lacks falls back to `newest`. */
  sortColumns: {newest: string} & Partial<Record<RecordSort, string>>;
  /** A search also matches the text of the record's spot, as it does that of its water. */
  isSpotSearched?: boolean;
  /** Result columns beside the table's own. */
  extraColumns?: string;
  toColumns(model: RecordModels[Kind]): Record<string, SqlValue>;
  fromRow(row: Row): RecordModels[Kind];
}

/** SQLite folds case for ASCII only, so searching uses this stored form. */
export function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Sorts Spot 2 before Spot 10 as plain text: each number is prefixed with its digit count. */
export function toSortKey(name: string): string {
  return toSearchText(name).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** The statements that all tables share. Identifiers come from the definition; values are always bound. */
export class RecordTable<Kind extends RecordKind, Row = unknown> {
  /** This kind and those that its foreign keys and triggers update. */
  private readonly affectedKinds: RecordKind[];

  constructor(
    protected readonly session: SqlSession,
    private readonly definition: TableDefinition<Kind, Row>,
  ) {
    this.affectedKinds = RECORD_KIND_NAMES.filter(
      kind => kind === definition.kind || hasParentKind(kind, definition.kind),
    );
  }

  async get(id: string): Promise<RecordModels[Kind] | null> {
    const [model] = await this.select('WHERE id = ?', [id]);
    return model ?? null;
  }

  list(query: RecordQuery = {}): Promise<RecordModels[Kind][]> {
    const {where, parameters} = this.buildFilter(query);
    return this.select(
      `${where} ${this.buildOrder(query.sort)} LIMIT ? OFFSET ?`,
      [...parameters, query.limit ?? -1, query.offset ?? 0],
    );
  }

  async readPage(
    query: RecordQuery,
    offset: number,
  ): Promise<RecordPage<RecordModels[Kind]>> {
    const limit = offset === 0 ? FIRST_PAGE_SIZE : PAGE_SIZE;
    const items = await this.list({...query, offset, limit});
    const totalCount = await this.count(query);
    return {
      items,
      totalCount,
      nextOffset: offset + limit < totalCount ? offset + limit : null,
    };
  }

  async listIds(query: RecordQuery = {}): Promise<string[]> {
    const {where, parameters} = this.buildFilter(query);
    const rows = await this.session.read<{id: string}>(
      `SELECT id FROM ${this.definition.kind} ${where} ${this.buildOrder(query.sort)}`,
      parameters,
    );
    return rows.map(row => row.id);
  }

  /** The years that have a record, in the phone's time zone, newest first. */
  async listYears(): Promise<number[]> {
    const {kind, sortColumns} = this.definition;
    const years: number[] = [];
    // One index lookup for each year; converting every row to local time is slow.
    for (let before = MAX_DATE; ;) {
      const [{date}] = await this.session.read<{date: string | null}>(
        `SELECT MAX(${sortColumns.newest}) AS date FROM ${kind} WHERE ${sortColumns.newest} < ?`,
        [before],
      );
      if (date === null) {
        return years;
      }
      const year = new Date(date).getFullYear();
      years.push(year);
      const {from} = getYearPeriod(year);
      before = from < date ? from : date;
    }
  }

  /** Only for a kind with an attachment. */
  async listFilePaths(): Promise<string[]> {
    const rows = await this.session.read<{filePath: string}>(
      `SELECT filePath FROM ${this.definition.kind}`,
    );
    return rows.map(row => row.filePath);
  }

  async count(filter: RecordFilter = {}): Promise<number> {
    const {where, parameters} = this.buildFilter(filter);
    const [{rowCount}] = await this.session.read<{rowCount: number}>(
      `SELECT COUNT(*) AS rowCount FROM ${this.definition.kind} ${where}`,
      parameters,
    );
    return rowCount;
  }

  /** Inserts or updates. It avoids REPLACE, which would run the delete cascades. */
  save(model: RecordModels[Kind]): Promise<void> {
    return this.upsert(this.session, model);
  }

  /** Changes only the given fields, and returns null when the record no longer exists. */
  update(
    id: string,
    changes: Partial<RecordModels[Kind]>,
  ): Promise<RecordModels[Kind] | null> {
    return this.session.transaction(async session => {
      const [stored] = await this.select('WHERE id = ?', [id], session);
      if (!stored) {
        return null;
      }
      const updated = {...stored, ...changes};
      await this.upsert(session, updated);
      return updated;
    });
  }

  remove(id: string): Promise<void> {
    return this.session.write(
      this.affectedKinds,
      `DELETE FROM ${this.definition.kind} WHERE id = ?`,
      [id],
    );
  }

  removeAll(): Promise<void> {
    return this.session.write(
      this.affectedKinds,
      `DELETE FROM ${this.definition.kind}`,
    );
  }

  protected async select(
    clauses: string,
    parameters: SqlValue[],
    session: SqlSession = this.session,
  ): Promise<RecordModels[Kind][]> {
    const {kind, extraColumns, fromRow} = this.definition;
    const columns = extraColumns ? `*, ${extraColumns}` : '*';
    const rows = await session.read<Row>(
      `SELECT ${columns} FROM ${kind} ${clauses}`,
      parameters,
    );
    return rows.map(fromRow);
  }

  protected upsert(
    session: SqlSession,
    model: RecordModels[Kind],
  ): Promise<void> {
    const {kind, toColumns} = this.definition;
    const values = toColumns(model);
    const columns = Object.keys(values);
    return session.write(
      this.affectedKinds,
      `INSERT INTO ${kind} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
       ON CONFLICT (id) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join()}`,
      Object.values(values),
    );
  }

  protected buildFilter({
    search,
    waterId,
    spotId,
    year,
    period = year === undefined ? undefined : getYearPeriod(year),
  }: RecordFilter): {
    where: string;
    parameters: SqlValue[];
  } {
    const conditions: string[] = [];
    const parameters: SqlValue[] = [];
    const searchText = toSearchText(search?.trim() ?? '');
    if (searchText !== '') {
      const {kind, isSpotSearched} = this.definition;
      const waterIdColumn = kind === 'waters' ? 'id' : 'waterId';
      const matches = [
        TEXT_MATCH,
        `${waterIdColumn} IN (SELECT id FROM waters WHERE ${TEXT_MATCH})`,
      ];
      if (isSpotSearched) {
        matches.push(`spotId IN (SELECT id FROM spots WHERE ${TEXT_MATCH})`);
      }
      conditions.push(`(${matches.join(' OR ')})`);
      parameters.push(...matches.map(() => searchText));
    }
    if (waterId !== undefined) {
      conditions.push('waterId IS ?');
      parameters.push(waterId);
    }
    if (spotId !== undefined) {
      conditions.push('spotId = ?');
      parameters.push(spotId);
    }
    if (period) {
      conditions.push(`${this.definition.sortColumns.newest} BETWEEN ? AND ?`);
      parameters.push(period.from, period.to ?? MAX_DATE);
    }
    return {
      where: conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '',
      parameters,
    };
  }

  private buildOrder(sort: RecordSort = 'newest'): string {
    const {sortColumns} = this.definition;
    const direction = sort === 'name' ? 'ASC' : 'DESC';
    return `ORDER BY ${sortColumns[sort] ?? sortColumns.newest} ${direction}, id ${direction}`;
  }
}
