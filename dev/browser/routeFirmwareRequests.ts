import {FIRMWARE_SERVER_PORT} from '../firmwareServer/firmwareServerApi';
import {
  type FirmwareServer,
  startFirmwareServer,
} from '../firmwareServer/startFirmwareServer';
import type {PreviewPage} from './PreviewPage';

/** Gives `preview` a firmware server of its own until the page closes, so that its mode affects no other page. */
export async function routeFirmwareRequests({
  page,
}: PreviewPage): Promise<FirmwareServer> {
  const server = await startFirmwareServer();
  page.once('close', () => server.close());
  await page.route(
    url => url.port === String(FIRMWARE_SERVER_PORT),
    route => {
      const {pathname} = new URL(route.request().url());
      return route.continue({url: `${server.origin}${pathname}`});
    },
  );
  return server;
}
