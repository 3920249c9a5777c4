import {strToU8} from 'fflate';

import {createEcho, LOG_START_MS, type LoggedPing} from './createPings';

const PINGS_PER_FIX = 10;

/** The two files of Deeper's "Scan data" export, by name. */
export function writeDeeperScan(
  pings: LoggedPing[],
  {samplesPerMetre = 98, maxIntensity = 4096} = {},
): Record<'bathymetry.csv' | 'sonar.csv', Uint8Array> {
  const soundings = pings.map(({offsetMs, position, depthM, tempC}, index) => {
    const hasFix = index % PINGS_PER_FIX === 0 || index === pings.length - 1;
    const cells = position && hasFix ? [position.lat, position.lon] : ['', ''];
    return [...cells, depthM.toFixed(3), tempC, LOG_START_MS + offsetMs].join();
  });
  const echoes = pings.map(({offsetMs, depthM}) => {
    const sampleCount = Math.round(Math.ceil(depthM * 2) * samplesPerMetre);
    const samples = createEcho(sampleCount, depthM * samplesPerMetre).map(
      value => Math.round(value * maxIntensity),
    );
    return [LOG_START_MS + offsetMs, ...samples].join();
  });
  const header = 'latitude,longtitude,depth,temperature,time';
  return {
    'bathymetry.csv': strToU8([header, ...soundings].join('\r\n')),
    'sonar.csv': strToU8(echoes.join('\r\n')),
  };
}
