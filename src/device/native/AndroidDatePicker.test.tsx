import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDatePicker} from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('includes the whole first and last days in the range', () => {
  render(
    <AndroidDatePicker value="2027-01-12" minimumDate="2027-01-10" maximumDate="2027-01-20" />,
  );

  expect(getDialogOptions()).toMatchObject({
    value: new Date(2027, 0, 12, 12),
    minimumDate: new Date(2027, 0, 10),
    maximumDate: new Date(2027, 0, 20, 23, 59, 59),
  });
});

test('opens on the first allowed date when value is earlier', () => {
  render(<AndroidDatePicker value="2027-01-03" minimumDate="2027-01-10" />);

  expect(getDialogOptions().value).toEqual(new Date(2027, 0, 10, 12));
});

test("confirms the calendar date of the phone's time zone", () => {
  const onConfirm = jest.fn();
  render(<AndroidDatePicker value="2027-01-12" onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date(2027, 1, 3, 0, 5));

  expect(onConfirm).toHaveBeenCalledWith('2027-02-03');
});

test('opens one dialog across renders, and calls the latest onCancel', () => {
  const onCancel = jest.fn();
  render(<AndroidDatePicker value="2027-01-12" onCancel={() => {}} />);
  screen.rerender(<AndroidDatePicker value="2027-01-12" onCancel={onCancel} />);

  getDialogOptions().onDismiss();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onCancel).toHaveBeenCalledTimes(1);
});
