import {openDatabaseAsync} from 'expo-sqlite';

import type {SqliteAdapter} from '../storage';

export const sqliteAdapter: SqliteAdapter = {
  open: async name => {
    const database = await openDatabaseAsync(name);
    return {
      execute: sql => database.execAsync(sql),
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
