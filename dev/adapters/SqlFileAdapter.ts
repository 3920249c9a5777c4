import {fromByteArray, toByteArray} from 'base64-js';

import type {SqlConnection} from '../../adapters/storage';
import {MemoryFileAdapter} from './MemoryFileAdapter';

/**
 * Also stores the files as chunks in a database, which persists in a browser and on a phone alike.
 * Reads avoid the database, because in a browser each query waits for several frames.
 * The chunks are text: expo-sqlite's browser build returns blobs as views of memory that the next row overwrites.
 */
export class SqlFileAdapter extends MemoryFileAdapter {
  private constructor(private readonly connection: SqlConnection) {
    super();
  }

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

  override async append(path: string, bytes: Uint8Array): Promise<void> {
    await super.append(path, bytes);
    await this.connection.query(
      'INSERT INTO chunks (path, base64) VALUES (?, ?)',
      [path, fromByteArray(bytes)],
    );
  }

  override async move(fromPath: string, toPath: string): Promise<void> {
    await super.move(fromPath, toPath);
    await this.connection.query('UPDATE chunks SET path = ? WHERE path = ?', [
      toPath,
      fromPath,
    ]);
  }

  override async remove(path: string): Promise<void> {
    await super.remove(path);
    await this.connection.query(
      'DELETE FROM chunks WHERE path = ? OR instr(path, ?) = 1',
      [path, `${path}/`],
    );
  }
}
