import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Overlay} from '../../components/Overlay';
import {useColors} from '../../theme';
import type {DatePickerProps} from '../types';
import {toCalendarDate, toPickerDates} from './pickerDates';

export function IosDatePicker(props: DatePickerProps) {
  const colors = useColors();
  const {value, minimumDate, maximumDate} = toPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Overlay onClose={props.onCancel}>
      <View className="flex-1 items-center justify-center bg-black/50">
        <View className="rounded-card bg-card pb-4">
          <DateTimePicker
            testID="date-picker"
            mode="date"
            display="inline"
            locale={props.language}
            accentColor={colors.accent}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View className="flex-row gap-3 px-4">
            <Button
              variant="secondary"
              label={props.cancelLabel}
              onPress={props.onCancel}
              className="flex-1"
            />
            <Button
              label={props.confirmLabel}
              onPress={() => props.onConfirm(toCalendarDate(selectedDate))}
              className="flex-1"
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
