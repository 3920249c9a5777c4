import {screen} from '@testing-library/react-native';

import {connectDevice} from '../../support/connectDevice';
import {createFrames} from '../../support/createFrames';
import {createSpot} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';
import {openSettingsRow, setPickedFile} from './support';

let app;
let records;

beforeEach(async () => {
  app = await renderApp();
  records = app.services.records;
  await runInApp(() => createSpot(records));
});

async function startRecording() {
  await connectDevice(app, 'wifiSonar');
  await advanceTime(500);
  await runInApp(() => app.services.recorder.start());
}

describe('Backup', () => {
  beforeEach(() => openSettingsRow('Back up and restore'));

  test('Save copies one file to storage', async () => {
    await press('Save');
    expect(app.phone.savedFiles).toMatchObject([
      {name: expect.stringMatching(/^Leadline-[\d-]+\.leadline$/)},
    ]);
    expect(screen.getByText(/^Backup made/)).toBeOnTheScreen();
  });

  test('cancelling the save dialog reports no backup', async () => {
    jest.spyOn(app.adapters.documents, 'save').mockResolvedValue(false);
    await press('Save');
    expect(screen.queryByText(/^Backup made/)).toBeNull();
  });

  test('Share shares one file', async () => {
    await press('Share');
    expect(app.phone.sharedFiles).toMatchObject([
      {name: expect.stringMatching(/^Leadline-[\d-]+\.leadline$/)},
    ]);
  });

  describe("with a scan's file missing", () => {
    beforeEach(async () => {
      await runInApp(async () => {
        const {filePath} = await createScan(app.services, createFrames(12));
        await app.files.remove(filePath);
      });
      await press('Share');
    });

    test('a backup warns instead of reporting success', () => {
      expect(screen.queryByText(/^Backup made/)).toBeNull();
      expect(screen.getByText(/files were missing.*1 scan/)).toBeOnTheScreen();
    });

    test('a restore warns before it replaces anything', async () => {
      await press('Choose a backup');
      expect(
        screen.getByText(/files were missing.*1 scan.*In the backup/s),
      ).toBeOnTheScreen();
    });
  });

  test('a restore first names the deleted records, then the restored ones', async () => {
    await press('Share');
    await runInApp(() => createSpot(records, {name: 'Newer'}));
    await press('Choose a backup');
    expect(
      screen.getByText(/will be deleted: 2 spots.*In the backup: 1 spot\./s),
    ).toBeOnTheScreen();
  });

  test('a confirmed restore replaces the records', async () => {
    await press('Share');
    await runInApp(() => createSpot(records, {name: 'Newer'}));
    await press('Choose a backup');
    await press('Restore');
    expect(
      screen.getByText('Your backup has been restored.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Spot: 1')).toBeOnTheScreen();
  });

  test('declining the restore keeps the records', async () => {
    await press('Share');
    await runInApp(() => createSpot(records, {name: 'Newer'}));
    await press('Choose a backup');
    await press('Cancel');
    expect(screen.getByLabelText('Spots: 2')).toBeOnTheScreen();
  });

  test('an incomplete backup is refused with its cause', async () => {
    await press('Share');
    setPickedFile(
      app,
      'a.leadline',
      app.phone.sharedFiles[0].bytes.subarray(0, -1),
    );
    await press('Choose a backup');
    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
    expect(screen.getByText(/The backup is incomplete/)).toBeOnTheScreen();
  });

  test('both actions are disabled during a recording, with the reason', async () => {
    await startRecording();
    expect(screen.getByText(/Stop the recording first/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    expect(
      screen.getByRole('button', {name: 'Choose a backup'}),
    ).toBeDisabled();
  });
});

describe('Delete all data', () => {
  test('first names the records that it deletes', async () => {
    await openSettingsRow('Delete all data');
    expect(
      screen.getByText(/This deletes for good: 1 spot\./),
    ).toBeOnTheScreen();
  });

  test('deletes the records when the user confirms', async () => {
    await openSettingsRow('Delete all data');
    await press('Delete everything');
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
    expect(await records.spots.count()).toBe(0);
  });

  test('deletes nothing when the user declines', async () => {
    await openSettingsRow('Delete all data');
    await press('Cancel');
    expect(await records.spots.count()).toBe(1);
  });

  test('is disabled during a recording, with the reason', async () => {
    await startRecording();
    await openTab('Settings');
    expect(
      screen.getByRole('button', {name: 'Delete all data'}),
    ).toBeDisabled();
    expect(screen.getByText(/Stop the recording first/)).toBeOnTheScreen();
  });
});
