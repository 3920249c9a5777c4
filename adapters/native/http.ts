import BlobUtil, {type FetchBlobResponse} from 'react-native-blob-util';

import type {Listener} from '../../models/emitter';
import type {HttpAdapter} from '../http';
import {writeToPath} from './filePaths';

export const MAX_REDIRECT_COUNT = 5;
export const MAX_TEXT_BYTES = 1024 * 1024;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const PROGRESS_INTERVAL_MS = 100;

interface RequestOptions {
  signal: AbortSignal;
  /** An absolute path for the body; without it the body stays in memory. */
  path?: string;
  maxBytes?: number;
  onProgress?: Listener<number>;
}

function isUrlAllowed(url: string): boolean {
  return /^https:\/\/[^\s/]\S*$/.test(url);
}

async function sendRequest(
  url: string,
  {signal, path, maxBytes = Infinity, onProgress}: RequestOptions,
): Promise<FetchBlobResponse> {
  if (!isUrlAllowed(url)) {
    throw new Error(`url is not HTTPS: ${url}`);
  }
  if (signal.aborted) {
    throw new Error(`Request aborted: ${url}`);
  }
  const task = BlobUtil.config({
    followRedirect: false,
    // Android tests for the key, not for its value.
    ...(path && {path}),
  }).fetch('GET', url, {'Cache-Control': 'no-cache'});
  const cancelTask = (): unknown => task.cancel();
  task.progress({interval: PROGRESS_INTERVAL_MS}, byteCount =>
    byteCount > maxBytes ? cancelTask() : onProgress?.(byteCount),
  );
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

function getRedirectLocation(response: FetchBlobResponse): string | null {
  const {status, headers} = response.info();
  // Header names keep the server's case.
  const name = Object.keys(headers).find(key => /^location$/i.test(key));
  return name && REDIRECT_STATUSES.includes(status) ? headers[name] : null;
}

/** The library would follow a redirect to plain HTTP, so each one is checked here before it is requested. */
async function followRedirects(
  firstUrl: string,
  options: RequestOptions,
): Promise<FetchBlobResponse> {
  let url = firstUrl;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await sendRequest(url, options);
    const location = getRedirectLocation(response);
    if (!location) {
      return response;
    }
    url = new URL(location, url).href;
  }
  throw new Error(`More than ${MAX_REDIRECT_COUNT} redirects: ${firstUrl}`);
}

export const httpAdapter: HttpAdapter = {
  isUrlAllowed,

  getText: async (url, signal) => {
    const response = await followRedirects(url, {
      signal,
      maxBytes: MAX_TEXT_BYTES,
    });
    return {status: response.info().status, body: await response.text()};
  },

  download: (url, path, options) =>
    writeToPath(path, async absolutePath => {
      const response = await followRedirects(url, {
        ...options,
        path: absolutePath,
      });
      return {status: response.info().status};
    }),
};
