import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, View} from 'react-native';
import {KeyboardInsetView} from './KeyboardInsetView';

const KEYBOARD_FRAME = {screenX: 0, screenY: 500, width: 360, height: 300};

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: KEYBOARD_FRAME}));
}

/** The view spans from 40 to 800 in the window. */
function renderView() {
  View.prototype.measureInWindow.mockImplementation(callback => callback(0, 40, 360, 760));
  render(<KeyboardInsetView bottomInset={16} className="flex-1" />);
  const view = screen.getByTestId('keyboard-inset');
  fireEvent(view, 'layout');
  return view;
}

afterEach(() => jest.restoreAllMocks());

test('pads the part that the keyboard covers, less the bottom inset', () => {
  const view = renderView();

  emitKeyboardEvent('keyboardWillShow');

  expect(view).toHaveStyle({paddingBottom: 284});
});

test('removes the padding when the keyboard closes', () => {
  const view = renderView();
  emitKeyboardEvent('keyboardWillShow');

  emitKeyboardEvent('keyboardWillHide');

  expect(view).toHaveStyle({paddingBottom: 0});
});

test('avoids a keyboard that was open before it mounted', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_FRAME);

  expect(renderView()).toHaveStyle({paddingBottom: 284});
});
