// expo-file-system on Node's files, with the quirks of its native code.
import fs from 'node:fs';

import {Platform} from 'react-native';

export const FileMode = {ReadOnly: 'r', Append: 'wa', Truncate: 'wt'};
const OPEN_FLAGS = {r: 'r', wa: 'a', wt: 'w'};

export const openHandles = new Set();

export class FileHandle {
  offset = 0;

  constructor(private readonly descriptor) {
    openHandles.add(this);
  }

  readBytes(length) {
    const bytes = new Uint8Array(length);
    const byteCount = fs.readSync(
      this.descriptor,
      bytes,
      0,
      length,
      this.offset,
    );
    return bytes.subarray(0, byteCount);
  }

  writeBytes(bytes) {
    fs.writeSync(this.descriptor, bytes);
  }

  close() {
    fs.closeSync(this.descriptor);
    openHandles.delete(this);
  }
}

function toPath(uri) {
  return decodeURIComponent(/^file:\/\/([\x21-\x7e]+)$/.exec(uri)[1]);
}

export class File {
  private readonly path;

  constructor(uri) {
    this.path = toPath(uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  create() {
    fs.writeFileSync(this.path, '', {flag: 'wx'});
  }

  open(mode) {
    if (Platform.OS === 'ios') {
      fs.accessSync(this.path);
    }
    return new FileHandle(fs.openSync(this.path, OPEN_FLAGS[mode]));
  }
}

export async function deleteAsync(uri, {idempotent = false} = {}) {
  fs.rmSync(toPath(uri), {recursive: true, force: idempotent});
}
