import {Task} from '../../../services/common/Task';
import {createBackup} from '../../../services/transfer/backup/createBackup';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {restoreBackupBytes} from '../transfer/backup/support';
import {createBowlCsv, importContent, takeSnapshot} from '../transfer/support';
import {startPhone} from './startPhone';

const WRITE_DURATION_MS = 8000;

function importPond(app) {
  return importContent(app, 'Mill pond.csv', createBowlCsv(4));
}

function saveBackup({services}) {
  return createBackup(services, 'storage', new Task());
}

async function startWithBackup(options) {
  const app = await startPhone(options);
  await waitUntilSettled(importPond(app));
  await waitUntilSettled(saveBackup(app));
  const snapshot = await takeSnapshot(app);
  return {...app, snapshot, bytes: app.phone.savedFiles[0].bytes};
}

/** Delays each write by a timer, which stops with the process. */
function delayWrites({files}) {
  for (const method of ['write', 'appendBulk', 'appendRange']) {
    const write = files[method].bind(files);
    files[method] = async (...parameters) => {
      await new Promise(resolve => setTimeout(resolve, WRITE_DURATION_MS));
      return write(...parameters);
    };
  }
}

describe('a transfer that iOS suspends', () => {
  async function runAcrossLock(app, transfer) {
    delayWrites(app);
    const result = transfer();
    await advanceTime(WRITE_DURATION_MS + 1000);
    await app.lock(600_000);
    expect(app.services.workspace.store.getState().isWorking).toBe(true);
    await app.unlock();
    await waitUntilSettled(result);
  }

  it('completes a backup on return', async () => {
    const app = await startWithBackup({platform: 'ios'});
    await runAcrossLock(app, () => saveBackup(app));
    const {bytes} = app.phone.savedFiles[1];
    await waitUntilSettled(restoreBackupBytes(app, bytes));
    expect(await takeSnapshot(app)).toEqual(app.snapshot);
  });

  it('completes a restore on return', async () => {
    const app = await startWithBackup({platform: 'ios'});
    await app.files.remove('scans');
    await runAcrossLock(app, () => restoreBackupBytes(app, app.bytes));
    expect(await takeSnapshot(app)).toEqual(app.snapshot);
  });

  it('completes an import on return', async () => {
    const app = await startWithBackup({platform: 'ios'});
    const [{id, frameCount}] = app.snapshot.scans;
    await waitUntilSettled(app.services.scanLibrary.remove(id));
    await runAcrossLock(app, () => importPond(app));
    expect(await app.services.records.scans.list()).toMatchObject([
      {frameCount},
    ]);
  });
});

describe.each([
  [{platform: 'ios'}, true],
  [{isServiceRefused: true}, true],
  [{platform: 'android'}, false],
])('a transfer with %j', (options, expected) => {
  let app;

  beforeEach(async () => {
    app = await startPhone(options);
    app.services.workspace.run(() => new Promise(() => {}));
    await advanceTime();
  });

  it(`announces a suspension: ${expected}`, async () => {
    const {willSuspend} = app.services.background.store.getState();
    await app.lock(20_000);
    expect([willSuspend, app.phone.process.isSuspended()]).toEqual([
      expected,
      expected,
    ]);
  });

  it('keeps the screen awake', () => {
    expect(app.phone.isKeptAwake).toBe(true);
  });
});

it('leaves an acknowledged restriction hidden when only willSuspend changes', async () => {
  const app = await startPhone({
    platform: 'ios',
    refusedPermissions: ['location'],
  });
  await app.connect(app.simulation.devices.wifiSonar);
  app.services.alerts.acknowledge({kind: 'backgroundRestricted'});
  await app.connect();
  expect(app.getAlertKinds()).toEqual([]);
});

describe("a restore's question on Android", () => {
  let app, confirm, answerQuestion;

  beforeEach(async () => {
    app = await startWithBackup();
    await app.files.remove('scans');
    delayWrites(app);
    confirm = jest.fn(() => new Promise(resolve => (answerQuestion = resolve)));
    restoreBackupBytes(app, app.bytes, {confirm});
    await advanceTime();
  });

  it('waits for the return of the app', async () => {
    await app.lock(120_000);
    expect(confirm).not.toHaveBeenCalled();
    await app.unlock();
    expect(confirm).toHaveBeenCalled();
  });

  it('does not hold the service', async () => {
    await app.lock(120_000);
    expect(app.getPhone().service).toBeNull();
  });

  it('starts the service again once it is confirmed', async () => {
    await waitUntil(() => confirm.mock.calls.length > 0, 120_000, 1000);
    app.files.move = () => new Promise(() => {});
    answerQuestion(true);
    await advanceTime();
    expect(app.getPhone().service).not.toBeNull();
  });
});
