import {concatBytes} from '@noble/hashes/utils.js';

import type {DownloadOptions, HttpAdapter} from '../../adapters/http';
import type {FileAdapter} from '../../adapters/storage';
import {throwIfAborted} from '../../models/cancellation';

const LOOPBACK_URL_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+\//;

async function readBody(
  response: Response,
  {onProgress, signal}: DownloadOptions,
): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (
    let result = await reader?.read();
    result?.value;
    result = await reader?.read()
  ) {
    chunks.push(result.value);
    byteCount += result.value.length;
    onProgress(byteCount);
    // A body that was received whole never settles another read after an abort.
    throwIfAborted(signal);
  }
  return concatBytes(...chunks);
}

/** Reaches only servers on loopback, such as the firmware server. */
export function createHttpAdapter(
  files: FileAdapter,
  fetchUrl: typeof fetch = fetch,
): HttpAdapter {
  const isUrlAllowed = (url: string): boolean => LOOPBACK_URL_PATTERN.test(url);

  function sendRequest(url: string, signal: AbortSignal): Promise<Response> {
    return isUrlAllowed(url)
      ? fetchUrl(url, {signal, redirect: 'error'})
      : Promise.reject(new Error(`url is not on loopback: ${url}`));
  }

  return {
    isUrlAllowed,
    getText: async (url, signal) => {
      const response = await sendRequest(url, signal);
      return {status: response.status, body: await response.text()};
    },
    download: async (url, path, options) => {
      const response = await sendRequest(url, options.signal);
      await files.write(path, await readBody(response, options));
      return {status: response.status};
    },
  };
}
