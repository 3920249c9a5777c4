import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {addCleanup} from '../../support/cleanup';
import {Bridge} from './Bridge';
import {Observer, THROTTLE_RANGE_US} from './Observer';
import {LAUNCH_POSITION} from './positions';
import {SerialPort} from './SerialPort';
import {Sounder} from './Sounder';
import {waitUntil} from './waitUntil';

/** The app's heartbeats and timeouts run in real time, so only the first boot is faster. */
const BOOT_SPEEDUP = 10;

/** What a builder sets before the first launch. Every other parameter has ArduPilot's default. */
const HULL_PARAMETERS = {
  // Offsets and scales that differ from the factory's count as an accelerometer calibration.
  ...Object.fromEntries(
    ['INS_ACC', 'INS_ACC2'].flatMap(prefix =>
      ['X', 'Y', 'Z'].flatMap(axis => [
        [`${prefix}OFFS_${axis}`, 0.001],
        [`${prefix}SCAL_${axis}`, 1.001],
      ]),
    ),
  ),
  SERVO3_MIN: 1500 - THROTTLE_RANGE_US,
  SERVO3_MAX: 1500 + THROTTLE_RANGE_US,
  // Steering and speed tuning for this hull.
  ATC_STR_RAT_FF: 0.75,
  ATC_SPEED_P: 1,
  ATC_SPEED_I: 0.5,
  CRUISE_THROTTLE: 65,
  // These two only reduce the simulator's CPU and disk use.
  SIM_RATE_HZ: 200,
  LOG_BACKEND_TYPE: 0,
};

function requireIsolatedNetwork() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  if (
    !process.env.ARDUROVER_PATH ||
    addresses.some(({internal}) => !internal)
  ) {
    throw new Error(
      'The simulator listens on every interface; run it with `npm run test:ardupilot`',
    );
  }
}

async function createWorkingDirectory(parameters) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'leadline-'));
  addCleanup(() => fs.rm(directory, {recursive: true, force: true}));
  await fs.writeFile(
    path.join(directory, 'defaults.parm'),
    Object.entries(parameters)
      .map(([name, value]) => `${name} ${value}\n`)
      .join(''),
  );
  return directory;
}

async function openSerialPort() {
  const serialPort = await SerialPort.open();
  addCleanup(() => serialPort.close());
  return serialPort;
}

/** Boots a new ArduPilot motorboat, and resolves when it can navigate. */
export async function startSimulator({hasReceiver, parameters, log}) {
  requireIsolatedNetwork();
  const directory = await createWorkingDirectory({
    ...HULL_PARAMETERS,
    SIM_RC_FAIL: hasReceiver ? 0 : 1,
    ...parameters,
  });
  const telemetryPort = await openSerialPort();
  const observerPort = await openSerialPort();
  const observer = new Observer(observerPort, log);
  const bridge = new Bridge(telemetryPort);
  await bridge.listen();
  addCleanup(() => bridge.close());
  const sounder = new Sounder();
  await sounder.listen();
  addCleanup(() => sounder.close());

  const simulator = spawn(
    process.env.ARDUROVER_PATH,
    [
      '--model=motorboat',
      `--home=${LAUNCH_POSITION.lat},${LAUNCH_POSITION.lon},0,0`,
      '--defaults=defaults.parm',
      `--serial0=${telemetryPort.deviceString}`,
      `--serial1=${observerPort.deviceString}`,
      `--serial5=${sounder.deviceString}`,
    ],
    {cwd: directory, stdio: 'ignore'},
  );
  const exited = once(simulator, 'exit');
  const killSimulator = () => simulator.kill('SIGKILL');
  process.once('exit', killSimulator);
  addCleanup(async () => {
    process.off('exit', killSimulator);
    killSimulator();
    await exited;
  });

  // The command-line option would apply to a reboot too.
  await observer.setParameter('SIM_SPEEDUP', BOOT_SPEEDUP);
  await waitUntil(() => observer.hasPositionEstimate, 120_000);
  await observer.setParameter('SIM_SPEEDUP', 1);
  return {bridge, observer, sounder};
}
