import {once} from 'node:events';
import net from 'node:net';

import {startMetro} from '../tools/startMetro';
import {launchBrowser} from './launchBrowser';
import {PreviewPage} from './PreviewPage';

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `task` with `PREVIEW_URL` set: to the server that it already names, or to one started for the task. */
export async function withPreviewServer<Result>(
  task: () => Promise<Result>,
  {isProduction = false} = {},
): Promise<Result> {
  if (process.env.PREVIEW_URL) {
    return task();
  }
  const metro = await startMetro(
    await findFreePort(),
    'ignore',
    isProduction ? ['--no-dev'] : [],
  );
  process.env.PREVIEW_URL = metro.url;
  try {
    // The first load bundles the app; later ones are fast.
    const browser = await launchBrowser();
    await PreviewPage.open(browser).finally(() => browser.close());
    return await task();
  } finally {
    metro.process.kill();
  }
}
