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
import version3Records from '../../fixtures/database-v3.json';
import version4Records from '../../fixtures/database-v4.json';

async function openFixture(version) {
  const sqlite = await createSqlJsAdapter();
  sqlite.importFile(
    DATABASE_NAME,
    fs.readFileSync(
      path.join(__dirname, `../../fixtures/database-v${version}.db`),
    ),
  );
  return createRecords(await openDatabase(sqlite));
}

test('a version 1 route gains no action', async () => {
  const [route] = await (await openFixture(1)).routes.list();
  expect(route).toMatchObject({shouldReturn: false, speedMps: null});
  expect(route.waypoints.flatMap(point => point.hopperIndexes)).toEqual([]);
});

test('a version 1 spot gains no approach point', async () => {
  const [spot] = await (await openFixture(1)).spots.list();
  expect(spot.approachPosition).toBeNull();
});

describe.each([
  [1, version1Records],
  [2, version2Records],
  [3, version3Records],
  [4, version4Records],
])('the committed version %d database', (version, expectedRecords) => {
  test.each(Object.keys(expectedRecords))(
    'has its %s whole',
    async tableName => {
      const records = await openFixture(version);
      expect(await records[tableName].list()).toMatchObject(
        expectedRecords[tableName],
      );
    },
  );
});
