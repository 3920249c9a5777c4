import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

export async function withTemporaryDirectory(
  work: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'leadline-'));
  try {
    await work(directory);
  } finally {
    await fs.rm(directory, {recursive: true, force: true});
  }
}
