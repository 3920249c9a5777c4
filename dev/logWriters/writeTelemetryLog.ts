import {concatenateBytes} from '../../models/concatenateBytes';
import {MavlinkEncoder} from '../../protocols/mavlink/codec';
import {COORDINATE_SCALE, GPS_FIX_3D} from '../../protocols/mavlink/constants';
import type {OutgoingMessage} from '../../protocols/mavlink/messages';
import {LOG_START_MS, type LoggedPing} from './createPings';

/** A `.tlog` with a fix, a position and a depth message for each ping. */
export function writeTelemetryLog(pings: LoggedPing[]): Uint8Array {
  const encoder = new MavlinkEncoder({systemId: 1, componentId: 1});
  const records = pings.flatMap(({offsetMs, position, depthM, tempC}) => {
    // Without a fix, the boat still sends its estimate.
    const {lat, lon} = position ?? {lat: 52, lon: 13};
    const messages: OutgoingMessage[] = [
      {name: 'GPS_RAW_INT', fixType: position ? GPS_FIX_3D : 1},
      {
        name: 'GLOBAL_POSITION_INT',
        lat: Math.round(lat * COORDINATE_SCALE),
        lon: Math.round(lon * COORDINATE_SCALE),
      },
      {name: 'WATER_DEPTH', healthy: 1, distance: depthM, temperature: tempC},
    ];
    const timestamp = new Uint8Array(8);
    new DataView(timestamp.buffer).setBigUint64(
      0,
      BigInt((LOG_START_MS + offsetMs) * 1000),
    );
    return messages.flatMap(message => [timestamp, encoder.encode(message)]);
  });
  return concatenateBytes(records);
}
