import {DiskFullError} from '../../../adapters/storage';
import {ScanReader} from '../../../services/scans/storage/ScanReader';
import {createFrames, FRAME_POSITION} from '../../support/createFrames';
import {advanceTime} from '../../support/fakeTimers';
import {FRAME_INTERVAL_MS, startSonar} from './startSonar';

async function startRecording(frames, deviceSettings = {}) {
  const context = await startSonar(deviceSettings);
  const stopEvents = [];
  context.recorder.onStop(event => stopEvents.push(event));
  context.recorder.start();
  const {scanId} = context.recorder.store.getState();
  await context.sendFrames(frames);
  const getScan = () => context.records.scans.get(scanId);
  const openReader = async () =>
    ScanReader.open(context.files, (await getScan()).filePath);
  return {...context, stopEvents, getScan, openReader};
}

test('a scan stores raw depths, with the offset beside them', async () => {
  const {recorder, device, getScan} = await startRecording(
    createFrames(11, index => ({depthM: 2 + index / 10})),
    {transducerOffsetM: 0.3},
  );
  await recorder.stop();
  expect(await getScan()).toMatchObject({
    deviceId: device.id,
    frameCount: 11,
    minDepthM: 2,
    maxDepthM: 3,
    avgDepthM: 2.5,
    transducerOffsetM: 0.3,
    hasEcho: true,
  });
});

test('an offset that is corrected during the recording applies to the scan', async () => {
  const {recorder, connections, device, getScan} = await startRecording(
    createFrames(11),
  );
  await connections.updateDevice(device.id, {transducerOffsetM: 0.3});
  await recorder.stop();
  expect((await getScan()).transducerOffsetM).toBe(0.3);
});

test('a frame is in the file within a second', async () => {
  const {openReader} = await startRecording(createFrames(13));
  await advanceTime(900);
  expect((await openReader()).frameCount).toBe(13);
});

test('leaving the foreground flushes without a timer', async () => {
  const {phone, openReader} = await startRecording(createFrames(4));
  phone.setForeground(false);
  await advanceTime(0);
  expect((await openReader()).frameCount).toBe(4);
});

test('the soundings events cover every frame once, in order', async () => {
  const {recorder, sendFrames} = await startRecording([]);
  const depthsM = [];
  recorder.onSoundings(({startIndex, soundings}) => {
    expect(startIndex).toBe(depthsM.length);
    depthsM.push(...soundings.depthM);
  });
  await sendFrames(createFrames(25, index => ({depthM: index + 1})));
  await recorder.stop();
  expect(depthsM).toEqual(Array.from({length: 25}, (_, index) => index + 1));
});

test('the screen stays awake only during the recording', async () => {
  const {recorder, phone, settings} = await startRecording([]);
  await settings.update({keepAwake: false});
  expect(phone.isKeptAwake).toBe(true);
  await recorder.stop();
  expect(phone.isKeptAwake).toBe(false);
});

test('a scan of 9 frames is discarded with its files', async () => {
  const {recorder, files, stopEvents, getScan} = await startRecording(
    createFrames(9),
  );
  await recorder.stop();
  expect(stopEvents).toEqual([
    {reason: 'user', outcome: 'discarded', scan: null, savedScanCount: 0},
  ]);
  expect([await getScan(), await files.list('scans')]).toEqual([null, []]);
});

test('a scan of 10 frames is kept', async () => {
  const {recorder, stopEvents} = await startRecording(createFrames(10));
  await recorder.stop();
  expect(stopEvents).toMatchObject([
    {outcome: 'saved', scan: {frameCount: 10}},
  ]);
});

test.each([
  [
    'a lost link',
    ({simulation}) => simulation.setFailure('signalLoss', true),
    'linkLost',
  ],
  [
    'a disconnect',
    ({connections}) => connections.disconnect('sonar'),
    'disconnected',
  ],
  [
    'turning Sonar Mode off',
    ({settings}) => settings.update({sonarMode: false}),
    'sonarModeOff',
  ],
])('%s saves the scan', async (_, interrupt, reason) => {
  const context = await startRecording(createFrames(15));
  interrupt(context);
  await advanceTime(4000);
  expect(context.stopEvents).toMatchObject([
    {reason, outcome: 'saved', scan: {frameCount: 15}},
  ]);
  expect(context.recorder.store.getState().scanId).toBeNull();
});

test('a name given during the recording is kept', async () => {
  const {recorder, records, getScan} = await startRecording(createFrames(12));
  await records.scans.update((await getScan()).id, {name: 'North bank'});
  await recorder.stop();
  expect((await getScan()).name).toBe('North bank');
});

