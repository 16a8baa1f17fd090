import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Text, TextField} from '../../components';
import {useOpenDisputeMutation} from '../../services/disputesApi';
import {createTextSchema} from '../../utils/fieldSchemas';
import {FormSheet} from '../changes/components/FormSheet';
import type {ChangeSheetProps} from '../changes/types';
import {useChangeForm} from '../changes/useChangeForm';

const MAX_REASON_LENGTH = 500;

export function OpenDisputeSheet(props: ChangeSheetProps) {
  const {t} = useTranslation(['disputes', 'detail']);
  const [openDispute] = useOpenDisputeMutation();
  const form = useChangeForm({
    ...props,
    initialValues: {reason: ''},
    validationSchema: object({
      reason: createTextSchema(MAX_REASON_LENGTH).required(t('reasonRequired')),
    }),
    saveValues: ({reason}) =>
      openDispute({id: props.parcel.id, body: {reason: reason.trim()}}).unwrap(),
    getSuccessMessage: () => t('opened'),
  });

  return (
    <FormSheet
      {...props}
      title={t('detail:action.open_dispute')}
      submitLabel={t('submit')}
      form={form}
      hasUnsavedText={form.dirty}>
      <TextField
        autoFocus
        multiline
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        characterLimit={MAX_REASON_LENGTH}
        value={form.values.reason}
        error={form.getError('reason')}
        onChangeText={text => form.setFieldValue('reason', text)}
      />
      <Text variant="caption">{t('explanation')}</Text>
    </FormSheet>
  );
}
