import type {Listener, Unsubscribe} from '../models/emitter';

/** An open connection. Received data arrives in arbitrary chunks, except on UDP, where a chunk is one datagram. */
export interface ByteTransport {
  /** Resolves when the link has taken all of `bytes`; BLE splits them to its payload size. Call it serially. */
  write(bytes: Uint8Array): Promise<void>;
  onData(listener: Listener<Uint8Array>): Unsubscribe;
  /** Fires once when the peer or the link closes the connection or a write times out, and never for `close()`. */
  onClose(listener: Listener<void>): Unsubscribe;
  /** The latest signal strength in dBm, where the radio reports one. */
  getRssi(): number | null;
  close(): void;
}

export interface BleProfile {
  serviceUuid: string;
  writeUuid: string;
  notifyUuid: string;
  /** An encrypted characteristic; reading it makes the operating system pair. */
  pairingUuid?: string;
}

export interface BlePeripheral {
  peripheralId: string;
  name: string | null;
  rssi: number | null;
}

/** Both methods reject with a `ConnectionError`. */
export interface BleAdapter {
  /** Reports each advertisement of `serviceUuid`, and resolves when `signal` aborts. */
  scan(
    serviceUuid: string,
    listener: Listener<BlePeripheral>,
    signal: AbortSignal,
  ): Promise<void>;
  connect(peripheralId: string, profile: BleProfile): Promise<ByteTransport>;
}

export interface TcpAdapter {
  /** Rejects with a `ConnectionError`. */
  connect(host: string, port: number): Promise<ByteTransport>;
}

export interface UdpAdapter {
  /**
   * Binds `localPort` (default: any free port), or one of the next few while it is in use, and
   * exchanges datagrams with `host` only. Rejects with a `ConnectionError`.
   */
  connect(
    host: string,
    port: number,
    localPort?: number,
  ): Promise<ByteTransport>;
}
