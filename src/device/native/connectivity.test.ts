import {addEventListener} from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  addEventListener.mock.lastCall[0]({isConnected});

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
