import type {SqlConnection} from '../../adapters/storage';
import {toSortKey} from './RecordTable';

/** SQL, or a function where stored rows need values that SQL cannot compute. */
export type Migration = string | ((connection: SqlConnection) => Promise<void>);

async function addSortKeys(connection: SqlConnection): Promise<void> {
  for (const table of ['waters', 'spots', 'routes', 'scans', 'launchSites']) {
    await connection.execute(
      `ALTER TABLE ${table} ADD COLUMN sortKey TEXT NOT NULL DEFAULT ''`,
    );
    const rows = await connection.query<{id: string; name: string}>(
      `SELECT id, name FROM ${table}`,
    );
    const keys = rows.map(({id, name}) => [id, toSortKey(name)]);
    // One statement for all rows, because each one is a call into native code.
    await connection.query(
      `UPDATE ${table} SET sortKey = entry.value FROM json_each(?) AS entry WHERE ${table}.id = entry.key`,
      [JSON.stringify(Object.fromEntries(keys))],
    );
  }
  await connection.execute(`
    DROP INDEX spotsByName;
    DROP INDEX scansByName;
    CREATE INDEX spotsByName ON spots (sortKey, id);
    CREATE INDEX scansByName ON scans (sortKey, id);
  `);
}

/** Entry `n` upgrades `user_version` from `n` to `n + 1`. Never edit a released entry; append a new one. */
export const MIGRATIONS: readonly Migration[] = [
  `
  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    lastConnectedAt TEXT NOT NULL,
    json TEXT NOT NULL
  );

  CREATE TABLE waters (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    lat REAL,
    lon REAL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE spots (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    depthM REAL,
    bottomType TEXT,
    notes TEXT NOT NULL,
    waterId TEXT REFERENCES waters ON DELETE SET NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX spotsByDate ON spots (createdAt, id);
  CREATE INDEX spotsByName ON spots (searchText, id);
  CREATE INDEX spotsByDepth ON spots (depthM, id);
  CREATE INDEX spotsByWater ON spots (waterId, createdAt, id);

  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    waterId TEXT REFERENCES waters ON DELETE SET NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX routesByWater ON routes (waterId);

  CREATE TABLE waypoints (
    routeId TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    waypointIndex INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    spotId TEXT REFERENCES spots ON DELETE CASCADE,
    PRIMARY KEY (routeId, waypointIndex)
  );
  CREATE INDEX waypointsBySpot ON waypoints (spotId);

  CREATE TRIGGER moveSpotWaypoints AFTER UPDATE OF lat, lon ON spots BEGIN
    UPDATE waypoints SET lat = new.lat, lon = new.lon WHERE spotId = new.id;
  END;

  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    deviceId TEXT,
    waterId TEXT REFERENCES waters ON DELETE SET NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    frameCount INTEGER NOT NULL,
    minDepthM REAL,
    maxDepthM REAL,
    avgDepthM REAL,
    filePath TEXT NOT NULL,
    hasEcho INTEGER NOT NULL,
    levelOffsetM REAL NOT NULL,
    transducerOffsetM REAL NOT NULL,
    thumbnailDepthsM TEXT NOT NULL,
    importKey TEXT
  );
  CREATE INDEX scansByDate ON scans (startedAt, id);
  CREATE INDEX scansByName ON scans (searchText, id);
  CREATE INDEX scansByDepth ON scans (maxDepthM, id);
  CREATE INDEX scansByWater ON scans (waterId, startedAt, id);
  CREATE INDEX scansByImportKey ON scans (importKey);
  CREATE INDEX unfinishedScans ON scans (id) WHERE endedAt IS NULL;
  `,
  `
  ALTER TABLE scans ADD COLUMN isLevelTyped INTEGER NOT NULL DEFAULT 0;
  `,
  `
  ALTER TABLE spots ADD COLUMN approachLat REAL;
  ALTER TABLE spots ADD COLUMN approachLon REAL;
  ALTER TABLE routes ADD COLUMN shouldReturn INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE routes ADD COLUMN speedMps REAL;
  ALTER TABLE waypoints ADD COLUMN hopperIndexes TEXT NOT NULL DEFAULT '[]';

  CREATE TABLE mapAreas (
    id TEXT PRIMARY KEY,
    waterId TEXT NOT NULL REFERENCES waters ON DELETE CASCADE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    corners TEXT NOT NULL,
    south REAL,
    west REAL,
    north REAL,
    east REAL,
    expiresAt TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX mapAreasByWater ON mapAreas (waterId, createdAt, id);

  CREATE TABLE baitDrops (
    id TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    releasedAt TEXT NOT NULL,
    hopperIndexes TEXT NOT NULL,
    waterId TEXT REFERENCES waters ON DELETE SET NULL,
    spotId TEXT REFERENCES spots ON DELETE SET NULL
  );
  CREATE INDEX baitDropsByWater ON baitDrops (waterId, releasedAt, id);
  CREATE INDEX baitDropsBySpot ON baitDrops (spotId);
  `,
  async connection => {
    await connection.execute(`
  ALTER TABLE baitDrops ADD COLUMN rodNumber INTEGER;

  CREATE TABLE launchSites (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    waterId TEXT REFERENCES waters ON DELETE SET NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX launchSitesByWater ON launchSites (waterId);

  CREATE TABLE rods (
    id TEXT PRIMARY KEY,
    number INTEGER NOT NULL,
    waterId TEXT NOT NULL REFERENCES waters ON DELETE CASCADE,
    spotId TEXT REFERENCES spots ON DELETE SET NULL,
    hopperIndexes TEXT NOT NULL,
    baitedAt TEXT,
    baitPosition TEXT NOT NULL,
    confirmedPath TEXT NOT NULL,
    UNIQUE (waterId, number)
  );

  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    waterId TEXT REFERENCES waters ON DELETE SET NULL,
    launchSiteId TEXT REFERENCES launchSites ON DELETE SET NULL,
    startedAt TEXT NOT NULL,
    lastActivityAt TEXT NOT NULL,
    endedAt TEXT,
    waterTempC REAL,
    waterTempAt TEXT
  );
  CREATE INDEX visitsByDate ON visits (startedAt, id);
  CREATE INDEX visitsByWater ON visits (waterId, startedAt, id);

  CREATE TABLE catches (
    id TEXT PRIMARY KEY,
    caughtAt TEXT NOT NULL,
    lat REAL,
    lon REAL,
    waterId TEXT REFERENCES waters ON DELETE SET NULL,
    spotId TEXT REFERENCES spots ON DELETE SET NULL,
    launchSiteId TEXT REFERENCES launchSites ON DELETE SET NULL,
    rodNumber INTEGER,
    depthM REAL,
    waterTempC REAL,
    baitDurationS REAL,
    species TEXT NOT NULL,
    weightKg REAL,
    bait TEXT NOT NULL,
    notes TEXT NOT NULL,
    searchText TEXT NOT NULL,
    speciesKey TEXT NOT NULL,
    baitKey TEXT NOT NULL
  );
  CREATE INDEX catchesByDate ON catches (caughtAt, id);
  CREATE INDEX catchesByWater ON catches (waterId, caughtAt, id, weightKg);
  CREATE INDEX catchesBySpot ON catches (spotId, weightKg);
  CREATE INDEX catchesByBait ON catches (baitKey, bait, weightKg);
  CREATE INDEX catchesByWeight ON catches (weightKg, id);
  CREATE INDEX catchesByDepth ON catches (depthM, id);
  CREATE INDEX catchesBySpecies ON catches (speciesKey, weightKg DESC, caughtAt, species);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    catchId TEXT NOT NULL REFERENCES catches ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX photosByCatch ON photos (catchId);

  ALTER TABLE scans ADD COLUMN timing TEXT;
  ALTER TABLE scans ADD COLUMN sharedLevel TEXT;
  DROP INDEX scansByImportKey;
  `);
    await addSortKeys(connection);
  },
];
