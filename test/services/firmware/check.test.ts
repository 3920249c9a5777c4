import {
  createFirmwareImage,
  createFirmwareInfo,
} from '../../../dev/firmwareServer/firmwareRelease';
import {MAX_FIRMWARE_SIZE_BYTES} from '../../../models/firmware';
import {waitForState} from '../../support/realTimeWaits';
import {createFirmwareFixture} from './createFirmwareFixture';

let fixture;

beforeEach(async () => {
  fixture = await createFirmwareFixture();
});

function overrideRecord(fields) {
  const {http} = fixture.adapters;
  const {getText} = http;
  http.getText = async (url, signal) => {
    const {status, body} = await getText(url, signal);
    return {status, body: JSON.stringify({...JSON.parse(body), ...fields})};
  };
}

describe('check', () => {
  it('offers 1.10.0 to a device on 1.2.3', async () => {
    expect(await fixture.checkForUpdate()).toMatchObject({
      phase: 'available',
      info: {model: 'BB-1', version: '1.10.0'},
      isDownloaded: false,
    });
  });

  it.each(['1.2.3', '1.2.2'])('does not offer %s', async version => {
    overrideRecord({version});

    expect((await fixture.checkForUpdate()).phase).toBe('upToDate');
  });

  it('makes no request while offline', async () => {
    const getText = jest.spyOn(fixture.adapters.http, 'getText');
    fixture.simulation.setFailure('offline', true);

    expect((await fixture.checkForUpdate()).failure).toBe('offline');
    expect(getText).not.toHaveBeenCalled();
  });

  it('reports a refused connection as an unreachable server', async () => {
    fixture.adapters.http.getText = () =>
      Promise.reject(new Error('ECONNREFUSED'));

    expect((await fixture.checkForUpdate()).failure).toBe('serverUnreachable');
  });

  it.each([204, 404])('reports status %i as no release', async status => {
    fixture.adapters.http.getText = async () => ({status, body: ''});

    expect((await fixture.checkForUpdate()).phase).toBe('noRelease');
  });

  it('reports an error status', async () => {
    fixture.server.setMode('error');

    expect((await fixture.checkForUpdate()).failure).toBe('serverError');
  });

  it('times out after 15 s without a response', async () => {
    fixture.adapters.http.getText = (url, signal) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject));
    const result = fixture.checkForUpdate();
    await jest.advanceTimersByTimeAsync(15_000);

    expect((await result).failure).toBe('serverUnreachable');
  });

  it('reports a build without an update address', async () => {
    fixture.adapters.config.firmwareUrlTemplate = null;

    expect((await fixture.checkForUpdate()).failure).toBe('noUpdateAddress');
  });

  it.each([
    [{model: 'BB-2'}, 'invalidRecord'],
    [{sha256: 'none'}, 'invalidRecord'],
    [{url: 'image.bin'}, 'invalidRecord'],
    [{sizeBytes: MAX_FIRMWARE_SIZE_BYTES + 1}, 'imageTooLarge'],
  ])('refuses a record with %j', async (fields, failure) => {
    overrideRecord(fields);

    expect((await fixture.checkForUpdate()).failure).toBe(failure);
  });
});

describe('download', () => {
  const getState = () => fixture.firmware.store.getState();

  it.each([1000, 50_000])(
    'refuses an image that is not the stated %i bytes',
    async sizeBytes => {
      overrideRecord({sizeBytes});
      await fixture.firmware.download((await fixture.checkForUpdate()).info);

      expect(getState().failure).toBe('hashMismatch');
    },
  );

  it('is retried without an installation', async () => {
    const {info} = await fixture.checkForUpdate();
    fixture.server.setMode('error');
    await fixture.firmware.download(info);
    fixture.server.setMode('matching');

    const retry = fixture.firmware.retry(fixture.device);
    expect(getState().phase).toBe('downloading');

    await retry;
    expect(fixture.getFirmwareCommands()).toEqual([]);
  });

  it('is cancelled after 20 s without progress', async () => {
    const {info} = await fixture.checkForUpdate();
    fixture.server.setMode('stalled');
    const download = fixture.firmware.download(info);
    await waitForState(fixture.firmware.store, ({progress}) => progress >= 0.5);

    await jest.advanceTimersByTimeAsync(20_000);
    await download;

    expect(getState().failure).toBe('downloadStalled');
  });

  it('continues for longer than that while bytes arrive', async () => {
    const {info} = await fixture.checkForUpdate();
    fixture.adapters.http.download = async (
      url,
      path,
      {onProgress, signal},
    ) => {
      for (const byteCount of [10_000, 20_000, 30_000]) {
        await jest.advanceTimersByTimeAsync(15_000);
        onProgress(byteCount);
      }
      expect(signal.aborted).toBe(false);
      await fixture.files.write(path, fixture.server.image);
      return {status: 200};
    };

    await fixture.firmware.download(info);

    expect(getState()).toMatchObject({phase: 'available', isDownloaded: true});
  });
});

describe('an image that two models share', () => {
  let otherDevice;

  async function checkOtherDevice() {
    await fixture.firmware.check(otherDevice);
    return fixture.firmware.store.getState();
  }

  beforeEach(async () => {
    otherDevice = {...fixture.device, id: 'other', model: 'WS-1'};
    await fixture.services.records.devices.save(otherDevice);
    await fixture.firmware.download((await fixture.checkForUpdate()).info);
    expect((await checkOtherDevice()).isDownloaded).toBe(true);
  });

  it('is offered offline to the model that did not download it', async () => {
    fixture.simulation.setFailure('offline', true);

    expect((await checkOtherDevice()).phase).toBe('available');
  });

  describe('after one model has downloaded a newer image', () => {
    const image = createFirmwareImage(1000);

    function downloadNewerImage({model}) {
      return fixture.firmware.download(
        createFirmwareInfo(model, image, fixture.server.origin),
      );
    }

    beforeEach(() => {
      fixture.adapters.http.download = async (url, path) => {
        await fixture.files.write(path, image);
        return {status: 200};
      };
      return downloadNewerImage(fixture.device);
    });

    it('stays available to the other model', async () => {
      fixture.simulation.setFailure('offline', true);

      expect((await checkOtherDevice()).phase).toBe('available');
    });

    it('is removed once the other model has the newer image too', async () => {
      await downloadNewerImage(otherDevice);

      expect(await fixture.files.list('firmware')).toHaveLength(1);
    });
  });
});
