import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, concatBytes} from '@noble/hashes/utils.js';

import {
  DiskFullError,
  type FileAdapter,
  type FileRange,
} from '../../adapters/storage';

export class MemoryFileAdapter implements FileAdapter {
  /** While true, every write fails as on a full disk. */
  isDiskFull = false;
  private readonly chunksByPath = new Map<string, Uint8Array[]>();

  async write(path: string, bytes: Uint8Array): Promise<void> {
    this.assertSpace(path);
    await this.remove(path);
    await this.append(path, bytes);
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    this.assertSpace(path);
    this.addChunk(path, new Uint8Array(bytes));
  }

  appendBulk(path: string, bytes: Uint8Array): Promise<void> {
    return this.append(path, bytes);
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
    this.chunksByPath.delete(fromPath);
    this.addChunk(toPath, content);
  }

  async remove(path: string): Promise<void> {
    [path, ...this.listTree(path)].forEach(filePath =>
      this.chunksByPath.delete(filePath),
    );
  }

  protected addChunk(path: string, chunk: Uint8Array): void {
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
