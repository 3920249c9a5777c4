import {FIRMWARE_SERVER_PORT} from '../firmwareServer/firmwareServerApi';
import {startFirmwareServer} from '../firmwareServer/startFirmwareServer';
import {startMetro} from './startMetro';

const METRO_PORT = Number(process.env.PREVIEW_PORT || 8081);

async function startDev(): Promise<void> {
  await startFirmwareServer(FIRMWARE_SERVER_PORT);
  const metro = await startMetro(METRO_PORT, 'inherit');
  metro.process.on('exit', exitCode => process.exit(exitCode ?? 0));
  // Exiting, rather than dying of the signal, also stops Metro.
  process.on('SIGINT', () => process.exit(0));
  process.on('SIGTERM', () => process.exit(0));
  console.log(
    `\nLeadline preview: ${metro.url}\nThe first load bundles the app and takes about a minute.\n`,
  );
}

startDev();
