import {fireEvent, render, screen} from '@testing-library/react-native';
import {PinInput} from './PinInput';

test.each([
  ['481', '481'],
  ['481 702', '481702'],
  ['4817029', '481702'],
  ['Kabidhi: MWZ-7K4Q PIN 481702. Valid for 15 min.', '481702'],
])('the input %j gives the digits %j', (text, expectedDigits) => {
  const onChangeText = jest.fn();
  render(<PinInput label="PIN" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('PIN'), text);

  expect(onChangeText).toHaveBeenCalledWith(expectedDigits);
});

test('an error has the alert role', () => {
  render(<PinInput label="PIN" value="" onChangeText={jest.fn()} error="Wrong PIN" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN');
});
