/** Every component that renders creates its elements through these functions. */
export function spyOnRendering() {
  const runtime = require('react/jsx-runtime');
  const devRuntime = require('react/jsx-dev-runtime');
  return [
    jest.spyOn(runtime, 'jsx').mockClear(),
    jest.spyOn(runtime, 'jsxs').mockClear(),
    jest.spyOn(devRuntime, 'jsxDEV').mockClear(),
  ];
}

export function countCalls(spies) {
  return spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
}
