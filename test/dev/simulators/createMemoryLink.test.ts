import {createMemoryLink} from '../../../dev/simulators/transport/createMemoryLink';
import {advanceTime} from '../../support/fakeTimers';
import {setUpSimulation} from './setUpSimulation';

const fixture = setUpSimulation();
let link;
let chunkSizes;

beforeEach(() => {
  const profile = {maxChunkBytes: 20, bytesPerS: 10_000, rssi: null};
  link = createMemoryLink(profile, fixture.simulation);
  chunkSizes = [];
  link.deviceEnd.onData(chunk => chunkSizes.push(chunk.length));
});

test('splits a write to the payload size', async () => {
  await link.appEnd.write(new Uint8Array(45));
  expect(chunkSizes).toEqual([20, 20, 5]);
});

test('a long write takes the time that the bandwidth requires', async () => {
  link.appEnd.write(new Uint8Array(10_000));
  await advanceTime(900);
  expect(chunkSizes).toHaveLength(0);
  await advanceTime(100);
  expect(chunkSizes).toHaveLength(500);
});

test('a short write just before close still arrives, as on a socket', () => {
  link.appEnd.write(new Uint8Array(5));
  link.appEnd.close();
  expect(chunkSizes).toEqual([5]);
});

describe('close during a write', () => {
  let write;

  beforeEach(async () => {
    write = link.appEnd.write(new Uint8Array(10_000));
    await advanceTime(100);
    link.deviceEnd.close();
  });

  test('rejects the write', async () => {
    await expect(write).rejects.toThrow('closed');
  });

  test('leaves no timer', async () => {
    await write.catch(() => {});
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('close notifies only the other end', () => {
  const notifiedEnds = [];
  link.appEnd.onClose(() => notifiedEnds.push('app'));
  link.deviceEnd.onClose(() => notifiedEnds.push('device'));
  link.appEnd.close();
  expect(notifiedEnds).toEqual(['device']);
});
