import fs from 'node:fs';
import path from 'node:path';

import {createSqlJsAdapter} from '../../../dev/adapters/sqlJsAdapter';
import {
  DATABASE_NAME,
  openDatabase,
} from '../../../services/database/openDatabase';
import {createRecords} from '../../../services/database/Records';
import version1Records from '../../fixtures/database-v1.json';
import version2Records from '../../fixtures/database-v2.json';

describe.each([
  [1, version1Records],
  [2, version2Records],
])('the committed version %d database', (version, expectedRecords) => {
  test.each(Object.keys(expectedRecords))(
    'has its %s whole',
    async tableName => {
      const sqlite = await createSqlJsAdapter();
      sqlite.importFile(
        DATABASE_NAME,
        fs.readFileSync(
          path.join(__dirname, `../../fixtures/database-v${version}.db`),
        ),
      );
      const records = createRecords(await openDatabase(sqlite));
      expect(await records[tableName].list()).toMatchObject(
        expectedRecords[tableName],
      );
    },
  );
});
