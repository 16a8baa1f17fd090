import {PhoneField, type PhoneFieldProps} from '../../components';
import {refetchOptions} from '../../services/api';
import {useListContactsQuery} from '../../services/contactsApi';
import {findSuggestions} from './findSuggestions';

type ContactPhoneFieldProps = Omit<PhoneFieldProps, 'suggestions' | 'onSelectSuggestion'> & {
  /** Numbers, in E.164, that the field does not suggest. */
  excludedPhones?: (string | null | undefined)[];
  onSelectContact?: PhoneFieldProps['onSelectSuggestion'];
};

/** A phone field that suggests the numbers that the seller has used before. */
export function ContactPhoneField({
  excludedPhones = [],
  onSelectContact,
  ...fieldProps
}: ContactPhoneFieldProps) {
  const {data} = useListContactsQuery(undefined, refetchOptions);
  const contacts = data?.items.filter(contact => !excludedPhones.includes(contact.phone)) ?? [];
  return (
    <PhoneField
      {...fieldProps}
      suggestions={findSuggestions(contacts, fieldProps.value)}
      onSelectSuggestion={onSelectContact}
    />
  );
}
