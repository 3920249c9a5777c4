import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard, StyleSheet} from 'react-native';

import {mockBackButton} from '../../../support/mockBackButton';
import {
  fillField,
  LANDSCAPE,
  openTab,
  press,
  renderApp,
  runInApp,
  setWindowSize,
} from '../../../support/renderApp';

let pressBack;

beforeEach(async () => {
  pressBack = mockBackButton();
  await renderApp();
  await openTab('Records');
});

async function openDiscardQuestion() {
  await press('Waters', 'radio');
  await press('New water');
  await fillField('Name', 'Mill Pond');
  await press('Close');
}

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await press('Sort and filter');
  expect(screen.queryByRole('tab', {name: 'Map'})).toBeNull();
});

test('a screen reader cannot reach a sheet behind another', async () => {
  await openDiscardQuestion();
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
});

test('Back closes the sheet and stays on its screen', async () => {
  await press('Sort and filter');
  await pressBack();
  expect(screen.queryByText('Sort by')).toBeNull();
  expect(screen.getByRole('tab', {name: 'Records'})).toBeSelected();
});

test('Back closes only the topmost sheet', async () => {
  await openDiscardQuestion();
  await pressBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByDisplayValue('Mill Pond')).toBeOnTheScreen();
});

test('a sheet stays open when the phone rotates', async () => {
  await press('Sort and filter');
  await setWindowSize(LANDSCAPE);
  expect(screen.getByText('Sort by')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Sort and filter');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet does not cover a screen that opens over its own', async () => {
  const importButton = screen.getByRole('button', {name: 'Import'});
  await press('Sort and filter');
  await runInApp(() => fireEvent.press(importButton));
  expect(screen.queryByText('Sort by')).toBeNull();
});

test('on iOS, the outer view of a sheet has the limited width', async () => {
  await setWindowSize(LANDSCAPE);
  await press('Sort and filter');
  const {style} = screen.getByTestId('modal-surface-outer-layer').props;
  expect(StyleSheet.flatten(style).width).toBe(560);
});
