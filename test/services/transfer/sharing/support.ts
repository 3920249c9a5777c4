import {buf as crc32} from 'crc-32';
import {range} from 'd3-array';

import {getEndedAt} from '../../../../models/scan';
import {Task} from '../../../../services/common/Task';
import {shareWater} from '../../../../services/transfer/sharing/shareWater';
import {createFrame} from '../../../support/createFrames';
import {
  createMapArea,
  createRoute,
  createSpot,
  getLakePosition,
} from '../../../support/createRecord';
import {createScan} from '../../../support/createScan';
import {createTestServices} from '../../../support/createTestServices';
import {importContent} from '../support';

export const FILE_NAME = 'Heron-Lake.leadwater';

/** The depth at the level 0. */
export function getTrueDepthM(x, y) {
  return 2 + x / 40 + y / 80;
}

/** Points 1 m apart on five passes that go 50 m north, the first of them `west` metres from the launch point. */
export function listPassPoints(west = 0) {
  return range(5).flatMap(pass =>
    range(51).map(y => [west + pass * 8, pass % 2 ? 50 - y : y]),
  );
}

/** Stores a scan with one ping a second, on a day of 2025 on which the water stood at `levelM`. */
export function recordScan(
  {services},
  waterId,
  {points = listPassPoints(), day = 1, levelM = 0, ...fields} = {},
) {
  const frames = points.map(([x, y], index) =>
    createFrame({
      ...getLakePosition(x, y),
      t: index * 1000,
      depthM: getTrueDepthM(x, y) + levelM - (fields.transducerOffsetM ?? 0),
      sampleCount: 32,
    }),
  );
  const startedAt = new Date(Date.UTC(2025, 0, day)).toISOString();
  const endedAt = getEndedAt(startedAt, frames.at(-1).t);
  return createScan(services, frames, {waterId, startedAt, endedAt, ...fields});
}

export async function createAppWithWater(name = 'Heron Lake') {
  const app = await createTestServices();
  const {waters} = app.services.records;
  const water = await waters.create(name, getLakePosition(-31.5, -2.5));
  return {...app, waterId: water.id};
}

/** A water with a scan, a shoreline, two spots, a route between them and a launch site. `selectedIds` has them all. */
export async function createSender(scanOptions = {}) {
  const app = await createAppWithWater();
  const {waterId, services} = app;
  const {records} = services;
  const scan = await recordScan(app, waterId, scanOptions);
  await createMapArea(records, waterId);
  const spots = [
    await createSpot(records, {waterId, name: 'Щука & 🐟', notes: 'A\n"B"'}),
    await createSpot(records, {
      ...getLakePosition(20, 40),
      waterId,
      bottomType: 'gravel',
    }),
  ];
  const route = await createRoute(records, spots, {waterId});
  const site = {
    id: 'site-1',
    name: 'The Point',
    ...getLakePosition(60, -4),
    waterId,
    createdAt: scan.startedAt,
  };
  await records.launchSites.save(site);
  const selectedIds = [...spots, route, site].map(record => record.id);
  return {...app, scan, spots, route, site, selectedIds};
}

export async function createSharedBytes(
  app,
  {
    waterId = app.waterId,
    selectedIds = app.selectedIds,
    includeEchoes = false,
    task = new Task(),
  } = {},
) {
  await shareWater(
    app.services,
    {waterId, selectedIds: new Set(selectedIds), includeEchoes},
    task,
  );
  return Buffer.from(app.phone.sharedFiles.at(-1).bytes);
}

export function importSharedBytes(app, bytes, task = new Task()) {
  return importContent(app, FILE_NAME, bytes, {}, task);
}

export async function listAllIds({services: {records}}) {
  const tables = [records.spots, records.launchSites, records.routes];
  return (await Promise.all(tables.map(table => table.listIds()))).flat();
}

/** The parsed lines of a shared water's records, and the bytes of each scan. */
export function unpackFile(bytes) {
  const manifestStart = bytes.indexOf('\n') + 1;
  let offset = bytes.indexOf('\n', manifestStart) + 1;
  const {entries} = JSON.parse(bytes.toString('utf8', manifestStart, offset));
  const [records, ...scans] = entries.map(({sizeBytes}) =>
    Buffer.from(bytes.subarray(offset, (offset += sizeBytes))),
  );
  const lines = String(records).trimEnd().split('\n');
  return {lines: lines.map(line => JSON.parse(line)), scans};
}

/** The inverse of `unpackFile`, with matching sizes and checksum. */
export function packFile({lines, scans}) {
  const records = Buffer.from(
    lines.map(line => `${JSON.stringify(line)}\n`).join(''),
  );
  const manifest = JSON.stringify({
    createdAt: '2026-06-01T00:00:00.000Z',
    entries: [
      {
        path: 'records.jsonl',
        sizeBytes: records.length,
        crc32: crc32(records) >>> 0,
      },
      ...scans.map(({length}, index) => ({
        path: `${index}.scan`,
        sizeBytes: length,
      })),
    ],
  });
  const head = `LEADLINE-WATER 1 ${manifest.length + 1}\n${manifest}\n`;
  return Buffer.concat([Buffer.from(head), records, ...scans]);
}
