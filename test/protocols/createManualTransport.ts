/** A transport whose writes finish only when the test says so. Each write is identified by its first byte. */
export function createManualTransport() {
  const written = [];
  const pendingWrites = [];
  return {
    written,
    write: bytes =>
      new Promise((resolve, reject) => {
        written.push(bytes[0]);
        pendingWrites.push({resolve, reject});
      }),
    async finishWrites(writeCount = Infinity) {
      for (let index = 0; index < writeCount && pendingWrites.length; index++) {
        pendingWrites.shift().resolve();
        await jest.advanceTimersByTimeAsync(0);
      }
    },
    failWrite: () => pendingWrites.shift().reject(new Error('Write failed')),
  };
}
