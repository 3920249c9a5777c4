import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';

import {
  DiskFullError,
  type FileAdapter,
  type SqlConnection,
} from '../../adapters/storage';

// expo-sqlite's browser build passes each result through a fixed-size buffer.
const MAX_CHUNK_BYTES = 256 * 1024;

/**
 * Files as chunks in a database, which persists in a browser, on a phone and under Jest alike.
 * The chunks are text: expo-sqlite's browser build returns blobs as views of memory that the next row overwrites.
 */
export class SqlFileAdapter implements FileAdapter {
  /** While true, every write fails as on a full disk. */
  isDiskFull = false;

  private constructor(private readonly connection: SqlConnection) {}

  static async create(connection: SqlConnection): Promise<SqlFileAdapter> {
    await connection.execute(
      'CREATE TABLE IF NOT EXISTS chunks (path TEXT, start INTEGER, end INTEGER, base64 TEXT); CREATE INDEX IF NOT EXISTS chunksByEnd ON chunks (path, end)',
    );
    return new SqlFileAdapter(connection);
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    this.assertSpace(path);
    await this.remove(path);
    await this.append(path, bytes);
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    this.assertSpace(path);
    const size = (await this.getSize(path)) ?? 0;
    // An empty write still stores one chunk, so that the file exists.
    for (
      let offset = 0;
      offset < Math.max(bytes.length, 1);
      offset += MAX_CHUNK_BYTES
    ) {
      const chunk = bytes.slice(offset, offset + MAX_CHUNK_BYTES);
      const start = size + offset;
      await this.connection.query('INSERT INTO chunks VALUES (?, ?, ?, ?)', [
        path,
        start,
        start + chunk.length,
        fromByteArray(chunk),
      ]);
    }
  }

  async read(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const end = Math.min(offset + length, await this.getExistingSize(path));
    const result = new Uint8Array(Math.max(0, end - offset));
    if (result.length === 0) {
      return result;
    }
    const chunks = await this.connection.query<{
      start: number;
      base64: string;
    }>(
      'SELECT start, base64 FROM chunks WHERE path = ? AND end > ? AND end < ? AND start < MIN(end, ?)',
      [path, offset, end + MAX_CHUNK_BYTES, end],
    );
    for (const {start, base64} of chunks) {
      result.set(
        toByteArray(base64).subarray(Math.max(0, offset - start), end - start),
        Math.max(0, start - offset),
      );
    }
    return result;
  }

  async getSize(path: string): Promise<number | null> {
    const [{size}] = await this.connection.query<{size: number | null}>(
      'SELECT MAX(end) AS size FROM chunks WHERE path = ?',
      [path],
    );
    return size;
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(await this.read(path, 0, Infinity)));
  }

  async list(directory: string): Promise<string[]> {
    const prefix = `${directory}/`;
    const rows = await this.connection.query<{path: string}>(
      'SELECT DISTINCT path FROM chunks WHERE instr(path, ?) = 1',
      [prefix],
    );
    return rows
      .map(row => row.path.slice(prefix.length))
      .filter(name => !name.includes('/'));
  }

  async move(fromPath: string, toPath: string): Promise<void> {
    await this.getExistingSize(fromPath);
    await this.remove(toPath);
    await this.connection.query('UPDATE chunks SET path = ? WHERE path = ?', [
      toPath,
      fromPath,
    ]);
  }

  async remove(path: string): Promise<void> {
    await this.connection.query(
      'DELETE FROM chunks WHERE path = ? OR instr(path, ?) = 1',
      [path, `${path}/`],
    );
  }

  private async getExistingSize(path: string): Promise<number> {
    const size = await this.getSize(path);
    if (size === null) {
      throw new Error(`File does not exist: ${path}`);
    }
    return size;
  }

  private assertSpace(path: string): void {
    if (this.isDiskFull) {
      throw new DiskFullError(`No space left for ${path}`);
    }
  }
}
