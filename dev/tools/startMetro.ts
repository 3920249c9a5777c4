import {type ChildProcess, spawn} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

const DEV_DIRECTORY = path.dirname(__dirname);
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

export interface MetroServer {
  url: string;
  process: ChildProcess;
}

/** Serves the dev entry on loopback, and resolves when the server answers. */
export async function startMetro(
  port: number,
  stdio: 'inherit' | 'ignore',
  expoFlags: string[] = [],
): Promise<MetroServer> {
  fs.copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(DEV_DIRECTORY, 'public/canvaskit.wasm'),
  );
  const metro = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--localhost',
      '--port',
      String(port),
      ...expoFlags,
    ],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', stdio, 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
  process.on('exit', () => metro.kill());

  const url = `http://localhost:${port}`;
  for (
    let waitedMs = 0;
    waitedMs < START_TIMEOUT_MS && metro.exitCode === null;
    waitedMs += POLL_INTERVAL_MS
  ) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) {
      return {url, process: metro};
    }
    await sleep(POLL_INTERVAL_MS);
  }
  metro.kill();
  throw new Error(`Metro did not start on port ${port}`);
}
