import {render, screen} from '@testing-library/react-native';
import '../i18n';
import {PhoneField} from './PhoneField';

test.each([
  ['00255.754.111.218', '0754 111 218'],
  ['754111218', '0754 111 218'],
  ['075411121', '075411121'],
  ['+254754111218', '+254754111218'],
])('shows %s as %s', (value, expectedText) => {
  render(<PhoneField label="Phone" value={value} onChangeText={jest.fn()} />);

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue(expectedText);
});

test('does not repeat the country code after its prefix', () => {
  render(
    <PhoneField label="Phone" prefix="+255" value="+255 (0) 754-111218" onChangeText={jest.fn()} />,
  );

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('754 111 218');
});
