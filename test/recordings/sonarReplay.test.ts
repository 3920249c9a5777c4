import fs from 'node:fs';
import net from 'node:net';

import {greatest, mean, median, quantile, range} from 'd3-array';

import {createTcpAdapter} from '../../adapters/native/tcp';
import {getColumnX} from '../../components/echogram/echogramLayout';
import {parseRecording} from '../../dev/simulators/parseRecording';
import {
  LOOPBACK_HOST,
  serveTcp,
} from '../../dev/simulators/transport/serveOnLoopback';
import {getDepthTicks} from '../../models/depthTicks';
import {getDepthY} from '../../models/depthWindow';
import {ACQUISITION_DURATION_MS} from '../../models/positionFilter';
import {ScanPlayer} from '../../services/scans/playback/ScanPlayer';
import {createScene, renderScene} from '../components/echogram/renderScene';
import {addCleanup} from '../support/cleanup';
import {createTestServices} from '../support/createTestServices';
import {waitForValue} from '../support/realTimeWaits';
import {getRecordingPath} from './getRecordingPath';

const REPLAY_SPEED = 100;
const COLUMN_COUNT = 2000;

function readRecording(name) {
  return parseRecording(
    fs.readFileSync(getRecordingPath(`echo/${name}.csv`), 'utf8'),
    fs.readFileSync(getRecordingPath(`echo/${name}.u8`)),
  );
}

/** Sends `frames` from the simulated sonar over a loopback socket to the app's services, and records them. */
async function recordOverTcp(frames) {
  const {services, simulation} = await createTestServices({
    adapters: {tcp: createTcpAdapter(net)},
  });
  const {connections, recorder, records, scanLibrary, sonar} = services;
  const device = simulation.devices.wifiSonar;
  simulation.clock.timeScale = REPLAY_SPEED;
  device.sonar.loadRecording(frames);
  device.sonar.stop();
  const server = await serveTcp(device);
  addCleanup(async () => {
    connections.disconnect('sonar');
    await server.close();
  });

  await connections.connect({
    protocol: 'leadline',
    endpoint: {type: 'tcp', host: LOOPBACK_HOST, port: server.port},
  });
  recorder.start();
  device.sonar.start();
  await waitForValue(
    listener => sonar.onPing(listener),
    () => sonar.history.scrollIndex === frames.length,
  );
  await recorder.stop();

  const [scan] = await records.scans.list();
  const player = new ScanPlayer(await scanLibrary.open(scan), {
    findsArches: true,
  });
  player.setColumnCount(COLUMN_COUNT);
  await player.seekToFrame(0);
  return {scan, player};
}

