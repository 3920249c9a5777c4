import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

import type {FileAdapter} from '../../adapters/storage';

/** Files under `rootDirectory`, for command-line tools and benchmarks. */
export function createNodeFileAdapter(rootDirectory: string): FileAdapter {
  const resolvePath = (relativePath: string): string =>
    path.join(rootDirectory, relativePath);

  function prepareWritePath(relativePath: string): string {
    const absolutePath = resolvePath(relativePath);
    fs.mkdirSync(path.dirname(absolutePath), {recursive: true});
    return absolutePath;
  }

  function readBytes(
    filePath: string,
    offset: number,
    length: number,
  ): Uint8Array {
    const descriptor = fs.openSync(resolvePath(filePath), 'r');
    try {
      const bytes = new Uint8Array(
        Math.max(0, Math.min(length, fs.fstatSync(descriptor).size - offset)),
      );
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    } finally {
      fs.closeSync(descriptor);
    }
  }

  const appendBytes: FileAdapter['append'] = async (filePath, bytes) =>
    fs.appendFileSync(prepareWritePath(filePath), bytes);

  return {
    write: async (filePath, bytes) =>
      fs.writeFileSync(prepareWritePath(filePath), bytes),
    append: appendBytes,
    appendBulk: appendBytes,
    appendRange: async (filePath, source) => {
      const bytes = readBytes(source.path, source.offset, source.length);
      await appendBytes(filePath, bytes);
      return bytes.length;
    },
    read: async (filePath, offset, length) =>
      readBytes(filePath, offset, length),
    getSize: async filePath =>
      fs.statSync(resolvePath(filePath), {throwIfNoEntry: false})?.size ?? null,
    computeSha256: async filePath => {
      const hash = createHash('sha256');
      await pipeline(fs.createReadStream(resolvePath(filePath)), hash);
      return hash.digest('hex');
    },
    list: async directory =>
      fs.existsSync(resolvePath(directory))
        ? fs
            .readdirSync(resolvePath(directory), {withFileTypes: true})
            .filter(entry => entry.isFile())
            .map(entry => entry.name)
        : [],
    move: async (fromPath, toPath) =>
      fs.renameSync(resolvePath(fromPath), prepareWritePath(toPath)),
    remove: async filePath =>
      fs.rmSync(resolvePath(filePath), {recursive: true, force: true}),
  };
}
