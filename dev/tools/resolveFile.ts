import fs from 'node:fs';
import path from 'node:path';

/** The absolute path of a command-line argument; throws unless it is a file. */
export function resolveFile(argument: string): string {
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!fs.statSync(filePath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`No such file: ${filePath}`);
  }
  return filePath;
}
