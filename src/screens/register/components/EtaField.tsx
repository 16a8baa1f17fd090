import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {addDays, getToday} from '../../../utils/dates';

type EtaFieldProps = Omit<ComponentProps<typeof DateField>, 'value' | 'onPress'> & {
  value: string;
  onChange: (date: string) => void;
};

/** Opens the device's date picker, limited to today and later. */
export function EtaField({value, onChange, ...fieldProps}: EtaFieldProps) {
  const {t, i18n} = useTranslation();
  const {DatePicker} = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getToday();

  return (
    <>
      <DateField {...fieldProps} value={value} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DatePicker
          value={value >= today ? value : addDays(today, 1)}
          minimumDate={today}
          language={i18n.language}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
