import {range} from 'd3-array';

import {PingBlockCache} from '../../../../services/scans/playback/PingBlockCache';
import {ScanReader} from '../../../../services/scans/storage/ScanReader';
import {createArch, createTraceFrames} from '../../../support/createEchoes';
import {FILE_PATH, writeScan} from '../storage/scanTestFiles';

test.each([
  ['forwards', [0, 128]],
  ['backwards', [128, 0]],
])(
  'an arch across two blocks is found once when they load %s',
  async (_, startIndexes) => {
    const {files} = await writeScan(
      createTraceFrames(200, createArch(120, 1.5)),
    );
    const cache = new PingBlockCache(await ScanReader.open(files, FILE_PATH), {
      findsArches: true,
    });
    for (const startIndex of startIndexes) {
      await cache.load(startIndex, startIndex + 1);
    }
    const apexIndexes = range(200).flatMap(index =>
      cache.get(index).arches.map(arch => index - arch.delayPingCount),
    );
    expect(apexIndexes).toEqual([120]);
  },
);
