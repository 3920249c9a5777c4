import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, concatBytes} from '@noble/hashes/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';

import {
  DiskFullError,
  type FileAdapter,
  type FileRange,
  type SqlConnection,
} from '../../adapters/storage';

/**
 * Files in memory, stored as chunks in a database, which persists in a browser, on a phone and under Jest alike.
 * Reads avoid the database, because in a browser each query waits for several frames.
 * The chunks are text: expo-sqlite's browser build returns blobs as views of memory that the next row overwrites.
 */
export class SqlFileAdapter implements FileAdapter {
  /** While true, every write fails as on a full disk. */
  isDiskFull = false;
  private readonly chunksByPath = new Map<string, Uint8Array[]>();

  private constructor(private readonly connection: SqlConnection) {}

  static async create(connection: SqlConnection): Promise<SqlFileAdapter> {
    await connection.execute(
      'CREATE TABLE IF NOT EXISTS chunks (path TEXT, base64 TEXT)',
    );
    const rows = await connection.query<{path: string; base64: string}>(
      'SELECT path, base64 FROM chunks ORDER BY rowid',
    );
    const files = new SqlFileAdapter(connection);
    rows.forEach(({path, base64}) => files.addChunk(path, toByteArray(base64)));
    return files;
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    this.assertSpace(path);
    await this.remove(path);
    await this.append(path, bytes);
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    this.assertSpace(path);
    await this.connection.query(
      'INSERT INTO chunks (path, base64) VALUES (?, ?)',
      [path, fromByteArray(bytes)],
    );
    this.addChunk(path, new Uint8Array(bytes));
  }

  async appendRange(path: string, source: FileRange): Promise<number> {
    const bytes = await this.read(source.path, source.offset, source.length);
    await this.append(path, bytes);
    return bytes.length;
  }

  async read(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    return this.getContent(path).slice(offset, offset + length);
  }

  async getSize(path: string): Promise<number | null> {
    return (
      this.chunksByPath
        .get(path)
        ?.reduce((size, chunk) => size + chunk.length, 0) ?? null
    );
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(this.getContent(path)));
  }

  async list(directory: string): Promise<string[]> {
    return this.listTree(directory)
      .map(path => path.slice(directory.length + 1))
      .filter(name => !name.includes('/'));
  }

  async move(fromPath: string, toPath: string): Promise<void> {
    const content = this.getContent(fromPath);
    await this.remove(toPath);
    await this.connection.query('UPDATE chunks SET path = ? WHERE path = ?', [
      toPath,
      fromPath,
    ]);
    this.chunksByPath.delete(fromPath);
    this.addChunk(toPath, content);
  }

  async remove(path: string): Promise<void> {
    await this.connection.query(
      'DELETE FROM chunks WHERE path = ? OR instr(path, ?) = 1',
      [path, `${path}/`],
    );
    [path, ...this.listTree(path)].forEach(filePath =>
      this.chunksByPath.delete(filePath),
    );
  }

  private addChunk(path: string, chunk: Uint8Array): void {
    this.chunksByPath.set(path, [
      ...(this.chunksByPath.get(path) ?? []),
      chunk,
    ]);
  }

  /** Joins the chunks once, so that further reads copy only their own range. */
  private getContent(path: string): Uint8Array {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`File does not exist: ${path}`);
    }
    const content = chunks.length === 1 ? chunks[0] : concatBytes(...chunks);
    this.chunksByPath.set(path, [content]);
    return content;
  }

  private listTree(directory: string): string[] {
    return [...this.chunksByPath.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  private assertSpace(path: string): void {
    if (this.isDiskFull) {
      throw new DiskFullError(`No space left for ${path}`);
    }
  }
}
