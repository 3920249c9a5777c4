import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {LEADLINE_SONAR_ENDPOINT} from '../../protocols/leadline/endpoints';
import {createSimulation} from '../simulators/createSimulation';
import {parseRecording} from '../simulators/parseRecording';
import {LOOPBACK_HOST, serveTcp} from '../simulators/transport/serveOnLoopback';
import {resolveFile} from './resolveFile';

const USAGE =
  'Usage: npm run serve-sonar -- [--port PORT] [--speed FACTOR] [--recording NAME]\n' +
  'NAME is the path of NAME.csv and NAME.u8 without the extension.';

const OPTIONS_SCHEMA = z.object({
  port: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(LEADLINE_SONAR_ENDPOINT.port),
  speed: z.coerce.number().positive().max(1000).default(1),
  recording: z.string().optional(),
});

function parseOptions(): z.infer<typeof OPTIONS_SCHEMA> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string'},
      speed: {type: 'string'},
      recording: {type: 'string'},
    },
  });
  const result = OPTIONS_SCHEMA.safeParse(values);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

async function serveSonar(): Promise<void> {
  const {port, speed, recording} = parseOptions();
  const {clock, devices} = createSimulation();
  clock.timeScale = speed;
  if (recording) {
    const csvText = await readFile(resolveFile(`${recording}.csv`), 'utf8');
    const echoBytes = await readFile(resolveFile(`${recording}.u8`));
    devices.wifiSonar.sonar.loadRecording(parseRecording(csvText, echoBytes));
  }
  const server = await serveTcp(devices.wifiSonar, port);
  console.log(`Sonar listening on ${LOOPBACK_HOST}:${server.port}`);
}

serveSonar().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
