import {fireEvent, render, screen} from '@testing-library/react-native';
import {IosDatePicker} from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderAndSelectDate() {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <IosDatePicker value="2027-01-12" confirmLabel="Done" cancelLabel="Cancel" {...handlers} />,
  );
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 0, 15, 12));
  return handlers;
}

test('confirms the selected date', () => {
  const {onConfirm} = renderAndSelectDate();

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-15');
});

test('discards the selected date on cancel', () => {
  const {onConfirm, onCancel} = renderAndSelectDate();

  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
