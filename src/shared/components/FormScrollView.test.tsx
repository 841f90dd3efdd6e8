import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

const { scrollTo } = ScrollView.prototype;

function showKeyboard({ fieldTop, fieldHeight }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 300, fieldHeight),
  });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
}

function setViewportHeight(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  render(<FormScrollView testID="form" />);
});

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

test('a field under the keyboard scrolls into view, with room for its error', () => {
  setViewportHeight(300);

  showKeyboard({ fieldTop: 400, fieldHeight: 100 });

  expect(scrollTo.mock.calls).toEqual([[{ y: 240 }]]);
});

test('a field scrolls into view when the view shrinks after the keyboard has opened', () => {
  setViewportHeight(700);
  showKeyboard({ fieldTop: 400, fieldHeight: 100 });

  setViewportHeight(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 240 }]]);
});

test('a field taller than the view keeps its top in view', () => {
  setViewportHeight(80);

  showKeyboard({ fieldTop: 400, fieldHeight: 100 });

  expect(scrollTo.mock.calls).toEqual([[{ y: 400 }]]);
});

test('a field that is already in view does not move', () => {
  setViewportHeight(300);
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 350 } } });

  showKeyboard({ fieldTop: 400, fieldHeight: 100 });

  expect(scrollTo).not.toHaveBeenCalled();
});
