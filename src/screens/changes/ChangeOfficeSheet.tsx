import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {TextField} from '../../components';
import {useChangeOfficeMutation} from '../../services/changesApi';
import {createOfficeSchema} from '../register/registrationSchema';
import {ChangeCounter} from './components/ChangeCounter';
import {FormSheet} from './components/FormSheet';
import type {ChangeSheetProps} from './types';
import {useChangeForm} from './useChangeForm';

export function ChangeOfficeSheet(props: ChangeSheetProps) {
  const {parcel} = props;
  const {t} = useTranslation(['changes', 'detail']);
  const [changeOffice] = useChangeOfficeMutation();
  const form = useChangeForm({
    ...props,
    initialValues: {office: ''},
    validationSchema: object({office: createOfficeSchema().required(t('office.required'))}),
    saveValues: ({office}) => changeOffice({id: parcel.id, body: {office: office.trim()}}).unwrap(),
    getSuccessMessage: () => t('office.saved'),
  });

  return (
    <FormSheet
      {...props}
      title={t('detail:action.change_office')}
      form={form}
      hasUnsavedText={form.dirty}>
      <TextField
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        label={t('office.field')}
        placeholder={t('office.placeholder')}
        hint={parcel.office ? t('current', {value: parcel.office}) : undefined}
        value={form.values.office}
        error={form.getError('office')}
        onChangeText={text => form.setFieldValue('office', text)}
        onSubmitEditing={() => form.submit()}
      />
      <ChangeCounter
        parcel={parcel}
        hint={t(parcel.office ? 'counter.shared' : 'counter.firstOffice')}
      />
    </FormSheet>
  );
}
