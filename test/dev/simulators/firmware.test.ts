import {createHash} from 'node:crypto';
import {FIRMWARE_CHUNK_BYTES} from '../../../models/deviceCommand';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome, setUpSimulation} from './setUpSimulation';

const fixture = setUpSimulation();
const CHUNK_COUNT = 16;
const IMAGE = Uint8Array.from(
  {length: CHUNK_COUNT * FIRMWARE_CHUNK_BYTES - 5},
  (_, index) => (index * index) % 251,
);
const BEGIN_COMMAND = {
  type: 'firmwareBegin',
  version: '2.0.0',
  sizeBytes: IMAGE.length,
  sha256: createHash('sha256').update(IMAGE).digest('hex'),
};

/** Sends every chunk without waiting for acknowledgements. */
async function transferImage(link, image) {
  await link.send(BEGIN_COMMAND);
  await Promise.all(
    Array.from({length: CHUNK_COUNT}, (_, index) => {
      const offset = index * FIRMWARE_CHUNK_BYTES;
      const bytes = image.subarray(offset, offset + FIRMWARE_CHUNK_BYTES);
      return link.send({type: 'firmwareChunk', offset, bytes});
    }),
  );
  await link.send({type: 'firmwareCommit'});
}

async function installImage(link, image = IMAGE) {
  const outcome = getOutcome(transferImage(link, image));
  await advanceTime(6000);
  return outcome;
}

test('installs the image', async () => {
  const boat = await fixture.connectDevice('basicBoat');
  expect(await installImage(boat.link)).toBe('accepted');
  expect(boat.device.firmware.installedImage.bytes).toEqual(IMAGE);
});

test('restarts with the new version after an installation', async () => {
  const boat = await fixture.connectDevice('basicBoat');
  await installImage(boat.link);
  expect(boat.closeCount).toBe(1);
  const {info} = await fixture.connectDevice('basicBoat');
  expect(info.firmware).toBe('2.0.0');
});

test('a lost chunk acknowledgement does not fail the update', async () => {
  const {link, device} = await fixture.connectDevice('basicBoat');
  device.dropAcknowledgement('firmwareChunk');
  expect(await installImage(link)).toBe('accepted');
});

test('refuses an image whose hash differs', async () => {
  const {link, device, info} = await fixture.connectDevice('basicBoat');
  expect(await installImage(link, IMAGE.slice().reverse())).toBe(
    'invalidImage',
  );
  expect(device.info.firmware).toBe(info.firmware);
});

describe.each([0, CHUNK_COUNT / 2, CHUNK_COUNT - 1])(
  'a disconnect at chunk %i',
  chunkIndex => {
    let link;
    let device;
    let info;
    let retry;

    beforeEach(async () => {
      ({link, device, info} = await fixture.connectDevice('basicBoat'));
      device.disconnectOnCommand(
        ({offset}) => offset === chunkIndex * FIRMWARE_CHUNK_BYTES,
      );
      expect(await installImage(link)).toBe('disconnected');
      retry = await fixture.connectDevice('basicBoat');
    });

    test('keeps the previous version', () => {
      expect(retry.info.firmware).toBe(info.firmware);
    });

    test('allows a retry', async () => {
      expect(await installImage(retry.link)).toBe('accepted');
    });
  },
);

test('refuses to begin on a low battery', async () => {
  const {link} = await fixture.connectDevice('fullBoat');
  fixture.simulation.setFailure('lowBattery', true);
  expect(await getOutcome(link.send(BEGIN_COMMAND))).toBe('lowBattery');
});
