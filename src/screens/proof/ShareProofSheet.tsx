import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BottomSheet,
  Button,
  Card,
  IconBox,
  Notice,
  RadioRow,
  SectionLabel,
  Text,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLanguage} from '../../hooks/useLanguage';
import {LANGUAGES} from '../../i18n';
import type {ParcelDetail} from '../../services/generatedApi';
import {ErrorNotice} from '../errors/ErrorNotice';
import {useProofShare} from './useProofShare';

type ShareProofSheetProps = {parcel: ParcelDetail; onClose: () => void};

function DocumentCard({events}: Pick<ParcelDetail, 'events'>) {
  const {t} = useTranslation(['proof', 'common']);
  const photoCount = events.flatMap(event => event.photoKeys).length;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBox icon="document-text" />
        <View className="flex-1">
          <Text weight="bold">{t('documentTitle')}</Text>
          <Text variant="caption">
            {t('eventCount', {count: events.length})} ·{' '}
            {t('common:photoCount', {count: photoCount})}
          </Text>
        </View>
      </View>
      <Text variant="caption">{t('explanation')}</Text>
    </Card>
  );
}

export function ShareProofSheet({parcel, onClose}: ShareProofSheetProps) {
  const {t} = useTranslation(['proof', 'detail', 'account']);
  const isOnline = useIsOnline();
  const [language, setLanguage] = useState(useLanguage().language);
  const {shareProof, isDownloading, downloadError} = useProofShare(parcel, onClose);

  return (
    <BottomSheet
      title={t('detail:action.share_proof')}
      subtitle={parcel.code}
      onClose={onClose}
      footer={
        <>
          {isOnline ? (
            <ErrorNotice error={downloadError} />
          ) : (
            <Notice tone="warning" icon="cloud-offline" message={t('offline')} />
          )}
          <Button
            icon="share-social-outline"
            label={t(isDownloading ? 'preparing' : 'share')}
            isLoading={isDownloading}
            isDisabled={!isOnline}
            onPress={() => shareProof(language)}
          />
        </>
      }>
      <View role="radiogroup" aria-label={t('language')} className="gap-2">
        <SectionLabel label={t('language')} />
        {LANGUAGES.map(option => (
          <RadioRow
            key={option}
            title={t(`account:languageName.${option}`)}
            isSelected={option === language}
            isDisabled={isDownloading}
            onPress={() => setLanguage(option)}
          />
        ))}
      </View>
      <DocumentCard events={parcel.events} />
    </BottomSheet>
  );
}
