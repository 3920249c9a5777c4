import type {Adapters} from '../../adapters';
import {
  FirmwareError,
  parseFirmwareInfo,
  type FirmwareInfo,
} from '../../models/firmware';
import type {DeviceTable} from '../database/DeviceTable';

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
    private readonly devices: DeviceTable,
  ) {}

  /** The record of the kept image of `model`, if that image is intact. */
  async findInfo(model: string): Promise<FirmwareInfo | null> {
    const info = await this.readRecord(model);
    return info && (await this.hasImage(info)) ? info : null;
  }

  /** Records an intact image as that of `info.model`, whichever model it was downloaded for. False without one. */
  async retainImage(info: FirmwareInfo): Promise<boolean> {
    const hasImage = await this.hasImage(info);
    if (hasImage) {
      await this.saveRecord(info);
    }
    return hasImage;
  }

  /** Keeps what `download` writes at its path only if the size and SHA-256 match `info`. */
  async addImage(
    info: FirmwareInfo,
    download: (path: string) => Promise<void>,
  ): Promise<void> {
    const {files} = this.adapters;
    try {
      // Creates the directory, and truncates what an interrupted download left.
      await files.write(DOWNLOAD_PATH, new Uint8Array());
      await download(DOWNLOAD_PATH);
      if (!(await this.matchesRecord(DOWNLOAD_PATH, info))) {
        throw new FirmwareError('hashMismatch');
      }
      // A damaged copy may exist.
      await files.remove(getImagePath(info));
      await files.move(DOWNLOAD_PATH, getImagePath(info));
      await this.saveRecord(info);
    } finally {
      await files.remove(DOWNLOAD_PATH);
    }
  }

  /** Also removes the model's previous image, unless a saved device still needs it. */
  private async saveRecord(info: FirmwareInfo): Promise<void> {
    const {files, keyValue} = this.adapters;
    const previousInfo = await this.readRecord(info.model);
    await keyValue.setItem(getRecordKey(info.model), JSON.stringify(info));
    if (
      previousInfo &&
      previousInfo.sha256 !== info.sha256 &&
      !(await this.isImageReferenced(previousInfo))
    ) {
      await files.remove(getImagePath(previousInfo));
    }
  }

  private async isImageReferenced({sha256}: FirmwareInfo): Promise<boolean> {
    const devices = await this.devices.list();
    const records = await Promise.all(
      devices.map(({model}) => this.readRecord(model)),
    );
    return records.some(record => record?.sha256 === sha256);
  }

  /** Hashes the file on each call, so that damage in storage never reaches a device. */
  private hasImage(info: FirmwareInfo): Promise<boolean> {
    return this.matchesRecord(getImagePath(info), info);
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
