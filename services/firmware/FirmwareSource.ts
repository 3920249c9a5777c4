import type {Adapters} from '../../adapters';
import {DiskFullError} from '../../adapters/storage';
import {throwIfAborted} from '../../models/cancellation';
import type {Listener} from '../../models/emitter';
import {
  FirmwareError,
  MAX_FIRMWARE_SIZE_BYTES,
  parseFirmwareInfo,
  type FirmwareFailure,
  type FirmwareInfo,
} from '../../models/firmware';
import {Watchdog} from '../connection/Watchdog';

const RECORD_TIMEOUT_MS = 15_000;
const DOWNLOAD_STALL_TIMEOUT_MS = 20_000;
const HTTP_OK = 200;
const NO_RELEASE_STATUSES = [204, 404];

function requireOkStatus(status: number): void {
  if (status !== HTTP_OK) {
    throw new FirmwareError('serverError');
  }
}

interface RequestControl {
  signal: AbortSignal;
  restartTimeout(): void;
  fail(failure: FirmwareFailure): void;
}

/** The maker's update server. Its methods reject with a `FirmwareError`. */
export class FirmwareSource {
  constructor(
    private readonly adapters: Pick<Adapters, 'config' | 'http' | 'network'>,
  ) {}

  /** Null when the server has no release for `model`. */
  async fetchInfo(
    model: string,
    signal: AbortSignal,
  ): Promise<FirmwareInfo | null> {
    const {config, http} = this.adapters;
    const url = config.firmwareUrlTemplate?.replace(
      '{model}',
      encodeURIComponent(model),
    );
    if (!url || !http.isUrlAllowed(url)) {
      throw new FirmwareError('noUpdateAddress');
    }
    const {status, body} = await this.sendRequest(
      {
        timeoutMs: RECORD_TIMEOUT_MS,
        timeoutFailure: 'serverUnreachable',
        signal,
      },
      control => http.getText(url, control.signal),
    );
    if (NO_RELEASE_STATUSES.includes(status)) {
      return null;
    }
    requireOkStatus(status);
    const info = parseFirmwareInfo(body);
    if (!info || info.model !== model || !http.isUrlAllowed(info.url)) {
      throw new FirmwareError('invalidRecord');
    }
    if (info.sizeBytes > MAX_FIRMWARE_SIZE_BYTES) {
      throw new FirmwareError('imageTooLarge');
    }
    return info;
  }

  /** Saves the image at `path` without verifying it; `onProgress` receives a fraction. */
  async downloadImage(
    info: FirmwareInfo,
    path: string,
    onProgress: Listener<number>,
    signal: AbortSignal,
  ): Promise<void> {
    const {status} = await this.sendRequest(
      {
        timeoutMs: DOWNLOAD_STALL_TIMEOUT_MS,
        timeoutFailure: 'downloadStalled',
        signal,
      },
      control =>
        this.adapters.http.download(info.url, path, {
          signal: control.signal,
          onProgress: byteCount => {
            if (byteCount > info.sizeBytes) {
              control.fail('hashMismatch');
            } else if (!control.signal.aborted) {
              control.restartTimeout();
              onProgress(byteCount / info.sizeBytes);
            }
          },
        }),
    );
    requireOkStatus(status);
  }

  private async sendRequest<Response>(
    options: {
      timeoutMs: number;
      timeoutFailure: FirmwareFailure;
      signal: AbortSignal;
    },
    request: (control: RequestControl) => Promise<Response>,
  ): Promise<Response> {
    if (!this.adapters.network.isOnline()) {
      throw new FirmwareError('offline');
    }
    let failure: FirmwareFailure = 'serverUnreachable';
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const fail = (reason: FirmwareFailure): void => {
      failure = reason;
      abort();
    };
    const watchdog = new Watchdog(options.timeoutMs, () =>
      fail(options.timeoutFailure),
    );
    options.signal.addEventListener('abort', abort);
    watchdog.restart();
    try {
      throwIfAborted(options.signal);
      return await request({
        signal: controller.signal,
        restartTimeout: () => watchdog.restart(),
        fail,
      });
    } catch (cause) {
      const isDiskFull = cause instanceof DiskFullError;
      throw new FirmwareError(isDiskFull ? 'storageError' : failure, {cause});
    } finally {
      abort();
      watchdog.stop();
      options.signal.removeEventListener('abort', abort);
    }
  }
}
