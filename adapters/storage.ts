export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if any. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteAdapter {
  open(name: string): Promise<SqlConnection>;
}

export class DiskFullError extends Error {}

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

/**
 * Paths are relative to the app's data directory and use `/`.
 * Writes create parent directories and reject with `DiskFullError` when storage is exhausted.
 * Bytes move on the JavaScript thread, so read, write or copy at most about a megabyte per call.
 */
export interface FileAdapter {
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. Call it serially per file. The phone converts `bytes` to base64, at about 0.1 s per MB. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** As `append`, but without conversion, for imports and exports. */
  appendBulk(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends a part of another file without conversion. Returns the byte count, which is short at the end of `source`. */
  appendRange(path: string, source: FileRange): Promise<number>;
  /** Returns fewer than `length` bytes at the end of the file. Rejects when the file is missing. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Null when the file is missing. */
  getSize(path: string): Promise<number | null>;
  /** Lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Names of the files directly in `directory`; empty when it is missing. */
  list(directory: string): Promise<string[]>;
  /** Moves a file, replacing `toPath`. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  remove(path: string): Promise<void>;
}

export interface KeyValueAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}
