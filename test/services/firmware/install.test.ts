import {createFirmwareImage} from '../../../dev/firmwareServer/firmwareRelease';
import {getImagePath} from '../../../services/firmware/FirmwareCache';
import {waitForRequests} from '../../support/createFirmwareEnvironment';
import {createFirmwareFixture, SMALL_IMAGE} from './createFirmwareFixture';

function isSameBytes(first, second) {
  return Buffer.compare(Buffer.from(first), Buffer.from(second)) === 0;
}

describe('a successful installation', () => {
  it('delivers 512 KiB byte for byte over a 20-byte BLE payload, beside echo data', async () => {
    const image = createFirmwareImage(512 * 1024);
    const fixture = await createFirmwareFixture({
      deviceName: 'fullBoat',
      image,
    });

    const state = await fixture.installUpdate();

    expect(state.phase).toBe('installed');
    expect(
      isSameBytes(fixture.simulator.firmware.installedImage.bytes, image),
    ).toBe(true);
    expect(fixture.getConnection().device.firmware).toBe('1.10.0');
  });

  it('keeps 8 chunks unacknowledged at a time', async () => {
    const fixture = await createFirmwareFixture();
    const {connections} = fixture.services;
    const send = connections.send.bind(connections);
    let pendingCount = 0;
    let maxPendingCount = 0;
    jest.spyOn(connections, 'send').mockImplementation((kind, command) => {
      maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
      return send(kind, command).finally(() => pendingCount--);
    });

    await fixture.installUpdate();

    expect(maxPendingCount).toBe(8);
  });

  it('reports one rising progress over the three stages', async () => {
    const fixture = await createFirmwareFixture();
    const states = [];
    fixture.firmware.store.subscribe(
      state => state.stage && states.push(state),
    );

    await fixture.installUpdate();

    const progresses = states.map(state => state.progress);
    expect(progresses).toEqual([...progresses].sort((a, b) => a - b));
    expect([...new Set(states.map(state => state.stage))]).toEqual([
      'download',
      'transfer',
      'verify',
    ]);
  });

  it('keeps the screen awake only until it ends', async () => {
    const fixture = await createFirmwareFixture();
    fixture.services.settings.update({keepAwake: false});
    const {info} = await fixture.checkForUpdate();

    const installation = fixture.firmware.install(fixture.device, info);
    await waitForRequests(fixture.firmware);
    expect(fixture.phone.isKeptAwake).toBe(true);

    await fixture.finishOperation();
    await installation;
    expect(fixture.phone.isKeptAwake).toBe(false);
  });

  it('is recognised when the acknowledgement of the commit is lost', async () => {
    const fixture = await createFirmwareFixture();
    fixture.simulator.dropAcknowledgement('firmwareCommit');

    expect((await fixture.installUpdate()).phase).toBe('installed');
  });
});

describe('a disconnect', () => {
  describe.each([
    ['first', 0],
    ['middle', 39 * 512],
    ['last', 78 * 512],
  ])('at the %s chunk', (_, offset) => {
    let fixture;
    let simulator;
    let state;

    beforeEach(async () => {
      fixture = await createFirmwareFixture();
      ({simulator} = fixture);
      simulator.disconnectOnCommand(
        command =>
          command.type === 'firmwareChunk' && command.offset === offset,
      );

      state = await fixture.installUpdate();
      await jest.advanceTimersByTimeAsync(6000);
    });

    it('leaves the previous version', () => {
      expect(state).toMatchObject({phase: 'failed', failure: 'transferFailed'});
      expect(fixture.getConnection().device.firmware).toBe('1.2.3');
    });

    it('allows a retry', async () => {
      fixture.firmware.retry(fixture.device);
      expect((await fixture.finishOperation()).phase).toBe('installed');
      expect(
        isSameBytes(simulator.firmware.installedImage.bytes, SMALL_IMAGE),
      ).toBe(true);
    });
  });

  it('before the commit fails, because the device reports its previous version', async () => {
    const fixture = await createFirmwareFixture();
    fixture.simulator.disconnectOnCommand(
      ({type}) => type === 'firmwareCommit',
    );

    expect((await fixture.installUpdate()).failure).toBe('transferFailed');
  });

  it('that lasts from before the commit does not claim that the device has the image', async () => {
    const fixture = await createFirmwareFixture();
    fixture.simulator.disconnectOnCommand(
      ({type}) => type === 'firmwareCommit',
    );
    fixture.services.connections.onDisconnected(() =>
      fixture.simulation.setFailure('signalLoss', true),
    );

    expect((await fixture.installUpdate()).failure).toBe('commitUnanswered');
  });

  it('that lasts past the restart leaves the result unconfirmed', async () => {
    const fixture = await createFirmwareFixture();
    fixture.services.connections.onDisconnected(() =>
      fixture.simulation.setFailure('signalLoss', true),
    );

    expect((await fixture.installUpdate()).failure).toBe('unconfirmed');
  });
});

