import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../../components';

export function ParcelNotFound({onShowList}: {onShowList: () => void}) {
  const {t} = useTranslation('detail');
  return (
    <EmptyState illustration="search" title={t('notFound.title')} message={t('notFound.message')}>
      <Button label={t('notFound.action')} onPress={onShowList} />
    </EmptyState>
  );
}
