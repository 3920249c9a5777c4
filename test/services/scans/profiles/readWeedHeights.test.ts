import {Task} from '../../../../services/common/Task';
import {readWeedHeights} from '../../../../services/scans/profiles/readWeedHeights';
import {ScanReader} from '../../../../services/scans/storage/ScanReader';
import {createLayeredFrame, WEED_LEVEL} from '../../../support/createEchoes';
import {FILE_PATH, writeScan} from '../storage/scanTestFiles';

/** 50 pings each of clean ground, weed of varying height, and no bottom lock. */
async function readHeights(start, count) {
  const {files} = await writeScan(
    Array.from({length: 150}, (_, index) =>
      createLayeredFrame(
        index < 50 ? [] : [[2 + (index % 5) / 10, 3, WEED_LEVEL]],
        {
          t: index * 100,
          depthM: index < 100 ? 3 : null,
        },
      ),
    ),
  );
  const reader = await ScanReader.open(files, FILE_PATH);
  return [...(await readWeedHeights(reader, start, count, new Task()))];
}

test('a stored scan tells clean ground, weed and unknown apart', async () => {
  const heightsM = await readHeights(0, 150);
  expect([25, 75, 125].map(index => heightsM[index])).toEqual([
    0,
    expect.closeTo(0.95, 1),
    NaN,
  ]);
});

test('a part of a scan has the same heights as the whole', async () => {
  expect(await readHeights(74, 1000)).toEqual(
    (await readHeights(0, 150)).slice(74),
  );
});
