import {formatDate} from '../utils/dates';
import {SelectField, type SelectFieldProps} from './SelectField';

/** Shows a `YYYY-MM-DD` value; `onPress` opens the device's date picker. */
export function DateField({value, ...props}: Omit<SelectFieldProps, 'icon'>) {
  return (
    <SelectField icon="calendar-outline" value={value ? formatDate(value) : undefined} {...props} />
  );
}
