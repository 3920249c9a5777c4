import {createSqlJsAdapter} from '../../../dev/adapters/sqlJsAdapter';
import {MIGRATIONS} from '../../../services/database/migrations';
import {openDatabase} from '../../../services/database/openDatabase';
import {createRecords} from '../../../services/database/Records';
import {createSpot} from '../../support/createRecord';

const ORDERED_NAMES = [
  '9 wraps',
  '12 wraps',
  'Étang',
  'Peg 2 rod 9',
  'Peg 2 rod 10',
  'Spot',
  'Spot 1',
  'spot 2',
  'Spot 003',
  'Spot 10',
  'Spot A',
];
const SHUFFLED_NAMES = [...ORDERED_NAMES].sort().reverse();

/** The required columns of version 3, apart from the ID and the name. */
const RELEASED_COLUMNS = {
  waters: {createdAt: ''},
  routes: {createdAt: ''},
  spots: {lat: 0, lon: 0, notes: '', createdAt: '', updatedAt: ''},
  scans: {
    startedAt: '',
    frameCount: 0,
    filePath: '',
    hasEcho: 0,
    levelOffsetM: 0,
    transducerOffsetM: 0,
    thumbnailDepthsM: '[]',
  },
};

async function openRecords(sqlite) {
  return createRecords(await openDatabase(sqlite));
}

async function listNamesInPages(table) {
  const limit = 4;
  const names = [];
  for (let offset = 0; offset < ORDERED_NAMES.length; offset += limit) {
    const page = await table.list({sort: 'name', limit, offset});
    names.push(...page.map(({name}) => name));
  }
  return names;
}

test('numbers in names sort by value across pages', async () => {
  const records = await openRecords(await createSqlJsAdapter());
  for (const name of SHUFFLED_NAMES) {
    await createSpot(records, {name});
  }

  expect(await listNamesInPages(records.spots)).toEqual(ORDERED_NAMES);
});

test('a renamed record sorts by its new name', async () => {
  const records = await openRecords(await createSqlJsAdapter());
  const {id} = await createSpot(records, {name: 'Spot 1'});
  await createSpot(records, {name: 'Spot 2'});
  await records.spots.update(id, {name: 'Spot 10'});

  expect(await listNamesInPages(records.spots)).toEqual(['Spot 2', 'Spot 10']);
});

test.each(Object.entries(RELEASED_COLUMNS))(
  'the %s of a version 3 database sort by value',
  async (kind, columns) => {
    const sqlite = await createSqlJsAdapter();
    const database = await openDatabase(sqlite, MIGRATIONS.slice(0, 3));
    for (const name of SHUFFLED_NAMES) {
      const row = {id: name, name, searchText: name.toLowerCase(), ...columns};
      const columnNames = Object.keys(row);
      await database.write(
        [kind],
        `INSERT INTO ${kind} (${columnNames}) VALUES (${columnNames.map(() => '?')})`,
        Object.values(row),
      );
    }

    const records = await openRecords(sqlite);

    expect(await listNamesInPages(records[kind])).toEqual(ORDERED_NAMES);
  },
);
