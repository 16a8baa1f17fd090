import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Notice, Screen} from '../../../components';
import {selectHasRegistrationDraft} from '../../../features/drafts/registrationDraftSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {refetchOptions} from '../../../services/api';
import type {Seller} from '../../../services/generatedApi';
import {useGetSellerQuery} from '../../../services/sellersApi';
import {formatDate} from '../../../utils/dates';
import {RegisterHeader} from './RegisterHeader';

export function QuotaReachedView({seller, onOpenPlan}: {seller: Seller; onOpenPlan(): void}) {
  const {t} = useTranslation('register');
  // The cached quota can predate a payment or the start of a month.
  useGetSellerQuery(undefined, refetchOptions);
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  const {limit, resetDate} = seller.quota;
  const values = {limit, date: resetDate ? formatDate(resetDate) : ''};

  return (
    <Screen
      header={<RegisterHeader />}
      footer={
        <Button
          icon="wallet-outline"
          label={t(`quota.${seller.plan}.action`)}
          onPress={onOpenPlan}
        />
      }>
      <EmptyState
        illustration="limit"
        title={t(`quota.${seller.plan}.title`, values)}
        message={t(`quota.${seller.plan}.message`, values)}>
        <Notice tone="success" message={t(hasDraft ? 'quota.draftKept' : 'quota.handoversWork')} />
      </EmptyState>
    </Screen>
  );
}
