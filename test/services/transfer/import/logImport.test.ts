import {DiskFullError} from '../../../../adapters/storage';
import {createPings} from '../../../../dev/logWriters/createPings';
import {writeLowranceLog} from '../../../../dev/logWriters/writeLowranceLog';
import {CancelledError} from '../../../../models/cancellation';
import {Task} from '../../../../services/common/Task';
import {ScanReader} from '../../../../services/scans/storage/ScanReader';
import {parseFile} from '../../../../services/transfer/import/parseFile';
import {createTestServices} from '../../../support/createTestServices';
import {
  createCancellingTask,
  createDocument,
  getRefusal,
  previewContent,
  takeSnapshot,
} from '../support';
import {getMaxBottomErrorM} from './logSupport';

const LOG = writeLowranceLog(createPings(200));

let app;
let preview;

beforeEach(async () => {
  app = await createTestServices();
  preview = await previewContent(app, 'Chart.sl2', LOG);
});

function commitPreview(task = new Task()) {
  const options = {water: preview.suggestedWater, depthUnit: 'm'};
  return app.services.importer.commit(preview, options, task);
}

async function readStoredFrames() {
  const [{filePath}] = await app.services.records.scans.list();
  return (await ScanReader.open(app.files, filePath)).readFrames(0, 200);
}

test('a stored log has its bottom at the reported depth', async () => {
  await commitPreview();
  expect(getMaxBottomErrorM(await readStoredFrames())).toBeLessThan(0.02);
});

test('a stored log has a hardness for each ping', async () => {
  await commitPreview();
  const frames = await readStoredFrames();
  expect(frames.filter(frame => frame.hardness > 0)).toHaveLength(200);
});

test('a stored log gives its water a depth map with hardness', async () => {
  const {waterId} = await commitPreview();
  const map = await app.services.depthMaps.load(waterId);
  expect(map.deepestPoint.depthM).toBeCloseTo(5.8, 0);
  expect(map.hasHardness).toBe(true);
});

test('a second import of a log is a duplicate', async () => {
  await commitPreview();
  expect((await previewContent(app, 'Copy.sl2', LOG)).tracks).toEqual([]);
});

test('a preview outlasts another one', async () => {
  await app.services.importer.discard(
    await previewContent(app, 'Other.sl2', writeLowranceLog(createPings(3))),
  );
  await commitPreview();
  expect(await readStoredFrames()).toHaveLength(200);
});

test('a cancel midway adds nothing', async () => {
  const snapshot = await takeSnapshot(app);
  await expect(commitPreview(createCancellingTask(0.4))).rejects.toThrow(
    CancelledError,
  );
  expect(await takeSnapshot(app)).toEqual(snapshot);
});

test('an import that filled the storage can be retried', async () => {
  const task = new Task(() => (app.files.isDiskFull = true));
  await expect(commitPreview(task)).rejects.toThrow(DiskFullError);
  app.files.isDiskFull = false;
  await commitPreview();
  expect(await readStoredFrames()).toHaveLength(200);
});

test.each([
  ['the import', () => commitPreview()],
  ['discarding the preview', () => app.services.importer.discard(preview)],
  [
    'the cleanup at launch',
    () => app.services.workspace.removeTemporaryFiles(),
  ],
])('the copy of the file is removed by %s', async (_, removeCopy) => {
  expect(await app.files.list(preview.sourceDirectory)).toHaveLength(1);
  await removeCopy();
  expect(await app.files.list(preview.sourceDirectory)).toEqual([]);
});

test('the copy of a refused file is removed', async () => {
  const document = createDocument(app, 'a.txt', 'Dear diary');
  const copyTo = jest.spyOn(document, 'copyTo');
  await getRefusal(app.services.importer.createPreview([document], new Task()));
  expect(await app.files.getSize(copyTo.mock.calls[0][0])).toBeNull();
});

test('a log over 4 GB is refused before it is copied', async () => {
  const document = {name: 'a.sl2', sizeBytes: 2 ** 32 + 1};
  expect(
    await getRefusal(
      app.services.importer.createPreview([document], new Task()),
    ),
  ).toMatchObject({reason: 'logTooLarge'});
});

test('a log that ends in gigabytes of zeros is not read to its end', async () => {
  let lastOffset = 0;
  const files = {
    getSize: async () => 2 ** 32,
    read: async (_, offset, length) => {
      lastOffset = offset;
      return Buffer.concat([LOG.subarray(offset)], length);
    },
  };
  const {skipped} = await parseFile(files, 'log', new Task());
  expect(skipped).toMatchObject([{reason: 'damagedPart'}]);
  expect(lastOffset).toBeLessThan(10e6);
});

test('a log over 4 GB does not refuse the files that were chosen with it', async () => {
  const documents = [
    {name: 'a.sl2', sizeBytes: 2 ** 32 + 1},
    createDocument(app, 'b.sl2', LOG),
  ];
  expect(
    await app.services.importer.createPreview(documents, new Task()),
  ).toMatchObject({
    tracks: [{name: 'b'}],
    refusedFiles: [{name: 'a.sl2', refusal: {reason: 'logTooLarge'}}],
  });
});
