import type {FileAdapter} from '../../../adapters/storage';
import {logEvent} from '../../../models/log';
import {CacheFileReader, type EncodedFile} from './cacheFormat';

export const DEPTH_MAP_DIRECTORY = 'depthMaps';

const INDEX_SUFFIX = '.index';

/** An ID from a backup can hold any character. */
export function toFileName(id: string): string {
  return encodeURIComponent(id).replaceAll('.', '%2E');
}

/** The waters that have a cache. */
export async function listCachedWaterIds(
  files: FileAdapter,
): Promise<string[]> {
  return (await files.list(DEPTH_MAP_DIRECTORY))
    .filter(name => name.endsWith(INDEX_SUFFIX))
    .map(name => decodeURIComponent(name.slice(0, -INDEX_SUFFIX.length)));
}

/** One water's files: its index, and a directory with the rest. A map does not need them, so reads and writes never reject. */
export class CacheFiles {
  readonly indexPath: string;
  private readonly directory: string;

  constructor(
    private readonly files: FileAdapter,
    waterId: string,
  ) {
    this.directory = `${DEPTH_MAP_DIRECTORY}/${toFileName(waterId)}`;
    this.indexPath = `${this.directory}${INDEX_SUFFIX}`;
  }

  getPath(name: string): string {
    return `${this.directory}/${name}`;
  }

  /** Null when the file is missing, unreadable, damaged or of another version. */
  async read<Header>(path: string): Promise<CacheFileReader<Header> | null> {
    try {
      const size = await this.files.getSize(path);
      return size
        ? CacheFileReader.open(await this.files.read(path, 0, size))
        : null;
    } catch (error) {
      logEvent('Reading a depth map cache file failed', error);
      return null;
    }
  }

  /** False after a failure. What that or a kill leaves behind fails its checksum. */
  write(path: string, {bytes}: EncodedFile): Promise<boolean> {
    return this.files.write(path, bytes).then(
      () => true,
      error => {
        logEvent('Writing a depth map cache file failed', error);
        return false;
      },
    );
  }

  /** The names of the files in the directory. */
  listNames(): Promise<string[]> {
    return this.files.list(this.directory).catch(() => []);
  }

  async removeNames(names: string[]): Promise<void> {
    for (const name of names) {
      await this.files.remove(this.getPath(name)).catch(() => {});
    }
  }

  /** The index goes last, since it is how a cache is found. */
  async removeAll(): Promise<void> {
    try {
      await this.files.remove(this.directory);
      await this.files.remove(this.indexPath);
    } catch (error) {
      logEvent('Removing a depth map cache failed', error);
    }
  }
}
