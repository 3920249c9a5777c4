import {z} from 'zod';

import type {Adapters} from '../../adapters';
import {StoredValue} from '../core/StoredValue';
import {Task} from '../core/Task';
import type {Records} from '../database/Records';
import {removeScanFiles} from '../scans/scanFiles';
import {listAll} from './listAll';

const STORAGE_KEY = 'unsettledScanFiles';
const FILE_PATHS_SCHEMA = z.array(z.string());

/**
 * Keeps scan files in step with a database transaction. New files are written before the commit
 * and old ones removed after it, so a failure or a crash can only leave spare files, and these are listed here.
 */
export class ScanFileJournal {
  constructor(
    private readonly adapters: Pick<Adapters, 'files' | 'keyValue'>,
    private readonly records: Records,
  ) {}

  /** Runs `work`, then removes those of `filePaths` that no scan refers to, whether it succeeded or not. */
  async run<Result>(
    filePaths: string[],
    work: () => Promise<Result>,
  ): Promise<Result> {
    await this.adapters.keyValue.setItem(
      STORAGE_KEY,
      JSON.stringify([...(await this.load()), ...filePaths]),
    );
    try {
      return await work();
    } finally {
      await this.removeUnreferencedFiles();
    }
  }

  /** Never rejects: after a failure the entries stay for the next call. */
  async removeUnreferencedFiles(): Promise<void> {
    try {
      const unreferencedPaths = new Set(await this.load());
      if (unreferencedPaths.size > 0) {
        for (const scan of await listAll(this.records.scans, new Task())) {
          unreferencedPaths.delete(scan.filePath);
        }
      }
      for (const filePath of unreferencedPaths) {
        await removeScanFiles(this.adapters.files, filePath);
      }
      await this.adapters.keyValue.removeItem(STORAGE_KEY);
    } catch (error) {
      console.warn('Failed to remove unreferenced scan files', error);
    }
  }

  private async load(): Promise<string[]> {
    const {keyValue} = this.adapters;
    const filePaths = new StoredValue(keyValue, STORAGE_KEY, FILE_PATHS_SCHEMA);
    return (await filePaths.load()) ?? [];
  }
}
