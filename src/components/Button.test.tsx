import {render, screen, userEvent} from '@testing-library/react-native';
import {Button} from './Button';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(onPress).not.toHaveBeenCalled();
});
