import type {SqlConnection, SqlValue} from '../../adapters/storage';
import {Emitter} from '../../models/emitter';
import type {RecordKind} from '../../models/recordKinds';
import {SerialQueue} from '../common/SerialQueue';

export interface SqlSession {
  read<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** `changedKinds` are announced after the commit. */
  write(
    changedKinds: RecordKind[],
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
  private readonly changes = new Emitter<RecordKind>();
  readonly onChange = this.changes.subscribe;

  constructor(private readonly connection: SqlConnection) {}

  read<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.queue.run(() => this.connection.query<Row>(sql, parameters));
  }

  async write(
    changedKinds: RecordKind[],
    sql: string,
    parameters?: SqlValue[],
  ): Promise<void> {
    await this.queue.run(() => this.connection.query(sql, parameters));
    changedKinds.forEach(kind => this.changes.emit(kind));
  }

  async transaction<Result>(
    task: (session: SqlSession) => Promise<Result>,
  ): Promise<Result> {
    const pendingChanges = new Set<RecordKind>();
    const session: SqlSession = {
      read: (sql, parameters) => this.connection.query(sql, parameters),
      write: async (changedKinds, sql, parameters) => {
        await this.connection.query(sql, parameters);
        changedKinds.forEach(kind => pendingChanges.add(kind));
      },
      transaction: innerTask => innerTask(session),
    };
    const result = await this.queue.run(() =>
      runInTransaction(this.connection, () => task(session)),
    );
    pendingChanges.forEach(kind => this.changes.emit(kind));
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
