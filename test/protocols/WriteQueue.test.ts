import {WriteQueue} from '../../protocols/WriteQueue';
import {createManualTransport} from './createManualTransport';

const toBytes = value => Uint8Array.of(value);
let transport;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  transport = createManualTransport();
  queue = new WriteQueue(transport);
});

test('keeps one write in flight', async () => {
  [1, 2, 3].forEach(value => queue.write(toBytes(value)));
  await transport.finishWrites(1);
  expect(transport.written).toEqual([1, 2]);
});

test('writes an urgent message before everything queued', async () => {
  queue.write(toBytes(1));
  queue.write(toBytes(2));
  queue.writeLatest(toBytes(3));
  queue.write(toBytes(9), {isUrgent: true});
  await transport.finishWrites();
  expect(transport.written).toEqual([1, 9, 3, 2]);
});

test('writes only the newest latest value and resolves those it replaced', async () => {
  const writes = [1, 2, 3, 4].map(value => queue.writeLatest(toBytes(value)));
  await transport.finishWrites();
  await Promise.all(writes);
  expect(transport.written).toEqual([1, 4]);
});

test('alternates latest values with ordered writes', async () => {
  [1, 2, 3].forEach(value => queue.write(toBytes(value)));
  for (const value of [10, 11, 12, 13]) {
    queue.writeLatest(toBytes(value));
    await transport.finishWrites(1);
  }
  expect(transport.written).toEqual([1, 10, 2, 12, 3]);
});

test('skips a write that was cancelled while queued', async () => {
  queue.write(toBytes(1));
  queue.write(toBytes(2), {isCancelled: () => true});
  queue.write(toBytes(3));
  await transport.finishWrites();
  expect(transport.written).toEqual([1, 3]);
});

test('rejects a failed write and continues', async () => {
  const failedWrite = queue.write(toBytes(1));
  queue.write(toBytes(2));
  transport.failWrite();
  await expect(failedWrite).rejects.toMatchObject({failure: 'disconnected'});
  expect(transport.written).toEqual([1, 2]);
});

describe('close', () => {
  let results;

  beforeEach(async () => {
    const writes = [
      queue.write(toBytes(1)),
      queue.write(toBytes(2), {isUrgent: true}),
      queue.writeLatest(toBytes(3)),
      queue.write(toBytes(4)),
    ];
    queue.close();
    results = await Promise.allSettled([...writes, queue.write(toBytes(5))]);
    await transport.finishWrites();
  });

  test('rejects active, queued and later writes', () => {
    expect(results.map(({reason}) => reason.failure)).toEqual(
      Array(5).fill('disconnected'),
    );
  });

  test('writes nothing more', () => {
    expect(transport.written).toEqual([1]);
  });
});
