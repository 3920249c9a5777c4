import {screen} from '@testing-library/react-native';

import {createSpot} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, renderApp, runInApp} from '../../support/renderApp';

const READ_DURATION_MS = 1000;

it("shows a record that was saved during a list's first read", async () => {
  const {records} = (await renderApp()).services;
  const readPage = records.spots.readPage.bind(records.spots);
  jest.spyOn(records.spots, 'readPage').mockImplementation(async (...args) => {
    const page = await readPage(...args);
    await new Promise(resolve => setTimeout(resolve, READ_DURATION_MS));
    return page;
  });

  await openTab('Records');
  await runInApp(() => createSpot(records, {name: 'Gravel bar'}));
  await advanceTime(2 * READ_DURATION_MS);

  expect(screen.getByText('Gravel bar')).toBeOnTheScreen();
});
