import type {SqlConnection, SqlValue} from '../../adapters/storage';
import {Emitter} from '../../models/emitter';
import {SerialQueue} from '../core/SerialQueue';

export type TableName = 'devices' | 'spots' | 'routes' | 'scans' | 'waters';

export interface SqlSession {
  read<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** `changedTables` are announced after the commit. */
  write(
    changedTables: TableName[],
    sql: string,
    parameters?: SqlValue[],
  ): Promise<void>;
  /** Rolls back if `task` rejects. Inside a transaction it joins the outer one. */
  transaction<Result>(
    task: (session: SqlSession) => Promise<Result>,
  ): Promise<Result>;
}

/** Serialises all access to one connection, because expo-sqlite does not isolate its transactions. */
export class Database implements SqlSession {
  private readonly queue = new SerialQueue();
  private readonly changes = new Emitter<TableName>();
  readonly onChange = this.changes.subscribe;

  constructor(private readonly connection: SqlConnection) {}

  read<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.queue.run(() => this.connection.query<Row>(sql, parameters));
  }

  async write(
    changedTables: TableName[],
    sql: string,
    parameters?: SqlValue[],
  ): Promise<void> {
    await this.queue.run(() => this.connection.query(sql, parameters));
    changedTables.forEach(tableName => this.changes.emit(tableName));
  }

  async transaction<Result>(
    task: (session: SqlSession) => Promise<Result>,
  ): Promise<Result> {
    const pendingChanges = new Set<TableName>();
    const session: SqlSession = {
      read: (sql, parameters) => this.connection.query(sql, parameters),
      write: async (changedTables, sql, parameters) => {
        await this.connection.query(sql, parameters);
        changedTables.forEach(tableName => pendingChanges.add(tableName));
      },
      transaction: innerTask => innerTask(session),
    };
    const result = await this.queue.run(() =>
      runInTransaction(this.connection, () => task(session)),
    );
    pendingChanges.forEach(tableName => this.changes.emit(tableName));
    return result;
  }

  close(): Promise<void> {
    return this.queue.run(() => this.connection.close());
  }
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK would hide the original error.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
