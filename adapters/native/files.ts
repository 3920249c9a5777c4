import {
  appendFile,
  exists,
  hash,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';

import type {FileAdapter} from '../storage';
import {toAbsolutePath, writeToPath} from './filePaths';

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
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

export const fileAdapter: FileAdapter = {
  write: (path, bytes) =>
    writeToPath(path, absolutePath =>
      writeFile(absolutePath, fromByteArray(bytes), 'base64'),
    ),

  append: (path, bytes) =>
    writeToPath(path, absolutePath =>
      appendFile(absolutePath, fromByteArray(bytes), 'base64'),
    ),

  read: async (path, offset, length) => {
    const absolutePath = toAbsolutePath(path);
    const {size} = await stat(absolutePath);
    // Android allocates the whole length and throws at the end of the file; iOS reads everything for length 0.
    const byteCount = Math.min(length, size - offset);
    return byteCount > 0
      ? toByteArray(await read(absolutePath, byteCount, offset, 'base64'))
      : new Uint8Array(0);
  },

  getSize: async path => {
    const absolutePath = toAbsolutePath(path);
    return (await exists(absolutePath))
      ? (await stat(absolutePath)).size
      : null;
  },

  computeSha256: async path => hash(toAbsolutePath(path), 'sha256'),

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
