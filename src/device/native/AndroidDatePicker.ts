import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../types';
import {toCalendarDate, toPickerDates} from './pickerDates';

export function AndroidDatePicker(props: DatePickerProps) {
  const handleConfirm = useEffectEvent((date: Date) => props.onConfirm(toCalendarDate(date)));
  const handleCancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  // Opens once: opening again on a render would reset the date that the seller has selected.
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