test('a scan joins a water that was created during the recording', async () => {
  const {recorder, records, currentWater, getScan} = await startRecording(
    createFrames(12),
  );
  const water = await records.waters.create('Mill Pond', {
    lat: 52.5,
    lon: 13.25,
  });
  await currentWater.select(water.id);
  await recorder.stop();
  expect((await getScan()).waterId).toBe(water.id);
});

test('a scan joins a new water before the recording ends', async () => {
  const {records, currentWater, getScan, sendFrames} = await startRecording(
    createFrames(12),
  );
  const water = await records.waters.create('Mill Pond', {
    lat: 52.5,
    lon: 13.25,
  });
  await currentWater.select(water.id);
  await sendFrames(createFrames(20));
  expect(await getScan()).toMatchObject({waterId: water.id, endedAt: null});
});

test('a scan that started before the first fix leaves the water of the last trip', async () => {
  const {recorder, records, currentWater, sendFrames} = await startSonar();
  await currentWater.create('Last trip', {lat: 48, lon: 11});
  recorder.start();
  await advanceTime(0);
  await sendFrames(createFrames(12));
  await recorder.stop();
  expect(await records.scans.list()).toMatchObject([{waterId: null}]);
});

test.each([
  ['no water', []],
  ['another water', ['Far lake']],
])('a scan joins its water after a first fix at %s', async (_, otherNames) => {
  const {recorder, records, sendFrames} = await startSonar();
  const badFix = {lat: 52.55, lon: 13.25};
  const expected = await records.waters.create('Mill Pond', FRAME_POSITION);
  await Promise.all(
    otherNames.map(name => records.waters.create(name, badFix)),
  );
  recorder.start();
  await sendFrames(createFrames(20, () => badFix));
  await sendFrames(createFrames(20));
  await recorder.stop();
  expect(await records.scans.list()).toMatchObject([{waterId: expected.id}]);
});

describe('a full disk', () => {
  test('stops the recording and keeps what was written', async () => {
    const {files, stopEvents, sendFrames, openReader} = await startRecording(
      createFrames(20),
    );
    files.isDiskFull = true;
    await sendFrames(createFrames(20));
    expect(stopEvents).toMatchObject([
      {reason: 'diskFull', outcome: 'saved', scan: {frameCount: 20}},
    ]);
    expect((await openReader()).frameCount).toBe(20);
  });

  test('in the middle of a write keeps the whole frames of that write too', async () => {
    const {files, scanLibrary, sendFrames, getScan} = await startRecording(
      createFrames(20),
    );
    const append = files.append.bind(files);
    jest.spyOn(files, 'append').mockImplementationOnce(async (path, bytes) => {
      await append(path, bytes.subarray(0, bytes.length * 0.35));
      throw new DiskFullError('No space left');
    });
    await sendFrames(createFrames(10));
    expect((await scanLibrary.open(await getScan())).frameCount).toBe(23);
  });

  test('at the start leaves no empty scan', async () => {
    const {files, recorder, records} = await startSonar();
    const listener = jest.fn();
    recorder.onStop(listener);
    files.isDiskFull = true;
    recorder.start();
    await advanceTime(FRAME_INTERVAL_MS);
    expect(listener.mock.calls).toEqual([
      [
        {
          reason: 'diskFull',
          outcome: 'discarded',
          scan: null,
          savedScanCount: 0,
        },
      ],
    ]);
    expect(await records.scans.count()).toBe(0);
  });

  test('that also blocks the database leaves the scan to recovery', async () => {
    const {recorder, records, scanLibrary, stopEvents, getScan} =
      await startRecording(createFrames(20));
    jest
      .spyOn(records.scans, 'update')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await recorder.stop();
    expect(stopEvents).toMatchObject([{outcome: 'deferred'}]);
    await scanLibrary.recover();
    expect((await getScan()).frameCount).toBe(20);
  });
});

describe('a clock that jumps backwards', () => {
  test('on the phone does not end the scan before its start', async () => {
    const {recorder, sendFrames, getScan} = await startRecording(
      createFrames(10),
    );
    jest.setSystemTime(Date.now() - 3_600_000);
    await sendFrames(createFrames(11, index => ({t: 1000 + index * 100})));
    await recorder.stop();
    const {startedAt, endedAt} = await getScan();
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(2000);
  });

  test('on the device leaves the frames evenly spaced', async () => {
    const {recorder, openReader} = await startRecording(
      createFrames(12, index => ({t: (index < 6 ? 900_000 : 0) + index * 100})),
    );
    await recorder.stop();
    const {timeMs} = await (await openReader()).readSoundings(0, 12);
    expect([...timeMs]).toEqual(
      Array.from({length: 12}, (_, index) => index * 100),
    );
  });
});
