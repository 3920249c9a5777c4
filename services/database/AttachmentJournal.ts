import {z} from 'zod';

import type {Adapters} from '../../adapters';
import {isAttachmentPath, listAttachmentFiles} from '../../models/attachment';
import {logWarning} from '../../models/log';
import {RECORD_KIND_NAMES, RECORD_KINDS} from '../../models/recordKinds';
import {SerialQueue} from '../common/SerialQueue';
import {StoredValue} from '../common/StoredValue';
import type {Tables} from './Records';

// The key is released under this name, and now holds the paths of every kind.
const STORAGE_KEY = 'unsettledScanFiles';
const FILE_PATHS_SCHEMA = z.array(z.string());

/**
 * Keeps records' files consistent with a database transaction. New files are written before the commit
 * and old ones removed after it, so a failure or a crash can only leave unreferenced files, and these are listed here.
 */
export class AttachmentJournal {
  /** The cleanup after one change would remove the uncommitted files of another. */
  private readonly queue = new SerialQueue();

  constructor(
    private readonly adapters: Pick<Adapters, 'files' | 'keyValue'>,
    private readonly tables: Tables,
  ) {}

  /** Runs `work`, then removes those of `filePaths` that no record refers to, whether it succeeded or not. */
  run<Result>(
    filePaths: string[],
    work: () => Promise<Result>,
  ): Promise<Result> {
    return this.queue.run(async () => {
      await this.adapters.keyValue.setItem(
        STORAGE_KEY,
        JSON.stringify([...(await this.loadPaths()), ...filePaths]),
      );
      try {
        return await work();
      } finally {
        await this.removeUnreferencedFiles();
      }
    });
  }

  /** Completes the cleanup that a crash interrupted. Never rejects. */
  recover(): Promise<void> {
    return this.queue.run(() => this.removeUnreferencedFiles());
  }

  /** After a failure the entries stay for the next call. */
  private async removeUnreferencedFiles(): Promise<void> {
    try {
      const journalledPaths = await this.loadPaths();
      for (const kind of RECORD_KIND_NAMES) {
        const {attachment} = RECORD_KINDS[kind];
        if (!attachment || journalledPaths.length === 0) {
          continue;
        }
        const usedPaths = new Set(await this.tables[kind].listFilePaths());
        const unusedFiles = journalledPaths
          .filter(
            path => isAttachmentPath(attachment, path) && !usedPaths.has(path),
          )
          .flatMap(path => [
            ...listAttachmentFiles(attachment, path),
            ...attachment.cacheSuffixes.map(suffix => path + suffix),
          ]);
        for (const path of unusedFiles) {
          await this.adapters.files.remove(path);
        }
      }
      await this.adapters.keyValue.removeItem(STORAGE_KEY);
    } catch (error) {
      logWarning('Failed to remove unreferenced attachments', error);
    }
  }

  private async loadPaths(): Promise<string[]> {
    const {keyValue} = this.adapters;
    const filePaths = new StoredValue(keyValue, STORAGE_KEY, FILE_PATHS_SCHEMA);
    return (await filePaths.load()) ?? [];
  }
}
