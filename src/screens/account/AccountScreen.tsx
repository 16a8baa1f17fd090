import {useTranslation} from 'react-i18next';
import {
  BarHeader,
  Card,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  SectionLabel,
  Text,
} from '../../components';
import {useLanguage} from '../../hooks/useLanguage';
import {useOpenPrivacyNotice} from '../../hooks/useOpenPrivacyNotice';
import type {StackScreenProps} from '../../navigation/types';
import type {VerificationState} from '../../services/generatedApi';
import {useGetSellerQuery, useUpdateSellerMutation} from '../../services/sellersApi';
import type {Tone} from '../../theme';
import {formatPhone} from '../../utils/phone';
import {PublicLink} from '../profile/components/PublicLink';
import {SellerIdentity} from '../profile/components/SellerIdentity';
import {TrustedProgressCard} from '../profile/components/TrustedProgressCard';
import {LanguageRow} from './components/LanguageRow';
import {SignOutRow} from './components/SignOutRow';

const VERIFICATION_TONES: Record<VerificationState, Tone> = {
  none: 'accent',
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
};

export function AccountScreen({navigation}: StackScreenProps<'Account'>) {
  const {t} = useTranslation('account');
  const {data: seller} = useGetSellerQuery();
  const [updateSeller] = useUpdateSellerMutation();
  const {language, setLanguage} = useLanguage();
  const openPrivacyNotice = useOpenPrivacyNotice();
  if (!seller) return null;

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('profile.editTitle')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );

  return (
    <Screen
      header={<BarHeader title={t('title')} onBack={navigation.goBack} trailing={editButton} />}>
      <Card className="gap-4">
        <SellerIdentity seller={seller} />
        {seller.publicUrl ? <PublicLink url={seller.publicUrl} /> : null}
      </Card>
      <TrustedProgressCard />

      <SectionLabel label={t('sections.business')} className="mt-2 px-1" />
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          tone={VERIFICATION_TONES[seller.verification]}
          title={t('verification.title')}
          subtitle={t(`verification.${seller.verification}`)}
          onPress={() => navigation.navigate('Verification')}
        />
        <ListRow
          icon="download-outline"
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="key-outline"
          title={t('apiKeys.title')}
          subtitle={t('apiKeys.subtitle')}
          onPress={() => navigation.navigate('ApiKeys')}
        />
      </RowGroup>

      <SectionLabel label={t('sections.settings')} className="mt-2 px-1" />
      <RowGroup>
        <LanguageRow
          icon="language"
          title={t('appLanguage.title')}
          value={language}
          onSave={setLanguage}
        />
        <LanguageRow
          icon="chatbubble-ellipses-outline"
          title={t('smsLanguage.title')}
          description={t('smsLanguage.subtitle')}
          value={seller.smsLanguage}
          onSave={smsLanguage => updateSeller({sellerChanges: {smsLanguage}}).unwrap()}
        />
        <ListRow icon="shield-checkmark-outline" title={t('privacy')} onPress={openPrivacyNotice} />
      </RowGroup>

      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" className="text-center">
        {t('signedInAs', {phone: formatPhone(seller.phone)})}
      </Text>
    </Screen>
  );
}
