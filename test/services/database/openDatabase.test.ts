import {createSqlJsAdapter} from '../../../dev/adapters/sqlJsAdapter';
import {
  DATABASE_NAME,
  openDatabase,
} from '../../../services/database/openDatabase';

const CREATE_TABLE =
  "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

async function createStoredDatabase(migrations) {
  const sqlite = await createSqlJsAdapter();
  await openDatabase(sqlite, migrations);
  return sqlite;
}

test('runs only the pending migrations', async () => {
  const sqlite = await createStoredDatabase([CREATE_TABLE]);
  const database = await openDatabase(sqlite, [CREATE_TABLE, ADD_COLUMN]);
  expect(await database.read('SELECT * FROM notes')).toEqual([
    {text: 'kept', rank: 1},
  ]);
});

test('a failed migration leaves the file untouched', async () => {
  const sqlite = await createStoredDatabase([CREATE_TABLE]);
  const expectedBytes = sqlite.exportFile(DATABASE_NAME);
  await expect(
    openDatabase(sqlite, [
      CREATE_TABLE,
      ADD_COLUMN,
      'DELETE FROM notes; NOT SQL',
    ]),
  ).rejects.toMatchObject({failure: 'migrationFailed'});
  expect(sqlite.exportFile(DATABASE_NAME)).toEqual(expectedBytes);
});

test('a database from a newer version is refused and left untouched', async () => {
  const sqlite = await createStoredDatabase([CREATE_TABLE, ADD_COLUMN]);
  const expectedBytes = sqlite.exportFile(DATABASE_NAME);
  await expect(openDatabase(sqlite, [CREATE_TABLE])).rejects.toMatchObject({
    failure: 'newerVersion',
  });
  expect(sqlite.exportFile(DATABASE_NAME)).toEqual(expectedBytes);
});
