import {createFirmwareImage} from '../../dev/firmwareServer/firmwareRelease';
import {startFirmwareServer} from '../../dev/firmwareServer/startFirmwareServer';
import {nodeFetch} from '../support/nodeFetch';

let server;

beforeEach(async () => {
  server = await startFirmwareServer(0, createFirmwareImage(10_000));
});
afterEach(() => server.close());

it('serves a record for the requested model to any origin', async () => {
  const response = await nodeFetch(`${server.origin}/firmware/BB-2%20Lite`);

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  expect(await response.json()).toMatchObject({
    model: 'BB-2 Lite',
    sizeBytes: 10_000,
  });
});

it('changes its mode on request', async () => {
  await nodeFetch(`${server.origin}/mode/error`, {method: 'POST'});

  expect((await nodeFetch(`${server.origin}/image`)).status).toBe(503);
});

it('serves the whole image in the slow mode', async () => {
  server.setMode('slow');
  const response = await nodeFetch(`${server.origin}/image`);

  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([
    ...server.image,
  ]);
});
