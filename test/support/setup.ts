import {format} from 'node:util';

import {runCleanups} from './cleanup';

// Any console warning or error fails its test. A test that expects one mocks the method itself.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(async () => {
  await runCleanups();
  expect(consoleMessages).toEqual([]);
});
