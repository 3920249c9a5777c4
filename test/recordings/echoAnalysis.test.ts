// No recording has labels. These are model-labelled from the pictures, which also guided the thresholds.
import {mean} from 'd3-array';

import {parseLocalFile} from '../../dev/adapters/parseLocalFile';
import {EchoAnalyzer} from '../../services/echogram/analysis/EchoAnalyzer';
import {listFrames} from '../services/transfer/import/logSupport';
import {getRecordingPath} from './getRecordingPath';

async function analyzeLog(name) {
  const {tracks} = await parseLocalFile(getRecordingPath(`lowrance/${name}`));
  const analyzer = new EchoAnalyzer({findsArches: true});
  return (await listFrames(tracks[0])).map(frame => analyzer.analyze(frame));
}

test('heavy interference over a bare bottom is seldom weed', async () => {
  const pings = (await analyzeLog('sweden_dropoff_head.sl2')).slice(0, 1400);
  expect(mean(pings, ({weed}) => Number(weed?.heightM > 0))).toBeLessThan(0.01);
});

test('the level lines under a moored boat are not fish', async () => {
  const pings = await analyzeLog('southern_stationary.sl3');
  expect(pings.flatMap(ping => ping.arches)).toEqual([]);
});

test.each([
  ['denmark_head.sl3', 83, 2.8],
  ['denmark_head.sl3', 222, 3.05],
  ['sweden_dropoff_head.sl2', 1375, 4.7],
])('%s has an arch at ping %i', async (name, apexIndex, depthM) => {
  const apexes = (await analyzeLog(name)).flatMap(({arches}, index) =>
    arches.map(arch => [index - arch.delayPingCount, arch.depthM]),
  );
  expect(apexes).toContainEqual([
    expect.closeTo(apexIndex, -1),
    expect.closeTo(depthM, 0.5),
  ]);
});
