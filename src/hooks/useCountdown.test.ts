import {act, renderHook} from '@testing-library/react-native';
import {useCountdown} from './useCountdown';

beforeEach(() => jest.setSystemTime(100_000));

test('subtracts the time since the response', () => {
  const {result} = renderHook(() => useCountdown(60, 80_000));
  expect(result.current).toBe(40);
});

test('counts down each second', () => {
  const {result} = renderHook(() => useCountdown(60, 100_000));
  act(() => jest.advanceTimersByTime(3000));
  expect(result.current).toBe(57);
});

test('stops at zero', () => {
  const {result} = renderHook(() => useCountdown(2, 100_000));
  act(() => jest.advanceTimersByTime(5000));
  expect(result.current).toBe(0);
});
