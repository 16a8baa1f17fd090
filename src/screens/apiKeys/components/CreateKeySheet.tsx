import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {object} from 'yup';
import {BottomSheet, Button, TextField} from '../../../components';
import {useForm} from '../../../hooks/useForm';
import {useCreateApiKeyMutation} from '../../../services/apiKeysApi';
import type {CreatedApiKey} from '../../../services/generatedApi';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {ErrorNotice} from '../../errors/ErrorNotice';

const MAX_NAME_LENGTH = 40;

type CreateKeySheetProps = {onCreated: (apiKey: CreatedApiKey) => void; onClose: () => void};

export function CreateKeySheet({onCreated, onClose}: CreateKeySheetProps) {
  const {t} = useTranslation('apiKeys');
  const [id] = useState(() => createUuid());
  const [createApiKey] = useCreateApiKeyMutation();

  const form = useForm({
    initialValues: {name: ''},
    validationSchema: object({
      name: createTextSchema(MAX_NAME_LENGTH).required(t('create.nameRequired')),
    }),
    async onSubmit({name}) {
      onCreated(await createApiKey({newApiKey: {id, name: name.trim()}}).unwrap());
      onClose();
    },
  });
  const {formError, submit} = form;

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
        error={form.getError('name')}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={formError} />
    </BottomSheet>
  );
}
