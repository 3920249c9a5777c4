/** @jest-environment node */
import {ManagedTransport} from '../../../adapters/native/ManagedTransport';
import {installFakeTimers} from '../../support/fakeTimers';

beforeEach(installFakeTimers);

function createTransport(writeDurationMs, driverOptions = {}) {
  const transport = new ManagedTransport({
    write: () =>
      new Promise(resolve => {
        if (writeDurationMs !== Infinity) {
          setTimeout(resolve, writeDurationMs);
        }
      }),
    release: () => {},
    ...driverOptions,
  });
  const handleClose = jest.fn();
  transport.onClose(handleClose);
  return {transport, handleClose};
}

test('a write whose callback is lost closes the link after 2 s', async () => {
  const {transport, handleClose} = createTransport(Infinity);
  const error = transport.write(Uint8Array.of(1)).catch(reason => reason);
  await jest.advanceTimersByTimeAsync(2000);
  expect(handleClose).toHaveBeenCalledTimes(1);
  expect((await error).message).toContain('closed');
});

test('a slow write keeps the link open', async () => {
  const {transport, handleClose} = createTransport(1900);
  const write = transport.write(Uint8Array.of(1));
  await jest.advanceTimersByTimeAsync(5000);
  await write;
  expect(handleClose).not.toHaveBeenCalled();
});

test('the write timeout applies to each chunk of a long write', async () => {
  const {transport, handleClose} = createTransport(1000, {maxChunkBytes: 20});
  const handleWritten = jest.fn();
  void transport.write(new Uint8Array(100)).then(handleWritten);
  await jest.advanceTimersByTimeAsync(4900);
  expect(handleWritten).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(handleWritten).toHaveBeenCalled();
  expect(handleClose).not.toHaveBeenCalled();
});

test('close() during a write leaves no timer', async () => {
  const {transport} = createTransport(Infinity);
  const write = transport.write(Uint8Array.of(1));
  transport.close();
  await expect(write).rejects.toThrow('closed');
  expect(jest.getTimerCount()).toBe(0);
});
