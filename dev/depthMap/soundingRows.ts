import type {Position} from '../../models/position';
import {createSoundings, type Soundings} from '../../models/soundings';
import {parseLocalFile} from '../adapters/parseLocalFile';

/** One sounding; rows are easier to filter and slice than `Soundings`. */
export interface SoundingRow extends Position {
  depthM: number;
  timeMs?: number;
  hardness?: number;
}

export function toSoundings(rows: SoundingRow[]): Soundings {
  const soundings = createSoundings(rows.length);
  rows.forEach(({lat, lon, depthM, timeMs = 0, hardness = NaN}, index) => {
    soundings.lat[index] = lat;
    soundings.lon[index] = lon;
    soundings.depthM[index] = depthM;
    soundings.timeMs[index] = timeMs;
    soundings.hardness[index] = hardness;
  });
  return soundings;
}

/** Reads a file with the app's importer, which rejects with a `TransferError`. */
export async function readSoundingRows(
  filePath: string,
): Promise<SoundingRow[]> {
  const {tracks} = await parseLocalFile(filePath);
  return tracks.flatMap(({soundings: {count, lat, lon, depthM, timeMs}}) =>
    Array.from({length: count}, (_, index) => ({
      lat: lat[index],
      lon: lon[index],
      depthM: depthM[index],
      timeMs: timeMs[index],
    })),
  );
}
