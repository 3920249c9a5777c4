// Surveys of bottoms whose true shape is known, through the services that the screens use.
import {cross, max, mean, range} from 'd3-array';

import {
  createRandom,
  drivePath,
  listFixErrors,
  listPassCorners,
  logPings,
  toScenePosition,
} from '../../../dev/depthMap/simulateSurvey';
import {getDistanceM} from '../../../models/geometry';
import {createScan} from '../../support/createScan';
import {createTestServices} from '../../support/createTestServices';
import {importContent} from '../transfer/support';
import {toFrames} from './surveys';

const START_MS = Date.UTC(2025, 4, 1, 6);
const WEEK_MS = 7 * 24 * 3_600_000;

/** `variation` in [0, 1] picks each case's own sizes. */
const SURVEYS = [
  {
    seed: 1,
    headingDeg: 0,
    spacingM: 10,
    sizeM: 60,
    pingRateHz: 15,
    speedMps: 1.8,
    variation: 0,
  },
  {
    seed: 2,
    headingDeg: 37,
    spacingM: 20,
    sizeM: 100,
    pingRateHz: 15,
    speedMps: 2,
    variation: 1,
  },
  {
    seed: 3,
    headingDeg: 118,
    spacingM: 10,
    sizeM: 90,
    pingRateHz: 1,
    speedMps: 0.9,
    variation: 0.5,
  },
].map(survey => ({
  ...survey,
  fixRateHz: 5,
  depthNoiseM: 0.03,
  positionNoiseM: 0.3,
  positionDriftS: 30,
}));

function storeRecording({services}, waterId, rows, startMs) {
  return createScan(services, toFrames(rows, 0), {
    waterId,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + rows.at(-1).timeMs).toISOString(),
  });
}

function storeImport(app, waterId, rows, startMs) {
  const lines = rows.map(({lat, lon, depthM, timeMs}) =>
    [
      lat.toFixed(7),
      lon.toFixed(7),
      depthM.toFixed(2),
      Math.round(startMs + timeMs),
    ].join(),
  );
  const csv = ['lat,lon,depth_m,time_ms', ...lines].join('\n');
  return importContent(app, 'survey.csv', csv, {
    water: {type: 'existing', waterId},
  });
}

function listGridPoints(halfSizeM, stepM) {
  const steps = range(-halfSizeM, halfSizeM + 0.1, stepM);
  return cross(steps, steps, (x, y) => ({x, y}));
}

function getRollingDepthM({x, y}) {
  return 4 + 0.012 * x + 0.6 * Math.sin(x / 35) * Math.cos(y / 28);
}