it('never commits a cancelled transfer', async () => {
  const fixture = await createFirmwareFixture();
  const {info} = await fixture.checkForUpdate();
  fixture.firmware.install(fixture.device, info);
  await waitForRequests(fixture.firmware);
  await jest.advanceTimersByTimeAsync(100);

  fixture.firmware.cancel();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fixture.getFirmwareCommands().at(-1).type).toBe('firmwareChunk');
  expect(fixture.firmware.store.getState()).toEqual({phase: 'idle'});
});

describe('is refused before the first command', () => {
  async function expectRefusal(fixture, failure) {
    expect(await fixture.installUpdate()).toMatchObject({
      phase: 'failed',
      failure,
    });
    expect(fixture.getFirmwareCommands()).toEqual([]);
  }

  async function setBattery({simulator}, voltages, percentages) {
    simulator.setBattery(voltages, percentages);
    await jest.advanceTimersByTimeAsync(1100);
  }

  it('when the lower pack is under 30%', async () => {
    const fixture = await createFirmwareFixture({deviceName: 'fullBoat'});
    await setBattery(fixture, [12.4, 11.1], [90, 29]);

    await expectRefusal(fixture, 'lowBattery');
  });

  it('but not at exactly 30%', async () => {
    const fixture = await createFirmwareFixture();
    await setBattery(fixture, [11.13], [30]);

    expect((await fixture.installUpdate()).phase).toBe('installed');
  });

  it('when the battery level is unknown', async () => {
    const fixture = await createFirmwareFixture();
    await setBattery(fixture, [null], [null]);

    await expectRefusal(fixture, 'batteryUnknown');
  });

  it('during a recording', async () => {
    const fixture = await createFirmwareFixture({deviceName: 'fullBoat'});
    await jest.advanceTimersByTimeAsync(500);
    fixture.services.recorder.start();

    await expectRefusal(fixture, 'recording');
  });

  it('during a mission', async () => {
    const fixture = await createFirmwareFixture({deviceName: 'fullBoat'});
    const {lat, lon} = fixture.getConnection().status;
    const waypoints = [
      {lat, lon, hopperIndex: null},
      {lat: lat + 0.0005, lon, hopperIndex: null},
    ];
    await fixture.services.connections.send('boat', {
      type: 'uploadRoute',
      waypoints,
    });
    await fixture.services.connections.send('boat', {type: 'go'});

    await expectRefusal(fixture, 'autopilot');
  });

  it('without a link', async () => {
    const fixture = await createFirmwareFixture();
    fixture.services.connections.disconnect('boat');

    await expectRefusal(fixture, 'notConnected');
  });

  it('when the hash differs', async () => {
    const fixture = await createFirmwareFixture();
    fixture.server.setMode('corrupt');

    await expectRefusal(fixture, 'hashMismatch');
  });

  it('without keeping a file whose hash differs', async () => {
    const fixture = await createFirmwareFixture();
    fixture.server.setMode('corrupt');

    await expectRefusal(fixture, 'hashMismatch');
    expect(await fixture.files.list('firmware')).toEqual([]);
  });

  it('when the disk is full', async () => {
    const fixture = await createFirmwareFixture();
    fixture.files.isDiskFull = true;

    await expectRefusal(fixture, 'storageError');
  });
});

it("reports the device's own refusal as busy", async () => {
  const fixture = await createFirmwareFixture();
  fixture.simulation.setFailure('refusal', true);

  expect((await fixture.installUpdate()).failure).toBe('deviceBusy');
});

describe('a downloaded image', () => {
  async function downloadAndGoOffline() {
    const fixture = await createFirmwareFixture({deviceName: 'wifiSonar'});
    const {info} = await fixture.checkForUpdate();
    await fixture.firmware.download(info);
    fixture.simulation.setFailure('offline', true);
    return {...fixture, info};
  }

  it('installs offline', async () => {
    const fixture = await downloadAndGoOffline();

    expect((await fixture.installUpdate()).phase).toBe('installed');
  });

  it('is not offered after it was damaged in storage', async () => {
    const {files, info, checkForUpdate} = await downloadAndGoOffline();
    await files.write(getImagePath(info), new Uint8Array(info.sizeBytes));

    expect((await checkForUpdate()).failure).toBe('offline');
  });
});
