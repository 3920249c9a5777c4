import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';

import {FormScrollView} from '../../../../components/generic/forms/FormScrollView';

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
