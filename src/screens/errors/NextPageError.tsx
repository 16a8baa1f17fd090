import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';

/** The footer of a list whose next page has failed. */
export function NextPageError({message, onRetry}: {message: string; onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <Notice tone="warning" message={message}>
      <Button variant="secondary" isCompact label={t('retry')} onPress={onRetry} />
    </Notice>
  );
}
