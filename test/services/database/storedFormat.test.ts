import fs from 'node:fs';
import path from 'node:path';

import {createSqlJsAdapter} from '../../../dev/adapters/sqlJsAdapter';
import {
  DATABASE_NAME,
  openDatabase,
} from '../../../services/database/openDatabase';
import {createRecords} from '../../../services/database/Records';
import expectedRecords from '../../fixtures/database-v1.json';

test.each(Object.keys(expectedRecords))(
  'the %s of the committed version 1 database open whole',
  async tableName => {
    const sqlite = await createSqlJsAdapter();
    sqlite.importFile(
      DATABASE_NAME,
      fs.readFileSync(path.join(__dirname, '../../fixtures/database-v1.db')),
    );
    const records = createRecords(await openDatabase(sqlite));
    expect(await records[tableName].list()).toMatchObject(
      expectedRecords[tableName],
    );
  },
);
