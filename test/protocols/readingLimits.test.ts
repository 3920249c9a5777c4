import {strToU8} from 'fflate';

import {formatSentence} from '../../protocols/nmea/sentence';
import {createFrame} from '../support/createFrames';
import {advanceTime} from '../support/fakeTimers';
import {setUpHardware} from './setUpHardware';

const fixture = setUpHardware();

async function receiveFrame(fields) {
  const {device, frames} = await fixture.connectDevice('wifiSonar');
  device.sonar.stop();
  device.sonar.sendFrame(createFrame(fields));
  await advanceTime(100);
  return frames.at(-1);
}

async function receiveSentences(...bodies) {
  const sounder = await fixture.connect('nmeaSounder');
  sounder.device.isAutomatic = false;
  sounder.device.write(strToU8(bodies.map(formatSentence).join('')));
  await advanceTime(0);
  return sounder;
}

describe('a Leadline device', () => {
  test.each([
    ['depthM', 4_294_967],
    ['depthM', 0],
    ['tempC', -127],
    ['tempC', 85],
  ])('that sends %s %d gives null', async (field, value) => {
    expect((await receiveFrame({[field]: value}))[field]).toBeNull();
  });

  test('that sends an impossible range gives a depth without an echo', async () => {
    expect(await receiveFrame({rangeM: 4_294_967})).toMatchObject({
      depthM: 3,
      rangeM: 0,
      echo: {length: 0},
    });
  });

  test('that sends a fish at an impossible depth gives only the others', async () => {
    const fish = [2, 4_294_967].map(depthM => ({depthM, size: 1}));
    expect((await receiveFrame({fish})).fish).toEqual([fish[0]]);
  });

  test('that sends an impossible level for one pack keeps the other', async () => {
    const {device, statuses} = await fixture.connectDevice('fullBoat');
    device.setBattery([12, 65.5], [127, 80]);
    await advanceTime(1100);
    expect(statuses.at(-1)).toMatchObject({
      batteryV: [12, null],
      batteryPct: [null, 80],
    });
  });
});

test('an ArduPilot battery at 127% has no percentage', async () => {
  const boat = await fixture.connect('ardupilotBoat');
  boat.device.rover.batteryPct[0] = 127;
  await advanceTime(3000);
  expect(boat.status.batteryPct[0]).toBeNull();
});

describe('an NMEA sounder', () => {
  test('that sends an impossible depth gives a frame without one', async () => {
    const {frames} = await receiveSentences('SDDPT,4294967.0,');
    expect(frames.at(-1).depthM).toBeNull();
  });

  test('that sends an impossible speed and course gives neither', async () => {
    const {status} = await receiveSentences(
      'GPRMC,120000,A,5226.280,N,01338.880,E,999.9,720.0,010524,,',
    );
    expect(status).toMatchObject({
      lat: 52.438,
      speedMps: null,
      headingDeg: null,
    });
  });
});
