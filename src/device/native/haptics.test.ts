import {trigger} from 'react-native-haptic-feedback';
import {triggerHaptic} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('plays %s as %s', (kind, expectedType) => {
  triggerHaptic(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