describe.each([
  ['a recording', storeRecording],
  ['an import', storeImport],
])('%s', (_, storeScan) => {
  describe.each(SURVEYS)(
    'at $pingRateHz Hz with passes $spacingM m apart',
    survey => {
      const {sizeM, spacingM, variation} = survey;
      const innerPoints = listGridPoints(sizeM / 2 - 10, 5);
      const simulateSurvey = (getDepthM, offsetM = 0, size = sizeM) =>
        drivePath(listPassCorners(size, spacingM, offsetM), getDepthM, survey);

      /** Each list of pings is one visit, a week after the one before. */
      async function buildMap(visits, options = survey) {
        const app = await createTestServices();
        const {depthMaps, records} = app.services;
        const {id} = await records.waters.create('Pit', null);
        for (const [index, pings] of visits.entries()) {
          const rows = logPings(pings, {
            ...options,
            seed: options.seed + 10 * index,
          });
          await storeScan(app, id, rows, START_MS + index * WEEK_MS);
        }
        const {getDepth, getGridDepth} = depthMaps.acquire(id);
        const map = await depthMaps.load(id);
        const readGrid = point =>
          getGridDepth(toScenePosition(point, survey), 0);
        return {
          map,
          tap: point => getDepth(toScenePosition(point, survey)),
          readGrid,
          listErrorsM: (points, getDepthM) =>
            points.map(point =>
              Math.abs(
                (readGrid(point)?.depthM ?? Infinity) - getDepthM(point),
              ),
            ),
        };
      }

      test.each([
        ['a steep bar', 8, 20],
        ['a bar with a narrow crest', 4, 0.5],
      ])('reads the top of %s', async (__, crestM, slope) => {
        const centreY = 5 * variation;
        const {tap} = await buildMap([
          simulateSurvey(({y}) =>
            Math.min(
              3.6,
              0.8 + slope * Math.max(0, Math.abs(y - centreY) - crestM / 2),
            ),
          ),
        ]);
        const errorsM = range(-20, 21, 4).map(x =>
          Math.abs(tap({x, y: centreY}).depthM - 0.8),
        );
        expect(max(errorsM)).toBeLessThan(0.15);
      });

      test.each([
        ['an island', ({x, y}) => Math.hypot(x, y) - 15],
        ['a peninsula', ({x, y}) => Math.hypot(Math.min(0, x), y) - 15],
      ])('does not map %s as water', async (__, getShoreDistanceM) => {
        const slope = 0.33 + 0.17 * variation;
        const clearanceM = 5 - 4 * variation;
        const getDepthM = point => {
          const distanceM = getShoreDistanceM(point);
          return distanceM < clearanceM
            ? NaN
            : Math.min(3.6, slope * distanceM);
        };
        const {readGrid} = await buildMap([simulateSurvey(getDepthM, 3, 80)]);
        const depths = listGridPoints(30, 2)
          .filter(point => getShoreDistanceM(point) < 0)
          .map(readGrid);
        expect(mean(depths, depth => Number(depth !== null))).toBeLessThan(
          0.25,
        );
        expect(depths.filter(depth => depth?.isMeasured)).toEqual([]);
      });

      test('marks only the lost passes as interpolated', async () => {
        // Three passes at 10 m, or one at 20 m, leave a gap of 40 m.
        const {tap} = await buildMap([
          simulateSurvey(({x}) => (Math.abs(x) < 19 ? NaN : 4.1), 0, 80),
        ]);
        expect([-30, -8, 0, 8, 30].map(x => tap({x, y: 5}).isMeasured)).toEqual(
          [true, false, false, false, true],
        );
      });

      test('levels a second visit by itself', async () => {
        const levelM = variation > 0.7 ? -0.4 : 0.4;
        const {listErrorsM} = await buildMap([
          simulateSurvey(getRollingDepthM),
          simulateSurvey(
            point => getRollingDepthM(point) + levelM,
            spacingM / 2,
          ),
        ]);
        expect(mean(listErrorsM(innerPoints, getRollingDepthM))).toBeLessThan(
          0.04,
        );
      });

      test('keeps the slope around a boat that rests for two hours', async () => {
        const getDepthM = ({y}) => 8 + 0.12 * y;
        const options = {...survey, pingRateHz: 1, speedMps: 1};
        const pings = drivePath(
          listPassCorners(sizeM, spacingM),
          getDepthM,
          options,
        );
        const index = pings.findIndex(({x, y}) => x >= 0 && Math.abs(y) < 1);
        const rest = pings[index];
        const fixErrors = listFixErrors(7200, {
          ...options,
          positionNoiseM: 3,
          positionDriftS: 1 + 100 * variation,
        });
        const {listErrorsM} = await buildMap(
          [
            pings.toSpliced(
              index,
              0,
              ...fixErrors.map(fixError => ({...rest, fixError})),
            ),
          ],
          options,
        );
        const nearPoints = listGridPoints(8, 2).map(({x, y}) => ({
          x: rest.x + x,
          y: rest.y + y,
        }));
        expect(mean(listErrorsM(nearPoints, getDepthM))).toBeLessThan(0.06);
      });

      test.each([60, 5000])(
        'is unaffected by GPS jumps of %d m',
        async jumpM => {
          const pings = simulateSurvey(({x, y}) => 5 + 0.03 * x + 0.03 * y);
          const jumpLength = 2 * survey.pingRateHz;
          for (const fraction of [0, 0.3, 0.55, 1]) {
            const start = Math.round(fraction * (pings.length - jumpLength));
            for (const ping of pings.slice(start, start + jumpLength)) {
              ping.fixError = {
                x: jumpM * Math.cos(4 * fraction),
                y: jumpM * Math.sin(4 * fraction),
              };
            }
          }
          const {map, listErrorsM} = await buildMap([pings]);
          const {south, west, north, east} = map.bounds;
          expect(
            max(listErrorsM(innerPoints, ({x, y}) => 5 + 0.03 * x + 0.03 * y)),
          ).toBeLessThan(0.1);
          expect(map.areaM2).toBeLessThan((sizeM + 12) ** 2);
          expect(
            getDistanceM({lat: south, lon: west}, {lat: north, lon: east}),
          ).toBeLessThan(2 * (sizeM + 12));
        },
      );

      test('finds the bottom under weed', async () => {
        const random = createRandom(survey.seed + 100);
        const weedShare = 0.3 + 0.4 * variation;
        const {listErrorsM} = await buildMap([
          simulateSurvey(
            point => getRollingDepthM(point) - (random() < weedShare ? 1.5 : 0),
          ),
        ]);
        expect(mean(listErrorsM(innerPoints, getRollingDepthM))).toBeLessThan(
          0.15,
        );
      });
    },
  );
});
