import type {SqlConnection, SqliteAdapter} from '../../adapters/storage';
import {Database, runInTransaction} from './Database';
import {type Migration, MIGRATIONS} from './migrations';

export const DATABASE_NAME = 'leadline.db';

export class DatabaseOpenError extends Error {
  constructor(
    readonly failure: 'newerVersion' | 'migrationFailed',
    options?: ErrorOptions,
  ) {
    super(`Database cannot be opened: ${failure}`, options);
  }
}

export async function openDatabase(
  sqlite: SqliteAdapter,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const connection = await sqlite.open(DATABASE_NAME);
  try {
    await connection.execute(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON',
    );
    await migrateSchema(connection, migrations);
    return new Database(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** All pending migrations share one transaction, so a failure leaves the previous release's schema. */
async function migrateSchema(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const [{user_version: version}] = await connection.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new DatabaseOpenError('newerVersion');
  }
  if (version === migrations.length) {
    return;
  }
  try {
    await runInTransaction(connection, async () => {
      for (const migration of migrations.slice(version)) {
        await (typeof migration === 'string'
          ? connection.execute(migration)
          : migration(connection));
      }
      await connection.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (cause) {
    throw new DatabaseOpenError('migrationFailed', {cause});
  }
}
