import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, TextField} from '../../../components';
import type {RegistrationForm} from '../useRegistrationForm';
import {ContactFields} from './ContactFields';
import {EtaField} from './EtaField';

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
      <EtaField
        label={t('fields.etaDate')}
        placeholder={t('placeholders.etaDate')}
        value={etaDate}
        error={form.getError('etaDate')}
        onChange={date => form.setValue('etaDate', date)}
        onClear={() => form.setValue('etaDate', '')}
      />
    </>
  );
}
