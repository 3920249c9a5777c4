import {screen} from '@testing-library/react-native';

import {openTab, press, renderApp} from '../../support/renderApp';

beforeEach(() => renderApp());

test.each([
  ['Devices', 'Import a file', 'Choose a file'],
  ['Devices', 'Spots and casting', 'Show my position'],
  ['Devices', 'Log a catch', 'Save'],
  ['Map', 'Import a file', 'Choose a file'],
  ['Records', 'Import a file', 'Choose a file'],
])('the empty %s tab links "%s" to its page', async (tab, link, name) => {
  await openTab(tab);
  await press(link);
  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});
