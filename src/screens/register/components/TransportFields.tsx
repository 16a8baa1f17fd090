import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DateField, TextField} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {addDays, getToday} from '../../../utils/dates';
import type {RegistrationForm} from '../useRegistrationForm';
import {ContactFields} from './ContactFields';

function EtaField({form}: {form: RegistrationForm}) {
  const {t, i18n} = useTranslation(['register', 'common']);
  const {DatePicker} = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {etaDate} = form.values;
  const today = getToday();

  return (
    <>
      <DateField
        label={t('fields.etaDate')}
        placeholder={t('placeholders.etaDate')}
        value={etaDate}
        error={form.getError('etaDate')}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => form.setValue('etaDate', '')}
      />
      {isPickerOpen && (
        <DatePicker
          value={etaDate >= today ? etaDate : addDays(today, 1)}
          minimumDate={today}
          language={i18n.language}
          confirmLabel={t('common:done')}
          cancelLabel={t('common:cancel')}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={date => {
            setIsPickerOpen(false);
            form.setValue('etaDate', date);
          }}
        />
      )}
    </>
  );
}

/** The optional fields, folded behind a button until it is pressed or one of them has a value. */
export function TransportFields({form}: {form: RegistrationForm}) {
  const {t} = useTranslation('register');
  const {mode, carrierPhone, carrierName, office, etaDate} = form.values;
  const [isExpanded, setIsExpanded] = useState(
    Boolean(carrierPhone || carrierName || office || etaDate),
  );

  if (!isExpanded) {
    return (
      <Button
        variant="text"
        icon="add-circle-outline"
        label={t(`modes.${mode}.addDetails`)}
        className="self-start"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      {mode === 'carrier' && (
        <>
          <ContactFields form={form} party="carrier" />
          <TextField
            {...form.getTextProps('office')}
            label={t('fields.office')}
            placeholder={t('placeholders.office')}
            autoCapitalize="words"
          />
        </>
      )}
      <EtaField form={form} />
    </>
  );
}
