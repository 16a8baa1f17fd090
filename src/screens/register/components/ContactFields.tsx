import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components';
import {formatPhone, normalizePhone} from '../../../utils/phone';
import {ContactPhoneField} from '../../contacts/ContactPhoneField';
import type {RegistrationForm} from '../useRegistrationForm';

interface ContactFieldsProps {
  form: RegistrationForm;
  party: 'buyer' | 'carrier';
}

/** A phone field, followed by an optional name once the number is complete. */
export function ContactFields({form, party}: ContactFieldsProps) {
  const {t} = useTranslation('register');
  const phoneField = `${party}Phone` as const;
  const nameField = `${party}Name` as const;
  const hasPhone = normalizePhone(form.values[phoneField]) !== undefined;

  return (
    <>
      <ContactPhoneField
        {...form.getTextProps(phoneField)}
        label={t(`fields.${phoneField}`)}
        placeholder={t(`placeholders.${phoneField}`)}
        excludedPhones={party === 'carrier' ? [normalizePhone(form.values.buyerPhone)] : []}
        onSelectContact={({phone, label}) =>
          form.setValues({[phoneField]: formatPhone(phone), [nameField]: label ?? ''})
        }
      />
      {(hasPhone || form.values[nameField] !== '') && (
        <TextField
          {...form.getTextProps(nameField)}
          label={t(`fields.${nameField}`)}
          placeholder={t('placeholders.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
    </>
  );
}
