import type {Listener} from '../models/emitter';

export interface DownloadOptions {
  onProgress: Listener<number>;
  signal: AbortSignal;
}

/** Both methods resolve for any HTTP status, and reject on a network failure or when `signal` aborts. */
export interface HttpAdapter {
  /** The phone's adapter allows only HTTPS, and its methods reject any other URL. */
  isUrlAllowed(url: string): boolean;
  getText(
    url: string,
    signal: AbortSignal,
  ): Promise<{status: number; body: string}>;
  /** Saves the body at a `FileAdapter` path; `onProgress` receives the byte count so far. */
  download(
    url: string,
    path: string,
    options: DownloadOptions,
  ): Promise<{status: number}>;
}
