import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {object, string} from 'yup';
import {FieldMessage, Notice, RadioRow, SectionLabel} from '../../components';
import {useMarkNoShowMutation} from '../../services/changesApi';
import type {NoShowReason, ParcelMode} from '../../services/generatedApi';
import {ChangeEtaSheet} from './ChangeEtaSheet';
import {FormSheet} from './components/FormSheet';
import type {ChangeSheetProps} from './types';
import {useChangeForm} from './useChangeForm';

const REASONS: Record<ParcelMode, NoShowReason[]> = {
  carrier: ['buyer_absent', 'carrier_absent', 'parcel_lost'],
  self: ['buyer_absent', 'parcel_lost'],
};

function NoShowReasonSheet(props: ChangeSheetProps) {
  const {parcel} = props;
  const {t} = useTranslation(['changes', 'detail']);
  const [markNoShow] = useMarkNoShowMutation();
  const validationSchema = object({reason: string<NoShowReason>().required(t('noShow.required'))});
  const form = useChangeForm<{reason?: NoShowReason}>({
    ...props,
    initialValues: {reason: undefined},
    validationSchema,
    saveValues: values => markNoShow({id: parcel.id, body: validationSchema.cast(values)}).unwrap(),
    getSuccessMessage: () => t('noShow.saved'),
  });

  return (
    <FormSheet
      {...props}
      title={t('detail:action.mark_no_show')}
      form={form}
      submitLabel={t('noShow.confirm')}
      submitVariant="danger">
      <Notice tone="warning" title={t('noShow.finalTitle')} message={t('noShow.final')} />
      <View role="radiogroup" aria-label={t('noShow.field')} className="gap-2">
        <SectionLabel label={t('noShow.field')} />
        <FieldMessage error={form.getError('reason')} />
        {REASONS[parcel.mode].map(reason => (
          <RadioRow
            key={reason}
            title={t(`detail:noShow.${reason}`)}
            isSelected={form.values.reason === reason}
            onPress={() => form.setFieldValue('reason', reason)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

export function NoShowSheet(props: ChangeSheetProps) {
  // Read once, so that saving the ETA does not switch sheets while this one closes.
  const [needsEta] = useState(() =>
    props.parcel.blockedActions.some(({reason}) => reason === 'eta_required'),
  );
  return needsEta ? <ChangeEtaSheet {...props} isForNoShow /> : <NoShowReasonSheet {...props} />;
}
