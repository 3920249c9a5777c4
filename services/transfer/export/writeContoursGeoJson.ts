import type {Position} from '../../../models/position';
import type {Task} from '../../common/Task';
import type {ContourPaths} from '../../depthMap/getContourPaths';
import type {TextFileWriter} from '../TextFileWriter';

const POINTS_PER_WRITE = 250;

/** Writes an RFC 7946 feature collection with one line string for each contour path. */
export async function writeContoursGeoJson(
  writer: TextFileWriter,
  contours: ContourPaths[],
  task: Task,
): Promise<void> {
  const lines = contours.flatMap(({depthM, paths}) =>
    paths.filter(path => path.length >= 2).map(path => ({depthM, path})),
  );
  const addProgress = task.trackProgress(lines.length);
  await writer.write('{"type":"FeatureCollection","features":[\n');
  for (const [index, {depthM, path}] of lines.entries()) {
    const properties = JSON.stringify({depth_m: Number(depthM.toFixed(3))});
    await writer.write(
      `${index > 0 ? ',\n' : ''}{"type":"Feature","properties":${properties},"geometry":{"type":"LineString","coordinates":[`,
    );
    await task.forEachBatch(
      path.length,
      (start, end) =>
        writer.write(
          (start > 0 ? ',' : '') +
            path.slice(start, end).map(formatPoint).join(),
        ),
      POINTS_PER_WRITE,
    );
    await writer.write(']}}');
    addProgress(1);
  }
  await writer.write('\n]}\n');
}

function formatPoint({lat, lon}: Position): string {
  return `[${lon.toFixed(7)},${lat.toFixed(7)}]`;
}
