import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  ScrollView,
  Text,
  TextInput,
  View,
} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {FormScrollView} from '../../../../components/generic/forms/FormScrollView';
import {TextField} from '../../../../components/generic/forms/TextField';
import {ScrollIntoView} from '../../../../components/generic/layout/ScrollIntoView';
import {PAPER_THEMES} from '../../../../stylesheets';

test('scrolls the focused field above the keyboard', () => {
  const field = {measureLayout: (_, onSuccess) => onSuccess(0, 500, 300, 48)};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScrollView testID="form" />);

  fireEvent(screen.getByTestId('form'), 'layout', {
    nativeEvent: {layout: {height: 300}},
  });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {}}));

  // The field's lower edge, 548, and a margin of 32 end at the viewport's height.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 280});
});

test.each([
  ['below the viewport', 500, 100, 308],
  ['higher than the viewport', 500, 400, 492],
  ['in view', 100, 100, 0],
])('shows a failure that is %s', (_name, y, height, expectedOffset) => {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_, onSuccess) => onSuccess(0, y, 300, height));
  render(
    <FormScrollView testID="form">
      <ScrollIntoView>
        <Text>No answer</Text>
      </ScrollIntoView>
    </FormScrollView>,
  );

  fireEvent(screen.getByTestId('form'), 'layout', {
    nativeEvent: {layout: {height: 300}},
  });
  fireEvent(screen.getByText('No answer'), 'layout', {
    nativeEvent: {layout: {height}},
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: expectedOffset,
    animated: false,
  });
});

test('scrolls to a field only if it has an error', () => {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_, onSuccess) => onSuccess(0, 500, 300, 100));
  const createForm = error => (
    <ThemeProvider theme={PAPER_THEMES.light}>
      <FormScrollView testID="form">
        <TextField label="Latitude" error={error} />
      </FormScrollView>
    </ThemeProvider>
  );
  render(createForm(null));
  fireEvent(screen.getByTestId('form'), 'layout', {
    nativeEvent: {layout: {height: 300}},
  });
  fireEvent(screen.getByLabelText('Latitude'), 'layout', {
    nativeEvent: {layout: {height: 100}},
  });
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();

  screen.rerender(createForm('Out of range'));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 308,
    animated: false,
  });
});
