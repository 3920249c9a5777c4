import {range} from 'd3-array';
import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';

import {
  createPings,
  LOG_START_MS,
} from '../../../../dev/logWriters/createPings';
import {writeDeeperScan} from '../../../../dev/logWriters/writeDeeperScan';
import {writeLowranceLog} from '../../../../dev/logWriters/writeLowranceLog';
import {writeTelemetryLog} from '../../../../dev/logWriters/writeTelemetryLog';
import {toNullable} from '../../../../models/soundings';
import {TransferError} from '../../../../services/transfer/TransferError';
import {listFrames, MISSION, parseNamedFiles} from './logSupport';

const RUN_COUNT = Number(process.env.MUTATION_COUNT ?? 150);
const PINGS = createPings(12);
const SL2 = writeLowranceLog(PINGS, {sampleCount: 16, channels: [0, 2]});
const DEEPER = writeDeeperScan(PINGS, {samplesPerMetre: 8});
const KML = strToU8(
  '<kml><Placemark><LineString><coordinates>13,52.1 13.1,52.2</coordinates></LineString></Placemark></kml>',
);
const KMZ = createZip({'doc.kml': KML});

const MUTATIONS = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    // Null overwrites, which keeps the frames after it aligned.
    deleteCount: fc.oneof(
      {weight: 12, arbitrary: fc.constant(null)},
      {weight: 1, arbitrary: fc.constantFrom(0, 7, Infinity)},
    ),
    insertion: fc.oneof(
      fc.uint8Array({minLength: 1, maxLength: 8}),
      fc
        .constantFrom(
          '\xff\xff\xff\xff',
          '\0\0\0\0',
          '\0\0\x80\x7f',
          '99999',
          '-',
          ',',
          '\n',
        )
        .map(text => Buffer.from(text, 'latin1')),
    ),
  }),
  {minLength: 1, maxLength: 12},
);

function createZip(files) {
  return zipSync(files, {mtime: LOG_START_MS});
}

function mutateBytes(original, mutations) {
  const bytes = [...original];
  for (const {position, deleteCount, insertion} of mutations) {
    bytes.splice(
      position % bytes.length,
      deleteCount ?? insertion.length,
      ...insertion,
    );
  }
  return Uint8Array.from(bytes);
}

function isWithin(value, min, max) {
  return (
    value === null || value === undefined || (value >= min && value <= max)
  );
}

function isPossible({lat, lon, depthM, tempC, t, rangeM, echo}) {
  return (
    isWithin(lat, -90, 90) &&
    isWithin(lon, -180, 180) &&
    isWithin(depthM, Number.MIN_VALUE, 900) &&
    isWithin(tempC, -3, 45) &&
    isWithin(t, 0, PINGS.length * 86_400_000) &&
    isWithin(rangeM, echo?.length ? 0.1 : 0, 1800) &&
    isWithin(echo?.length, 0, 1024)
  );
}

/** Every point, sounding and frame that an import would store; none when it is refused. */
async function listValues(files) {
  try {
    const {spots, routes, tracks} = await parseNamedFiles(files);
    const soundings = tracks.flatMap(({soundings: columns}) =>
      range(columns.count).map(index => ({
        t: columns.timeMs[index],
        lat: columns.lat[index],
        lon: columns.lon[index],
        depthM: columns.depthM[index],
        tempC: toNullable(columns.tempC[index]),
      })),
    );
    const frames = (await Promise.all(tracks.map(listFrames))).flat();
    return [
      ...spots,
      ...routes.flatMap(route => route.points),
      ...soundings,
      ...frames,
    ];
  } catch (error) {
    if (error instanceof TransferError) {
      return [];
    }
    throw error;
  }
}

test.each([
  ['log.sl2', SL2, {}],
  ['log.sl3', writeLowranceLog(PINGS, {format: 3, sampleCount: 16}), {}],
  ['log.tlog', writeTelemetryLog(PINGS), {}],
  ['mission.waypoints', strToU8(MISSION), {}],
  ['bathymetry.csv', DEEPER['bathymetry.csv'], DEEPER],
  ['sonar.csv', DEEPER['sonar.csv'], DEEPER],
  ['deeper.zip', createZip(DEEPER), {}],
  ['route.kmz', KMZ, {}],
  ['several.zip', createZip({'a.sl2': SL2, 'b.kmz': KMZ}), {}],
])(
  'a mutation of %s gives a refusal or possible values',
  (name, original, otherFiles) =>
    fc.assert(
      fc.asyncProperty(MUTATIONS, async mutations => {
        const bytes = mutateBytes(original, mutations);
        const values = await listValues({...otherFiles, [name]: bytes});
        expect(values.filter(value => !isPossible(value))).toEqual([]);
      }),
      {seed: 1, numRuns: RUN_COUNT},
    ),
);
