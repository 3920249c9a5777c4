import {
  appendFile,
  exists,
  moveFile,
  readDir,
  stat,
} from '@dr.pogodin/react-native-fs';
import {File, FileMode} from 'expo-file-system';
import {deleteAsync} from 'expo-file-system/legacy';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {encodeBase64} from '../../models/encodeBase64';
import type {FileAdapter} from '../storage';
import {toAbsolutePath, toFileUri, writeToPath} from './filePaths';

// On Android, react-native-fs shares its thread with the radio libraries' writes.
// Hashing and deleting take time in proportion to the file, so they use libraries with their own threads.

export function removeIfPresent(absolutePath: string): Promise<void> {
  return deleteAsync(toFileUri(absolutePath), {idempotent: true});
}

export async function moveReplacing(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  // Android replaces the target atomically, and iOS refuses to replace it.
  if (Platform.OS === 'ios' && (await exists(sourcePath))) {
    await removeIfPresent(targetPath);
  }
  await moveFile(sourcePath, targetPath);
}

async function readBytes(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const absolutePath = toAbsolutePath(path);
  // A file handle is synchronous; this call lets the event loop run between consecutive reads.
  const {size} = await stat(absolutePath);
  const byteCount = Math.min(length, size - offset);
  if (byteCount <= 0) {
    return new Uint8Array(0);
  }
  const handle = new File(toFileUri(absolutePath)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** `File.write` would ignore a short write on Android, and raise an uncaught exception for a failed append on iOS. */
function writeBytes(
  path: string,
  bytes: Uint8Array,
  mode: FileMode,
): Promise<void> {
  return writeToPath(path, async absolutePath => {
    const file = new File(toFileUri(absolutePath));
    // iOS opens only an existing file.
    if (!file.exists) {
      file.create();
    }
    const handle = file.open(mode);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  });
}

export const fileAdapter: FileAdapter = {
  write: (path, bytes) => writeBytes(path, bytes, FileMode.Truncate),

  append: (path, bytes) =>
    writeToPath(path, absolutePath =>
      appendFile(absolutePath, encodeBase64(bytes), 'base64'),
    ),

  appendBulk: (path, bytes) => writeBytes(path, bytes, FileMode.Append),

  appendRange: async (path, source) => {
    const bytes = await readBytes(source.path, source.offset, source.length);
    await writeBytes(path, bytes, FileMode.Append);
    return bytes.length;
  },

  read: readBytes,

  getSize: async path => {
    const absolutePath = toAbsolutePath(path);
    return (await exists(absolutePath))
      ? (await stat(absolutePath)).size
      : null;
  },

  computeSha256: async path => BlobUtil.fs.hash(toAbsolutePath(path), 'sha256'),

  list: async directory => {
    const absolutePath = toAbsolutePath(directory);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  move: (fromPath, toPath) =>
    writeToPath(toPath, targetPath =>
      moveReplacing(toAbsolutePath(fromPath), targetPath),
    ),

  remove: async path => removeIfPresent(toAbsolutePath(path)),
};
