import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  getFSInfo,
  mkdir,
} from '@dr.pogodin/react-native-fs';

import {DiskFullError} from '../storage';

// AppDelegate.swift excludes this directory from iCloud backup.
const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;
const LOW_FREE_SPACE_BYTES = 32 * 1024 * 1024;

export function toAbsolutePath(path: string): string {
  const segments = path.split('/');
  if (segments.includes('..')) {
    throw new Error(`path leaves the data directory: ${path}`);
  }
  // On Android, react-native-share can hand out only files in the cache.
  const root = segments[0] === 'exports' ? CachesDirectoryPath : DATA_DIRECTORY;
  return `${root}/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

/** Android names the cause in its message; iOS reports a full disk as a missing file. */
async function isDiskFull(error: unknown): Promise<boolean> {
  return (
    String(error).includes('ENOSPC') ||
    (await getFSInfo()).freeSpace < LOW_FREE_SPACE_BYTES
  );
}

/** Creates the parent directories of `path`, then runs `write`. Rejects with `DiskFullError` when storage is exhausted. */
export async function writeToPath<Result>(
  path: string,
  write: (absolutePath: string) => Promise<Result>,
): Promise<Result> {
  const absolutePath = toAbsolutePath(path);
  try {
    await mkdir(getParentPath(absolutePath));
    return await write(absolutePath);
  } catch (cause) {
    throw (await isDiskFull(cause))
      ? new DiskFullError(`No space left for ${path}`, {cause})
      : cause;
  }
}
