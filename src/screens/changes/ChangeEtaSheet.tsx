import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Notice} from '../../components';
import {useChangeEtaMutation} from '../../services/changesApi';
import {formatDate, formatShortDate} from '../../utils/dates';
import {EtaField} from '../register/components/EtaField';
import {FormSheet} from './components/FormSheet';
import type {ChangeSheetProps} from './types';
import {useChangeForm} from './useChangeForm';

type ChangeEtaSheetProps = ChangeSheetProps & {
  /** Explains that a no-show needs an ETA, and says when it becomes available. */
  isForNoShow?: boolean;
};

export function ChangeEtaSheet({isForNoShow = false, ...props}: ChangeEtaSheetProps) {
  const {parcel} = props;
  const {t} = useTranslation(['changes', 'detail']);
  const [changeEta] = useChangeEtaMutation();
  const form = useChangeForm({
    ...props,
    initialValues: {etaDate: ''},
    validationSchema: object({etaDate: string().required(t('eta.required'))}),
    saveValues: body => changeEta({id: parcel.id, body}).unwrap(),
    getSuccessMessage: ({noShowAvailableDate}) =>
      isForNoShow && noShowAvailableDate
        ? t('noShow.availableFrom', {date: formatShortDate(noShowAvailableDate)})
        : t('eta.saved'),
  });

  return (
    <FormSheet
      {...props}
      title={t(isForNoShow ? 'detail:noShowNeedsEta' : 'detail:action.change_eta')}
      form={form}>
      {isForNoShow && <Notice icon="calendar" message={t('noShow.needsEta')} />}
      <EtaField
        label={t('eta.field')}
        placeholder={t('eta.placeholder')}
        hint={parcel.etaDate ? t('current', {value: formatDate(parcel.etaDate)}) : undefined}
        value={form.values.etaDate}
        error={form.getError('etaDate')}
        onChange={date => form.setFieldValue('etaDate', date)}
      />
      {!isForNoShow && <Notice tone="neutral" message={t('eta.unlimited')} />}
    </FormSheet>
  );
}
