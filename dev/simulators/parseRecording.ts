import Papa from 'papaparse';
import type {SonarFrame} from '../../models/sonarFrame';

const SAMPLE_COUNT = 480;

interface RecordingRow {
  time_ms: number;
  depth_m: number | null;
  range_m: number;
  temperature_c: number | null;
  lat: number | null;
  lon: number | null;
}

/** Reads an echo recording: a CSV row per ping, and a row-major matrix of 480 samples per ping. */
export function parseRecording(
  csvText: string,
  echoBytes: Uint8Array,
): SonarFrame[] {
  const {data: rows} = Papa.parse<RecordingRow>(csvText, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  if (echoBytes.length !== rows.length * SAMPLE_COUNT) {
    throw new Error(
      `Expected ${rows.length * SAMPLE_COUNT} echo bytes for ${rows.length} rows, received ${echoBytes.length}`,
    );
  }
  return rows.map((row, index) => {
    if (!Number.isFinite(row.time_ms) || !Number.isFinite(row.range_m)) {
      throw new Error(`Row ${index + 1} needs numeric time_ms and range_m`);
    }
    const start = index * SAMPLE_COUNT;
    return {
      t: row.time_ms,
      depthM: row.depth_m ?? null,
      tempC: row.temperature_c ?? null,
      echo: new Uint8Array(echoBytes.subarray(start, start + SAMPLE_COUNT)),
      rangeM: row.range_m,
      fish: [],
      lat: row.lat ?? null,
      lon: row.lon ?? null,
    };
  });
}
