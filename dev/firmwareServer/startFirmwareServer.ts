import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import querystring from 'node:querystring';

import {createFirmwareImage, createFirmwareInfo} from './firmwareRelease';
import {
  FIRMWARE_SERVER_MODES,
  getFirmwareUrlTemplate,
  type FirmwareServerMode,
} from './firmwareServerApi';

const LOOPBACK_HOST = '127.0.0.1';
const SLOW_CHUNK_BYTES = 8 * 1024;
const SLOW_INTERVAL_MS = 250;

export interface FirmwareServer {
  origin: string;
  urlTemplate: string;
  image: Uint8Array;
  setMode(mode: FirmwareServerMode): void;
  close(): Promise<void>;
}

function sendSlowly(response: http.ServerResponse, image: Uint8Array): void {
  let offset = 0;
  const timer = setInterval(() => {
    response.write(image.subarray(offset, offset + SLOW_CHUNK_BYTES));
    offset += SLOW_CHUNK_BYTES;
    if (offset >= image.length) {
      clearInterval(timer);
      response.end();
    }
  }, SLOW_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}

function sendImage(
  response: http.ServerResponse,
  image: Uint8Array,
  mode: FirmwareServerMode,
): void {
  response.writeHead(200, {
    'Content-Type': 'application/octet-stream',
    'Content-Length': image.length,
  });
  if (mode === 'slow') {
    sendSlowly(response, image);
  } else if (mode === 'stalled') {
    response.write(image.subarray(0, image.length / 2));
  } else if (mode === 'corrupt') {
    response.end(image.map((byte, index) => (index === 1 ? ~byte : byte)));
  } else {
    response.end(image);
  }
}

/** Serves `GET /firmware/MODEL`, `GET /image` and `POST /mode/MODE` on loopback. Port 0 is any free port. */
export async function startFirmwareServer(
  port = 0,
  image = createFirmwareImage(),
): Promise<FirmwareServer> {
  let mode: FirmwareServerMode = 'matching';

  const server = http.createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-store');
    const [, resource, parameter] = (request.url ?? '').split('/');
    const nextMode = FIRMWARE_SERVER_MODES.find(name => name === parameter);

    if (request.method === 'POST' && resource === 'mode' && nextMode) {
      mode = nextMode;
      response.writeHead(204).end();
    } else if (mode === 'error') {
      response.writeHead(503).end();
    } else if (resource === 'firmware' && parameter) {
      const model = querystring.unescape(parameter);
      const imageUrl = `http://${request.headers.host}/image`;
      response.writeHead(200, {'Content-Type': 'application/json'});
      response.end(JSON.stringify(createFirmwareInfo(model, image, imageUrl)));
    } else if (resource === 'image') {
      sendImage(response, image, mode);
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    urlTemplate: getFirmwareUrlTemplate(origin),
    image,
    setMode: nextMode => {
      mode = nextMode;
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