describe('sweden_dropoff over TCP', () => {
  const frames = readRecording('sweden_dropoff');

  test('is recorded whole', async () => {
    const {scan} = await recordOverTcp(frames);
    expect(scan).toMatchObject({
      frameCount: 2000,
      minDepthM: expect.closeTo(0.98, 2),
      maxDepthM: expect.closeTo(12.84, 2),
    });
  });

  test('plays back the same echoes, ranges, depths, positions and times', async () => {
    const {player} = await recordOverTcp(frames);
    frames.forEach(({t, echo, rangeM, depthM, lat}, index) => {
      const ping = player.pings.get(index);
      expect(Buffer.compare(ping.echo, echo)).toBe(0);
      expect(ping).toMatchObject({
        t,
        rangeM: expect.closeTo(rangeM, 2),
        depthM: expect.closeTo(depthM, 2),
        // The position filter confirms the first fixes.
        lat: t < ACQUISITION_DURATION_MS ? null : expect.closeTo(lat, 6),
      });
    });
  });

  describe('on a Skia surface', () => {
    const HEIGHT = 280;
    const DEPTH_WINDOW = {topM: 0, bottomM: 14};
    const PIXELS_PER_METRE = HEIGHT / DEPTH_WINDOW.bottomM;
    /** Below the surface clutter, which is as strong as the bottom. */
    const SEARCH_START_Y = 0.7 * PIXELS_PER_METRE;
    const BAND_HEIGHT = 6;
    const BOTTOM_LEVEL = 135;
    /** The grey levels of each ping's column of pixels. */
    let columns;

    beforeEach(async () => {
      columns ??= await drawColumns();
    });

    async function drawColumns() {
      const {player} = await recordOverTcp(frames);
      const scene = createScene([], {
        width: COLUMN_COUNT * 1.5 + 40,
        height: HEIGHT,
        pings: player.pings,
        scrollIndex: COLUMN_COUNT + 10,
        depthWindow: DEPTH_WINDOW,
        showsFish: false,
        showsWeed: false,
      });
      const {getPixel} = renderScene(scene);
      return frames.map((_, index) => {
        const x = getColumnX(scene.layout, scene.scrollIndex, index + 1) - 0.25;
        return range(HEIGHT).map(y => getPixel(x, y)[0]);
      });
    }

    const searchRows = range(SEARCH_START_Y, HEIGHT - 2 * BAND_HEIGHT);
    const getBandLevel = (column, y) => mean(column.slice(y, y + BAND_HEIGHT));

    /** The top of the first strong band. */
    function findBottomY(column, startY = 0) {
      return (
        searchRows.find(
          y =>
            y >= startY &&
            column[y] > BOTTOM_LEVEL &&
            getBandLevel(column, y) > BOTTOM_LEVEL,
        ) ?? HEIGHT
      );
    }

    /** The steepest rise, which also finds the weak return of the drop-off's slope. */
    function findEdgeY(column) {
      return greatest(
        searchRows,
        y => getBandLevel(column, y) - getBandLevel(column, y - BAND_HEIGHT),
      );
    }

    test('the bottom is continuous across every range change', () => {
      const changeIndexes = range(1, frames.length).filter(
        index => frames[index].rangeM !== frames[index - 1].rangeM,
      );
      const stepsM = changeIndexes.map(
        index =>
          Math.abs(findEdgeY(columns[index]) - findEdgeY(columns[index - 1])) /
          PIXELS_PER_METRE,
      );
      expect(stepsM).toHaveLength(16);
      expect(Math.max(...stepsM)).toBeLessThan(0.3);
    });

    test('the bottom agrees with the reported depth', () => {
      const errorsM = frames.map(({depthM}, index) =>
        Math.abs(findBottomY(columns[index]) / PIXELS_PER_METRE - depthM),
      );
      expect(median(errorsM)).toBeLessThan(0.1);
      expect(quantile(errorsM, 0.9)).toBeLessThan(0.35);
    });

    // The sounder's own depth lags behind its echoes on the drop-off, so this uses the gentle slope after it.
    test.each(['m', 'ft'])(
      'the bottom crosses each axis tick in %s where the sonar reported that depth',
      unit => {
        const ticks = getDepthTicks(0, 14, unit, 5).ticks.filter(
          ({depthM}) => depthM > 1 && depthM < 12.5,
        );
        expect(ticks.length).toBeGreaterThanOrEqual(4);
        for (const tick of ticks) {
          const crossingIndexes = range(1000, frames.length).filter(
            index => Math.abs(frames[index].depthM - tick.depthM) < 0.05,
          );
          const tickY = getDepthY(DEPTH_WINDOW, tick.depthM, HEIGHT);
          // A wake reaches 1.5 m down above the 6 m crossing.
          const bottomY = median(crossingIndexes, index =>
            findBottomY(columns[index], tickY / 2),
          );
          expect(Math.abs(bottomY - tickY)).toBeLessThanOrEqual(3);
        }
      },
    );
  });
});

test('denmark_arches is recorded whole, without a temperature', async () => {
  const {scan, player} = await recordOverTcp(readRecording('denmark_arches'));
  expect(scan).toMatchObject({
    frameCount: 1281,
    minDepthM: expect.closeTo(4.03, 2),
    maxDepthM: expect.closeTo(4.31, 2),
  });
  expect(player.pings.get(0).tempC).toBeNull();
});
