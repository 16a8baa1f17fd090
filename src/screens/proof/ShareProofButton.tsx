import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import type {ParcelDetail} from '../../services/generatedApi';
import {ShareProofSheet} from './ShareProofSheet';

export function ShareProofButton({parcel}: {parcel: ParcelDetail}) {
  const {t} = useTranslation('detail');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t('action.share_proof')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareProofSheet parcel={parcel} onClose={() => setIsOpen(false)} />}
    </>
  );
}
