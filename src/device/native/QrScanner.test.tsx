import {fireEvent, render, screen} from '@testing-library/react-native';
import {QrScanner} from './QrScanner';

jest.mock('react-native-camera-kit', () => ({Camera: 'Camera', CameraType: {Back: 'back'}}));
jest.useFakeTimers();

/** Reads each text at the given interval, and returns the texts that reach `onScan`. */
function scanTexts(texts, intervalMs) {
  const scannedTexts = [];
  render(<QrScanner onScan={text => scannedTexts.push(text)} />);
  for (const codeStringValue of texts) {
    fireEvent(screen.root, 'readCode', {nativeEvent: {codeStringValue}});
    jest.advanceTimersByTime(intervalMs);
  }
  return scannedTexts;
}

test('reports a code once while it stays in view', () => {
  expect(scanTexts(['A', 'A', 'A', 'A', 'A'], 1000)).toEqual(['A']);
});

test('reports a different code at once', () => {
  expect(scanTexts(['A', 'B'], 500)).toEqual(['A', 'B']);
});

test('reports a code again when it returns to view', () => {
  expect(scanTexts(['A', 'A'], 3000)).toEqual(['A', 'A']);
});
