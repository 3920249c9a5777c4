import path from 'node:path';

export function getRecordingPath(relativePath) {
  return path.join(process.env.RECORDINGS_DIRECTORY, relativePath);
}
