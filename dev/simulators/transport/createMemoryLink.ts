import type {ByteTransport} from '../../../adapters/transport';
import {Emitter} from '../../../models/emitter';
import type {SimulationContext} from '../SimulatedDevice';
import {type LinkProfile, MemoryChannel} from './MemoryChannel';

export interface MemoryLink {
  appEnd: ByteTransport;
  deviceEnd: ByteTransport;
  /** Fires when the link closes for any reason. */
  closed: Emitter;
  /** Breaks the link, which both ends notice. */
  interrupt(): void;
}

/** Two connected transports that open no socket. */
export function createMemoryLink(
  profile: LinkProfile,
  context: SimulationContext,
): MemoryLink {
  const uplink = new MemoryChannel('uplink', profile, context);
  const downlink = new MemoryChannel('downlink', profile, context);
  const closedForApp = new Emitter();
  const closedForDevice = new Emitter();
  const closed = new Emitter();

  function closeLink(...notifiedEnds: Emitter[]): void {
    if (!uplink.isClosed) {
      uplink.close();
      downlink.close();
      [closed, ...notifiedEnds].forEach(emitter => emitter.emit());
    }
  }

  return {
    appEnd: {
      write: bytes => uplink.write(bytes),
      onData: downlink.received.subscribe,
      onClose: closedForApp.subscribe,
      getRssi: () => profile.rssi,
      close: () => {
        uplink.flush();
        closeLink(closedForDevice);
      },
    },
    deviceEnd: {
      write: bytes => downlink.write(bytes),
      onData: uplink.received.subscribe,
      onClose: closedForDevice.subscribe,
      getRssi: () => null,
      close: () => {
        downlink.flush();
        closeLink(closedForApp);
      },
    },
    closed,
    interrupt: () => closeLink(closedForDevice, closedForApp),
  };
}
