import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, TextField} from '../../../components';
import type {HandoverForm} from '../useHandoverForm';

export function WaybillField({form}: {form: HandoverForm}) {
  const {t} = useTranslation('handover');
  const [isRestored] = useState(form.values.waybillNumber !== '');
  const [isExpanded, setIsExpanded] = useState(isRestored);

  if (!isExpanded) {
    return (
      <Button
        variant="text"
        icon="add-circle-outline"
        label={t('waybill.add')}
        className="-my-2 self-start"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <TextField
      label={t('waybill.label')}
      hint={t('waybill.hint')}
      autoFocus={!isRestored}
      autoCapitalize="characters"
      autoCorrect={false}
      value={form.values.waybillNumber}
      error={form.getError('waybillNumber')}
      readOnly={form.isSubmitting}
      onChangeText={text => form.setValue('waybillNumber', text)}
    />
  );
}
