import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Notice} from '../../components';
import {useChangeCarrierMutation} from '../../services/changesApi';
import {createPhoneSchema} from '../../utils/fieldSchemas';
import {formatPhone} from '../../utils/phone';
import {ContactPhoneField} from '../contacts/ContactPhoneField';
import {ChangeCounter} from './components/ChangeCounter';
import {FormSheet} from './components/FormSheet';
import type {ChangeSheetProps} from './types';
import {useChangeForm} from './useChangeForm';

export function ChangeCarrierSheet(props: ChangeSheetProps) {
  const {parcel} = props;
  const {t} = useTranslation(['changes', 'detail']);
  const [changeCarrier] = useChangeCarrierMutation();
  const form = useChangeForm({
    ...props,
    initialValues: {carrierPhone: ''},
    validationSchema: object({carrierPhone: createPhoneSchema()}),
    saveValues: body => changeCarrier({id: parcel.id, body}).unwrap(),
    getSuccessMessage: ({pendingCarrierPhone}) =>
      t(pendingCarrierPhone ? 'carrier.started' : 'carrier.saved'),
  });

  return (
    <FormSheet
      {...props}
      title={t('detail:action.change_carrier')}
      form={form}
      hasUnsavedText={form.dirty}>
      <ContactPhoneField
        autoFocus
        label={t('carrier.field')}
        placeholder={t('phonePlaceholder')}
        hint={
          parcel.carrierPhone ? t('current', {value: formatPhone(parcel.carrierPhone)}) : undefined
        }
        excludedPhones={[parcel.buyerPhone, parcel.carrierPhone]}
        value={form.values.carrierPhone}
        error={form.getError('carrierPhone')}
        onChangeText={text => form.setFieldValue('carrierPhone', text)}
        onSubmitEditing={() => form.submit()}
      />
      {parcel.custodyState === 'with_carrier' && (
        <Notice icon="shield-checkmark" message={t('carrier.needsPin')} />
      )}
      <ChangeCounter
        parcel={parcel}
        hint={t(parcel.carrierPhone ? 'counter.shared' : 'counter.firstCarrier')}
      />
    </FormSheet>
  );
}
