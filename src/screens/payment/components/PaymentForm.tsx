import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {object} from 'yup';
import {Button, KeyValueRow, Notice, RowGroup, Screen, Text} from '../../../components';
import {useForm} from '../../../hooks/useForm';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {PlanOffer, PlanOverview} from '../../../services/generatedApi';
import {useStartPaymentMutation} from '../../../services/plansApi';
import {useSeller} from '../../../services/sellersApi';
import {formatAmount} from '../../../utils/amount';
import {formatDate} from '../../../utils/dates';
import {createPhoneSchema} from '../../../utils/fieldSchemas';
import {formatPhone} from '../../../utils/phone';
import {ContactPhoneField} from '../../contacts/ContactPhoneField';
import {ErrorNotice} from '../../errors/ErrorNotice';
import {useOfferNote} from '../../plan/useOfferNote';
import {PaymentHeader} from './PaymentHeader';

const paymentSchema = object({payerPhone: createPhoneSchema()});

export function PaymentForm({offer, overview}: {offer: PlanOffer; overview: PlanOverview}) {
  const {t} = useTranslation(['plan', 'common']);
  const {data: seller} = useSeller();
  const isOnline = useIsOnline();
  const note = useOfferNote(offer, overview);
  const [startPayment] = useStartPaymentMutation();
  const defaultPhone = overview.payments[0]?.payerPhone ?? seller?.phone;
  const amount = formatAmount(offer.priceTzs);

  const form = useForm({
    initialValues: {payerPhone: defaultPhone ? formatPhone(defaultPhone) : ''},
    validationSchema: paymentSchema,
    async onSubmit({payerPhone}) {
      await startPayment({paymentRequest: {plan: offer.plan, payerPhone}}).unwrap();
    },
  });
  const {formError, submit} = form;

  return (
    <Screen
      header={<PaymentHeader />}
      footer={
        <>
          {isOnline ? (
            <ErrorNotice error={formError} />
          ) : (
            <Notice tone="warning" icon="cloud-offline" message={t('payment.offline')} />
          )}
          <Button
            label={t('payment.submit', {amount})}
            isLoading={form.isSubmitting}
            isDisabled={!isOnline}
            onPress={submit}
          />
        </>
      }>
      <View className="gap-1 rounded-card bg-hero p-4">
        <Text variant="label" color="on-hero">
          {t('payment.planPeriod', {
            plan: t(`common:planName.${offer.plan}`),
            days: offer.periodDays,
          })}
        </Text>
        <Text variant="title" color="on-fill">
          {amount}
        </Text>
      </View>
      {note.text ? (
        <Notice tone={note.isWarning ? 'warning' : 'accent'} message={note.text} />
      ) : null}
      <ContactPhoneField
        label={t('payment.payerPhone')}
        placeholder="0712 345 678"
        hint={t('payment.payerHint')}
        className="my-1"
        value={form.values.payerPhone}
        error={form.getError('payerPhone')}
        onChangeText={form.handleChange('payerPhone')}
      />
      <RowGroup>
        <KeyValueRow label={t('usage.activeUntil')} value={formatDate(offer.expiresAt)} />
        <KeyValueRow
          label={t('payment.remaining')}
          value={t('common:countOf', {
            current: offer.remainingParcels,
            total: offer.parcelsPerMonth,
          })}
        />
      </RowGroup>
      <Text variant="small" className="text-center">
        {t('wallets')}
      </Text>
    </Screen>
  );
}
