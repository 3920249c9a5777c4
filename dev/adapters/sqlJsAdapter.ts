import initSqlJs, {type Database} from 'sql.js';

import type {SqliteAdapter, SqlValue} from '../../adapters/storage';

export interface SqlJsAdapter extends SqliteAdapter {
  /** The bytes of a database file. */
  exportFile(name: string): Uint8Array;
  importFile(name: string, bytes: Uint8Array): void;
}

const sqlJsReady = initSqlJs();

/** In-memory SQLite for Node. A database outlives `close`, as a file does, so a test can restart the app. */
export async function createSqlJsAdapter(): Promise<SqlJsAdapter> {
  const sqlJs = await sqlJsReady;
  const databases = new Map<string, Database>();

  function getDatabase(name: string): Database {
    const database = databases.get(name) ?? new sqlJs.Database();
    databases.set(name, database);
    return database;
  }

  return {
    exportFile: name => getDatabase(name).export(),
    importFile: (name, bytes) => databases.set(name, new sqlJs.Database(bytes)),
    open: async name => ({
      execute: async sql => {
        getDatabase(name).exec(sql);
      },
      query: async <Row>(sql: string, parameters: SqlValue[] = []) => {
        const statement = getDatabase(name).prepare(sql, parameters);
        try {
          const rows: Row[] = [];
          while (statement.step()) {
            rows.push(statement.getAsObject() as Row);
          }
          return rows;
        } finally {
          statement.free();
        }
      },
      close: async () => undefined,
    }),
  };
}
