/** @jest-environment node */
import './fakes/mockFileLibraries';

import fs from 'node:fs';

import BlobUtil from 'react-native-blob-util';

import {fileAdapter} from '../../../adapters/native/files';
import {
  httpAdapter,
  MAX_REDIRECT_COUNT,
  MAX_TEXT_BYTES,
} from '../../../adapters/native/http';

const FIRST_URL = 'https://updates.example/firmware/BB-2';
const {signal} = new AbortController();

/** Answers from `responses` without a network, and returns the requested URLs. A URL with no response never completes. */
function serveResponses(responses) {
  const requestedUrls = [];
  BlobUtil.config.mockImplementation(config => ({
    fetch: (_, url) => {
      expect(config.followRedirect).toBe(false);
      requestedUrls.push(url);
      let reportProgress;
      let rejectTask;
      const task = new Promise((resolve, reject) => {
        rejectTask = reject;
        setTimeout(() => {
          if (responses[url]) {
            const {status = 200, headers = {}, body = ''} = responses[url];
            reportProgress(body.length, -1);
            if ('path' in config) {
              fs.writeFileSync(config.path, body);
            }
            resolve({info: () => ({status, headers}), text: () => body});
          }
        });
      });
      return Object.assign(task, {
        progress: (_, listener) => (reportProgress = listener),
        cancel: () => rejectTask(new Error('canceled')),
      });
    },
  }));
  return requestedUrls;
}

test.each([
  'http://updates.example/a',
  'file:///data/a',
  'https://',
  ' https://updates.example',
  'content://a',
])('%s is refused without a request', async url => {
  const requestedUrls = serveResponses({});
  await expect(httpAdapter.getText(url, signal)).rejects.toThrow('not HTTPS');
  expect(requestedUrls).toEqual([]);
});

test('an error status resolves', async () => {
  serveResponses({[FIRST_URL]: {status: 404, body: 'missing'}});
  expect(await httpAdapter.getText(FIRST_URL, signal)).toEqual({
    status: 404,
    body: 'missing',
  });
});

test.each([
  ['Location', 'https://updates.example/v2'],
  ['location', '/v2'],
])('a redirect with %s: %s is followed', async (name, location) => {
  serveResponses({
    [FIRST_URL]: {status: 302, headers: {[name]: location}},
    'https://updates.example/v2': {body: 'record'},
  });
  expect(await httpAdapter.getText(FIRST_URL, signal)).toEqual({
    status: 200,
    body: 'record',
  });
});

test('a redirect to plain HTTP is never requested', async () => {
  const requestedUrls = serveResponses({
    [FIRST_URL]: {status: 301, headers: {Location: 'http://updates.example/a'}},
  });
  await expect(
    httpAdapter.download(FIRST_URL, 'firmware/a', {
      signal,
      onProgress: jest.fn(),
    }),
  ).rejects.toThrow('not HTTPS');
  expect(requestedUrls).toEqual([FIRST_URL]);
});

test('a redirect loop ends', async () => {
  const requestedUrls = serveResponses({
    [FIRST_URL]: {status: 307, headers: {Location: FIRST_URL}},
  });
  await expect(httpAdapter.getText(FIRST_URL, signal)).rejects.toThrow(
    'redirects',
  );
  expect(requestedUrls).toHaveLength(MAX_REDIRECT_COUNT + 1);
});

test('an oversized text is cancelled', async () => {
  serveResponses({[FIRST_URL]: {body: 'x'.repeat(MAX_TEXT_BYTES + 1)}});
  await expect(httpAdapter.getText(FIRST_URL, signal)).rejects.toThrow(
    'canceled',
  );
});

describe('a download', () => {
  let onProgress;

  beforeEach(async () => {
    serveResponses({[FIRST_URL]: {body: 'image'}});
    onProgress = jest.fn();
    await httpAdapter.download(FIRST_URL, 'firmware/a', {signal, onProgress});
  });

  test('is saved at its path', async () => {
    expect(await fileAdapter.getSize('firmware/a')).toBe(5);
  });

  test('reports its progress', () => {
    expect(onProgress.mock.calls).toEqual([[5]]);
  });
});

test('aborting cancels a stalled request', async () => {
  serveResponses({});
  const controller = new AbortController();
  const request = httpAdapter.getText(FIRST_URL, controller.signal);
  controller.abort();
  await expect(request).rejects.toThrow('canceled');
});

test('an aborted signal starts no request', async () => {
  const requestedUrls = serveResponses({});
  const controller = new AbortController();
  controller.abort();
  await expect(
    httpAdapter.getText(FIRST_URL, controller.signal),
  ).rejects.toThrow('aborted');
  expect(requestedUrls).toEqual([]);
});
