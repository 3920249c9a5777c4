import type {Adapters} from '../../adapters';
import {
  FirmwareError,
  parseFirmwareInfo,
  type FirmwareInfo,
} from '../../models/firmware';

export const FIRMWARE_DIRECTORY = 'firmware';
const DOWNLOAD_PATH = `${FIRMWARE_DIRECTORY}/download.part`;

export function getImagePath(info: FirmwareInfo): string {
  return `${FIRMWARE_DIRECTORY}/${info.sha256}.bin`;
}

function getRecordKey(model: string): string {
  return `firmware:${model}`;
}

/** Keeps the newest verified image of each model, because a sonar's own Wi-Fi has no internet. */
export class FirmwareCache {
  constructor(
    private readonly adapters: Pick<Adapters, 'files' | 'keyValue'>,
  ) {}

  /** The record of the kept image of `model`, if that image is intact. */
  async findInfo(model: string): Promise<FirmwareInfo | null> {
    const info = await this.readRecord(model);
    return info && (await this.hasImage(info)) ? info : null;
  }

  /** Hashes the file on each call, so that damage in storage never reaches a device. */
  hasImage(info: FirmwareInfo): Promise<boolean> {
    return this.matchesRecord(getImagePath(info), info);
  }

  /** Keeps what `download` writes at its path only if the size and SHA-256 match `info`. */
  async addImage(
    info: FirmwareInfo,
    download: (path: string) => Promise<void>,
  ): Promise<void> {
    const {files, keyValue} = this.adapters;
    try {
      // Creates the directory, and truncates what an interrupted download left.
      await files.write(DOWNLOAD_PATH, new Uint8Array());
      await download(DOWNLOAD_PATH);
      if (!(await this.matchesRecord(DOWNLOAD_PATH, info))) {
        throw new FirmwareError('hashMismatch');
      }
      const previousInfo = await this.readRecord(info.model);
      if (previousInfo) {
        await files.remove(getImagePath(previousInfo));
      }
      await files.move(DOWNLOAD_PATH, getImagePath(info));
      await keyValue.setItem(getRecordKey(info.model), JSON.stringify(info));
    } finally {
      await files.remove(DOWNLOAD_PATH);
    }
  }

  private async readRecord(model: string): Promise<FirmwareInfo | null> {
    const json = await this.adapters.keyValue.getItem(getRecordKey(model));
    return json === null ? null : parseFirmwareInfo(json);
  }

  private async matchesRecord(
    path: string,
    info: FirmwareInfo,
  ): Promise<boolean> {
    const {files} = this.adapters;
    return (
      (await files.getSize(path)) === info.sizeBytes &&
      (await files.computeSha256(path)) === info.sha256
    );
  }
}
