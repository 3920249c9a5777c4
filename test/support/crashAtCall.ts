/**
 * Makes call number `callIndex` of any of `methods` (pairs of object and name) never settle,
 * which stands for the end of the process. Resolves to 'crashed' at that call.
 */
export function crashAtCall(callIndex, methods) {
  let callCount = 0;
  return new Promise(resolve => {
    for (const [object, name] of methods) {
      const original = object[name].bind(object);
      jest
        .spyOn(object, name)
        .mockImplementation((...parameters) =>
          callCount++ === callIndex
            ? new Promise(() => resolve('crashed'))
            : original(...parameters),
        );
    }
  });
}
