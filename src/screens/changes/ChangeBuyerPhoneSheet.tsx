import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Notice} from '../../components';
import {useChangeBuyerPhoneMutation} from '../../services/changesApi';
import {createPhoneSchema} from '../../utils/fieldSchemas';
import {formatPhone} from '../../utils/phone';
import {ContactPhoneField} from '../contacts/ContactPhoneField';
import {FormSheet} from './components/FormSheet';
import type {ChangeSheetProps} from './types';
import {useChangeForm} from './useChangeForm';

export function ChangeBuyerPhoneSheet(props: ChangeSheetProps) {
  const {parcel} = props;
  const {t} = useTranslation(['changes', 'detail']);
  const [changeBuyerPhone] = useChangeBuyerPhoneMutation();
  const form = useChangeForm({
    ...props,
    initialValues: {buyerPhone: ''},
    validationSchema: object({buyerPhone: createPhoneSchema()}),
    saveValues: body => changeBuyerPhone({id: parcel.id, body}).unwrap(),
    getSuccessMessage: () => t('buyerPhone.saved'),
  });

  return (
    <FormSheet
      {...props}
      title={t('detail:action.change_buyer_phone')}
      form={form}
      hasUnsavedText={form.dirty}>
      <ContactPhoneField
        autoFocus
        label={t('buyerPhone.field')}
        placeholder={t('phonePlaceholder')}
        hint={t('current', {value: formatPhone(parcel.buyerPhone)})}
        excludedPhones={[parcel.buyerPhone, parcel.carrierPhone, parcel.pendingCarrierPhone]}
        value={form.values.buyerPhone}
        error={form.getError('buyerPhone')}
        onChangeText={text => form.setFieldValue('buyerPhone', text)}
      />
      <Notice tone="warning" title={t('buyerPhone.onceTitle')} message={t('buyerPhone.once')} />
    </FormSheet>
  );
}
