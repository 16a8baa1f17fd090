import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ListRow} from '../../../components';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useSingleFlight} from '../../../hooks/useSingleFlight';
import {endSession} from '../../../services/authApi';

export function SignOutRow() {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSingleFlight(() => dispatch(endSession()));
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.action')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
