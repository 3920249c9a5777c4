import {Task} from '../../../../services/common/Task';
import {parseFiles} from '../../../../services/transfer/import/parseFile';
import {openSourceFile} from '../../../../services/transfer/import/sourceFile';
import {toBytes} from '../support';

/** `contents` maps each file's name to its text or bytes. */
export async function parseNamedFiles(contents) {
  const files = {
    getSize: async name => toBytes(contents[name]).length,
    read: async (name, offset, length) =>
      toBytes(contents[name]).slice(offset, offset + length),
  };
  const sources = Object.keys(contents).map(name =>
    openSourceFile(files, name),
  );
  return parseFiles(await Promise.all(sources), new Task());
}

export async function listFrames({echoLog}) {
  const frames = [];
  await echoLog?.readFrames(new Task(), async batch => frames.push(...batch));
  return frames;
}

/** The only track of a log, with the frames that would be stored. */
export async function parseLog(bytes) {
  const {tracks, skipped} = await parseNamedFiles({log: bytes});
  return {...tracks[0], skipped, frames: await listFrames(tracks[0])};
}

/** The largest distance between a frame's depth and the start of the bottom in its generated echo. */
export function getMaxBottomErrorM(frames) {
  const errorsM = frames.map(({echo, rangeM, depthM}) => {
    const bottomIndex = echo.findIndex(value => value > 185);
    return Math.abs((bottomIndex * rangeM) / echo.length - depthM);
  });
  return Math.max(...errorsM);
}

export const MISSION = `QGC WPL 110
0\t1\t0\t16\t0\t0\t0\t0\t52.1000\t5.2000\t0\t1
1\t0\t3\t16\t0\t0\t0\t0\t52.1001\t5.2001\t0\t1
2\t0\t3\t183\t9\t1900\t0\t0\t0\t0\t0\t1
3\t0\t3\t19\t5\t0\t0\t0\t52.1002\t5.2002\t0\t1
4\t0\t3\t201\t0\t0\t0\t0\t52.2000\t5.3000\t0\t1
`;
