import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import type {Task} from '../../common/Task';
import {TransferError, type Refusal} from '../TransferError';
import {ArchiveOpener} from './archive/ArchiveOpener';
import {attachEchoFiles} from './deeper/attachEchoFiles';
import {detectFormat, isArchive, readHead, type FileHead} from './formats';
import {MergedContents} from './MergedContents';
import type {ParsedFile} from './parsedFile';
import {SkipLog} from './SkipLog';
import {
  getFileName,
  openSourceFile,
  type SourceFile,
  type StreamContext,
} from './sourceFile';

export interface RefusedFile {
  name: string;
  refusal: Refusal;
}

export interface ParsedFiles extends ParsedFile {
  /** The files that were left out, while others could be read. */
  refusedFiles: RefusedFile[];
}

export async function parseFile(
  files: FileAdapter,
  path: string,
  task: Task,
): Promise<ParsedFiles> {
  return parseFiles([await openSourceFile(files, path)], task);
}

/** Reads files, and the files in archives, as one. Rejects with a `TransferError` unless one holds something to import. */
export async function parseFiles(
  files: SourceFile[],
  task: Task,
): Promise<ParsedFiles> {
  const archives = new ArchiveOpener(task);
  const contents = new MergedContents();
  const refusedFiles: RefusedFile[] = [];
  const addProgress = task.trackProgress(1);
  let hasArchive = false;

  /** `share` is the part of the progress that `group` accounts for. */
  async function readGroup(
    group: SourceFile[],
    share: number,
    nestingLevel: number,
  ): Promise<void> {
    const sharePerByte =
      share /
      sum(group, file => file.sizeBytes + (file.echoFile?.sizeBytes ?? 0));
    for (const file of group) {
      await task.checkpoint();
      const result = await readFile(file, nestingLevel, {
        task,
        onBytesRead: byteCount => addProgress(byteCount * sharePerByte),
      });
      if (Array.isArray(result)) {
        hasArchive = true;
        await readGroup(
          result,
          file.sizeBytes * sharePerByte,
          nestingLevel + 1,
        );
      } else if (result) {
        contents.add(getFileName(file), result);
      }
    }
  }

  /** An archive gives its files, and a refused file null. */
  async function readFile(
    file: SourceFile,
    nestingLevel: number,
    context: StreamContext,
  ): Promise<ParsedFile | SourceFile[] | null> {
    try {
      const head = await readHead(file, task);
      return isArchive(head)
        ? await archives.listFiles(file, nestingLevel)
        : await readContents(head, context);
    } catch (error) {
      if (!(error instanceof TransferError)) {
        throw error;
      }
      refusedFiles.push({name: getFileName(file), refusal: error.refusal});
      return null;
    }
  }

  await readGroup(attachEchoFiles(files), 1, 0);
  if (contents.isEmpty) {
    // A stray file in an archive must not hide why the intended one was refused.
    const refusedFile = refusedFiles.find(
      ({refusal}) => !hasArchive || refusal.reason !== 'unknownFormat',
    );
    throw new TransferError(refusedFile?.refusal ?? {reason: 'archive'});
  }
  return {...contents.toParsedFile(), refusedFiles};
}

async function readContents(
  head: FileHead,
  context: StreamContext,
): Promise<ParsedFile> {
  const skipLog = new SkipLog();
  const contents = await detectFormat(head).read(head, {...context, skipLog});
  const skipped = skipLog.list();
  const {spots, routes, tracks, areas = []} = contents;
  if (spots.length + routes.length + tracks.length + areas.length === 0) {
    throw new TransferError({
      reason: 'nothingFound',
      skipped: skipped.at(0) ?? null,
    });
  }
  return {...contents, skipped};
}
