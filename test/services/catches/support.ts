import {randomUUID} from 'node:crypto';

import {createEmptyCatch} from '../../../models/catchRecord';
import {DATABASE_NAME} from '../../../services/database/openDatabase';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';

export const HOUR_MS = 3_600_000;

export function createCatch(fields = {}) {
  return {...createEmptyCatch(randomUUID(), Date.now()), ...fields};
}

export async function saveCatch(records, fields = {}) {
  const record = createCatch(fields);
  await records.catches.save(record);
  return record;
}

/** A water with rod 2 on a spot. */
export async function setUpRod({currentWater, records, rods}) {
  const water = await currentWater.create('Mill Pond', getLakePosition(0, 0));
  const spot = await createSpot(records, {waterId: water.id});
  await rods.assignSpot({waterId: water.id, number: 2, spotId: spot.id});
  const [rod] = await records.rods.listWithSpots(water.id);
  return {water, spot, rod};
}

/** The services on fake timers, after `setUpRod`. */
export async function createFishingApp() {
  installFakeTimers({now: new Date(2026, 5, 1, 18)});
  const app = await createTestServices();
  return {...app, ...(await setUpRod(app.services))};
}

export async function castRod({services, rod}) {
  await services.rods.markCast(rod.id);
  await advanceTime();
}

/** Moves the wall clock without running a timer, as while the phone sleeps. */
export function skipHours(hours) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
}

export async function setDatabaseReadOnly({adapters}, isReadOnly) {
  const connection = await adapters.sqlite.open(DATABASE_NAME);
  await connection.execute(`PRAGMA query_only = ${isReadOnly}`);
}

/** The segments of a JPEG file. Each of `metadata` is a marker and its text. */
export function createJpeg(...metadata) {
  const segments = [
    [0xe0, 'JFIF'],
    ...metadata,
    [0xdb, 'tables'],
    [0xda, 'scan'],
  ];
  return Uint8Array.from([
    ...[0xff, 0xd8],
    ...segments.flatMap(([marker, text]) => [
      ...[0xff, marker, (text.length + 2) >> 8, (text.length + 2) & 0xff],
      ...Buffer.from(text),
    ]),
    ...[1, 2, 3, 0xff, 0xd9],
  ]);
}
