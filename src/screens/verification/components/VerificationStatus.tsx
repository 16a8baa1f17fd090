import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  KeyValueRow,
  ListRow,
  Notice,
  RowGroup,
  StatusHeading,
  Text,
} from '../../../components';
import type {Verification} from '../../../services/generatedApi';
import {useSeller} from '../../../services/sellersApi';
import {formatDateTime} from '../../../utils/dates';
import {PublicLink} from '../../profile/components/PublicLink';
import {SellerIdentity} from '../../profile/components/SellerIdentity';
import {VerificationLayout} from './VerificationLayout';

const APPEARANCES = {
  pending: {icon: 'hourglass-outline', tone: 'warning'},
  verified: {icon: 'shield-checkmark', tone: 'success'},
  rejected: {icon: 'close', tone: 'danger'},
} as const;

const DOCUMENTS = [
  {name: 'idNumber', icon: 'id-card-outline'},
  {name: 'selfie', icon: 'person-outline'},
  {name: 'licence', icon: 'document-text-outline'},
] as const;

type VerificationStatusProps = {
  verification: Verification & {state: keyof typeof APPEARANCES};
  onResubmit: () => void;
};

export function VerificationStatus({verification, onResubmit}: VerificationStatusProps) {
  const {t} = useTranslation(['verification', 'common']);
  const navigation = useNavigation();
  const {data: seller} = useSeller();
  const {state, reason, submittedAt, reviewedAt, imageRetentionDays} = verification;

  return (
    <VerificationLayout
      footer={
        state === 'rejected' ? (
          <Button icon="refresh" label={t('rejected.resubmit')} onPress={onResubmit} />
        ) : (
          <Button label={t('common:done')} onPress={navigation.goBack} />
        )
      }>
      <StatusHeading
        {...APPEARANCES[state]}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      />
      {reason ? (
        <Notice
          tone="danger"
          icon="chatbox-ellipses"
          title={t('rejected.reason')}
          message={reason}
        />
      ) : null}
      {state === 'verified' && seller?.publicUrl ? (
        <Card className="gap-4">
          <SellerIdentity seller={{...seller, verification: state}} />
          <PublicLink url={seller.publicUrl} />
        </Card>
      ) : null}
      {state === 'pending' && (
        <RowGroup>
          {DOCUMENTS.map(({name, icon}) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`form.${name}`)}
              subtitle={t('pending.received')}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {submittedAt ? (
          <KeyValueRow label={t('submittedAt')} value={formatDateTime(submittedAt)} />
        ) : null}
        {reviewedAt ? (
          <KeyValueRow label={t('reviewedAt')} value={formatDateTime(reviewedAt)} />
        ) : null}
      </RowGroup>
      <Text variant="caption" className="px-2 text-center">
        {t('retention', {dayCount: imageRetentionDays})}
      </Text>
    </VerificationLayout>
  );
}
