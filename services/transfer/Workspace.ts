import {createStore} from 'zustand/vanilla';

import type {PickedDocument} from '../../adapters/documents';
import {logWarning} from '../../models/log';
import {SerialQueue} from '../common/SerialQueue';
import type {CoreServices} from '../core';

export const STAGING_DIRECTORY = 'staging';
/** Holds each preview's files until it is committed or discarded. */
export const IMPORT_DIRECTORY = 'imports';
const EXPORT_DIRECTORY = 'exports';
const MAX_FILE_NAME_LENGTH = 60;

interface OutputFile {
  title: string;
  extension: string;
  mimeType: string;
}

/** Runs one transfer at a time, and owns the temporary files of all of them. */
export class Workspace {
  /** `isWorking` keeps the app running in the background. */
  readonly store = createStore(() => ({isWorking: false}));
  private readonly queue = new SerialQueue();

  constructor(private readonly core: CoreServices) {}

  /** Keeps the screen awake during `work`, and empties the staging directory after it. */
  run<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.queue.run(async () => {
      const releaseKeepAwake = this.core.keepAwake.acquire();
      this.store.setState({isWorking: true});
      try {
        return await work();
      } finally {
        releaseKeepAwake();
        this.store.setState({isWorking: false});
        await this.removeDirectory(STAGING_DIRECTORY);
      }
    });
  }

  /** Call it in `run` before a dialog, which can stay open for hours. Resolves once the app is on screen. */
  pauseForDialog(): Promise<void> {
    this.store.setState({isWorking: false});
    return this.core.lifecycle.waitForForeground();
  }

  resumeAfterDialog(): void {
    this.store.setState({isWorking: true});
  }

  /** Copies a picked document into the staging directory and returns its path. */
  async stageDocument(document: PickedDocument): Promise<string> {
    const path = `${STAGING_DIRECTORY}/document`;
    await document.copyTo(path);
    return path;
  }

  /**
   * Has `write` create a file, then opens the share sheet; false when the user cancels that.
   * The file stays until the next export or launch, because the receiving app may read it later.
   */
  async shareFile(
    file: OutputFile,
    write: (path: string) => Promise<void>,
  ): Promise<boolean> {
    const path = `${EXPORT_DIRECTORY}/${getFileName(file)}`;
    await this.run(async () => {
      await this.core.adapters.files.remove(EXPORT_DIRECTORY);
      try {
        await write(path);
      } catch (error) {
        await this.removeDirectory(EXPORT_DIRECTORY);
        throw error;
      }
    });
    // Android drops a dialog that is opened from the background.
    await this.core.lifecycle.waitForForeground();
    return this.core.adapters.documents.share(path, file.mimeType);
  }

  /** Has `write` create a file, then copies it to where the user chooses; false when the user cancels that. */
  saveFile(
    file: OutputFile,
    write: (path: string) => Promise<void>,
  ): Promise<boolean> {
    const path = `${STAGING_DIRECTORY}/${getFileName(file)}`;
    return this.run(async () => {
      await write(path);
      // The system's copy needs no timer, so the work does not resume.
      await this.pauseForDialog();
      return this.core.adapters.documents.save(path, file.mimeType);
    });
  }

  /** Removes the temporary files of earlier transfers, including those that a crash interrupted. */
  async removeTemporaryFiles(): Promise<void> {
    await this.core.journal.recover();
    await this.removeDirectory(STAGING_DIRECTORY);
    await this.removeDirectory(IMPORT_DIRECTORY);
    await this.removeDirectory(EXPORT_DIRECTORY);
    await this.core.adapters.documents
      .removeAbandonedCopies()
      .catch((error: unknown) =>
        logWarning('Failed to remove document copies', error),
      );
  }

  /** A leftover file must not turn a finished transfer into a failed one. */
  async removeDirectory(directory: string): Promise<void> {
    try {
      await this.core.adapters.files.remove(directory);
    } catch (error) {
      logWarning(`Failed to remove directory ${directory}`, error);
    }
  }
}

/** Keeps letters and digits only, which every file system and share target accepts. */
function getFileName({title, extension}: OutputFile): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Leadline'];
  const name = [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${name}.${extension}`;
}
