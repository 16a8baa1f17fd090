import {PhoneField, type PhoneFieldProps} from '../../components';
import {refetchOptions} from '../../services/api';
import {useListContactsQuery} from '../../services/contactsApi';
import {findSuggestions} from './findSuggestions';

type ContactPhoneFieldProps = Omit<PhoneFieldProps, 'suggestions' | 'onSelectSuggestion'> & {
  /** A number that the field refuses, in E.164, and so does not suggest. */
  excludedPhone?: string;
  onSelectContact?: PhoneFieldProps['onSelectSuggestion'];
};

/** A phone field that suggests the numbers that the seller has used before. */
export function ContactPhoneField({
  excludedPhone,
  onSelectContact,
  ...fieldProps
}: ContactPhoneFieldProps) {
  const {data} = useListContactsQuery(undefined, refetchOptions);
  const contacts = data?.items.filter(contact => contact.phone !== excludedPhone) ?? [];
  return (
    <PhoneField
      {...fieldProps}
      suggestions={findSuggestions(contacts, fieldProps.value)}
      onSelectSuggestion={onSelectContact}
    />
  );
}
