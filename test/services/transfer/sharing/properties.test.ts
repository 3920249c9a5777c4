import {readFileSync} from 'node:fs';

import {buf as crc32} from 'crc-32';
import fc from 'fast-check';

import {findOutlineProblem} from '../../../../models/outlineProblem';
import {RECORD_KINDS} from '../../../../models/recordKinds';
import {isRouteValid} from '../../../../models/route';
import {nameSchema, spotFieldsSchema} from '../../../../models/spot';
import {
  HEADER_BYTES,
  readRecord,
} from '../../../../services/scans/storage/scanFormat';
import {createSpot, getLakePosition} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {getRefusal, parseContent, takeSnapshot} from '../support';
import {
  createSender,
  createSharedBytes,
  importSharedBytes,
  listAllIds,
  packFile,
  unpackFile,
} from './support';

const MUTATION_OPTIONS = {
  seed: 1,
  numRuns: Number(process.env.MUTATION_COUNT ?? 150),
};
const FILE = readFileSync('test/fixtures/shared-water-v1.leadwater');
const DATA_OFFSET = FILE.indexOf('\n', FILE.indexOf('\n') + 1) + 1;
const SHARED_KINDS = [
  'routes',
  'spots',
  'launchSites',
  'mapAreas',
  'scans',
  'waters',
];
const INDEX = fc.noBias(fc.nat());
const SPOT = fc.record({
  name: fc
    .string({unit: 'grapheme', maxLength: 8})
    .map(text => `${text}!`.trim().slice(0, 40)),
  notes: fc.string({unit: 'grapheme'}),
  x: fc.integer({min: -90, max: 90}),
});
const JSON_VALUE = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(0, -1, 91, 1e300, '', ' ', '../a', 'x'.repeat(600), []),
);
const FIELD_BYTES = fc.oneof(
  fc.uint8Array({minLength: 4, maxLength: 4}),
  fc
    .constantFrom(NaN, Infinity, -1, 0, 1e-30, 1e30)
    .map(value => new Uint8Array(Float32Array.of(value).buffer)),
);

function isWithin(value, min, max) {
  return value === null || (value >= min && value <= max);
}

function isPossible({t, lat, lon, depthM, tempC, hardness, rangeM, echo}) {
  return (
    isWithin(t, 0, 366 * 86_400_000) &&
    isWithin(lat, -90, 90) &&
    isWithin(lon, -180, 180) &&
    isWithin(depthM, Number.MIN_VALUE, 900) &&
    isWithin(tempC, -3, 45) &&
    isWithin(hardness, 0, 1) &&
    isWithin(rangeM, echo.length > 0 ? 0.1 : 0, 1800)
  );
}

/** Imports `bytes` unless they are refused, checks what was stored, and removes it again. */
async function expectPossibleImport(app, bytes) {
  const {records, scanLibrary} = app.services;
  await getRefusal(importSharedBytes(app, bytes));

  const stored = await takeSnapshot(app);
  stored.spots.forEach(spot => spotFieldsSchema.parse(spot));
  [...stored.waters, ...stored.launchSites, ...stored.routes].forEach(
    ({name}) => nameSchema.parse(name),
  );
  expect(stored.routes.every(isRouteValid)).toBe(true);
  expect(stored.mapAreas.filter(findOutlineProblem)).toEqual([]);
  for (const scan of stored.scans) {
    const reader = await scanLibrary.open(scan);
    const pings = await reader.readFrames(0, scan.frameCount);
    expect(pings.filter(ping => !isPossible(ping))).toEqual([]);
    await scanLibrary.remove(scan.id);
  }
  for (const kind of SHARED_KINDS) {
    stored[kind].forEach(record => RECORD_KINDS[kind].schema.parse(record));
    await records[kind].removeAll();
  }
}

test('a round trip between two phones adds nothing to either', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(SPOT, {maxLength: 4}),
      fc.infiniteStream(fc.boolean()),
      fc.boolean(),
      async (spots, choices, includeEchoes) => {
        const sender = await createSender();
        for (const {x, ...spot} of spots) {
          await createSpot(sender.services.records, {
            ...spot,
            ...getLakePosition(x, 70),
            waterId: sender.waterId,
          });
        }
        const bytes = await createSharedBytes(sender, {
          selectedIds: (await listAllIds(sender)).filter(
            () => choices.next().value,
          ),
          includeEchoes,
        });
        const receiver = await createTestServices();
        const {waterId} = await importSharedBytes(receiver, bytes);
        const returnedBytes = await createSharedBytes(receiver, {
          waterId,
          selectedIds: await listAllIds(receiver),
        });

        for (const app of [sender, receiver]) {
          const snapshot = await takeSnapshot(app);
          await importSharedBytes(app, bytes);
          await importSharedBytes(app, returnedBytes);
          expect(await takeSnapshot(app)).toEqual(snapshot);
        }
      },
    ),
    {seed: 1, numRuns: 10},
  ));

test('a changed byte in any entry is refused', () => {
  return fc.assert(
    fc.asyncProperty(
      INDEX,
      fc.integer({min: 1, max: 255}),
      async (index, mask) => {
        const bytes = Buffer.from(FILE);
        bytes[DATA_OFFSET + (index % (FILE.length - DATA_OFFSET))] ^= mask;
        expect(await getRefusal(parseContent(bytes))).toEqual({
          reason: 'sharedWater',
          problem: 'corrupt',
        });
      },
    ),
    MUTATION_OPTIONS,
  );
});

test('a mutated preamble or manifest gives a refusal or possible values', async () => {
  const app = await createTestServices();
  await fc.assert(
    fc.asyncProperty(
      INDEX,
      fc.string({minLength: 1, maxLength: 3}),
      (index, text) => {
        const bytes = Buffer.from(FILE);
        bytes.write(text, index % DATA_OFFSET);
        return expectPossibleImport(app, bytes);
      },
    ),
    MUTATION_OPTIONS,
  );
});

test('a mutated record with a valid checksum gives a refusal or possible values', async () => {
  const app = await createTestServices();
  await fc.assert(
    fc.asyncProperty(INDEX, INDEX, JSON_VALUE, (lineIndex, keyIndex, value) => {
      const {lines, scans} = unpackFile(FILE);
      const line = lines[lineIndex % lines.length];
      const keys = Object.keys(line);
      line[keys[keyIndex % keys.length]] = value;
      return expectPossibleImport(app, packFile({lines, scans}));
    }),
    MUTATION_OPTIONS,
  );
});

test('a mutated ping with a valid checksum gives a refusal or possible values', async () => {
  const app = await createTestServices();
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(10)), FIELD_BYTES, (wordIndex, bytes) => {
      const {lines, scans} = unpackFile(FILE);
      const {length} = readRecord(scans[0], HEADER_BYTES);
      const record = scans[0].subarray(-length);
      record.set(bytes, 4 * wordIndex);
      record.writeInt32LE(crc32(record.subarray(0, -4)), length - 4);
      return expectPossibleImport(app, packFile({lines, scans}));
    }),
    MUTATION_OPTIONS,
  );
});
