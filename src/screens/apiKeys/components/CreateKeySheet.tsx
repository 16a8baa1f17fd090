import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {object, string} from 'yup';
import {BottomSheet, Button, TextField} from '../../../components';
import {useSingleFlight} from '../../../hooks/useSingleFlight';
import {i18n} from '../../../i18n';
import {useFormError} from '../../../services/apiErrors';
import {useCreateApiKeyMutation} from '../../../services/apiKeysApi';
import type {CreatedApiKey} from '../../../services/generatedApi';
import {ErrorNotice} from '../../errors/ErrorNotice';

const MAX_NAME_LENGTH = 40;

const keySchema = object({
  name: string()
    .trim()
    .required(() => i18n.t('apiKeys:create.nameRequired'))
    .max(MAX_NAME_LENGTH, ({max}) => i18n.t('validation:tooLong', {max})),
});

type CreateKeySheetProps = {onCreated: (apiKey: CreatedApiKey) => void; onClose: () => void};

export function CreateKeySheet({onCreated, onClose}: CreateKeySheetProps) {
  const {t} = useTranslation('apiKeys');
  const [id] = useState(() => createUuid());
  const [createApiKey] = useCreateApiKeyMutation();
  const {formError, showError, clearError} = useFormError();

  const form = useFormik({
    initialValues: {name: ''},
    validationSchema: keySchema,
    async onSubmit({name}) {
      clearError();
      try {
        onCreated(await createApiKey({newApiKey: {id, name: name.trim()}}).unwrap());
        onClose();
      } catch (error) {
        showError(error, form);
      }
    },
  });
  const submit = useSingleFlight(form.submitForm);

  return (
    <BottomSheet
      title={t('create.action')}
      onClose={onClose}
      footer={<Button label={t('create.submit')} isLoading={form.isSubmitting} onPress={submit} />}>
      <TextField
        autoFocus
        label={t('create.name')}
        placeholder={t('create.placeholder')}
        hint={t('create.hint')}
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={form.values.name}
        error={form.submitCount > 0 ? form.errors.name : undefined}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={formError} />
    </BottomSheet>
  );
}
