import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isOffline?: boolean;
};

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline = false,
}: ErrorStateProps) {
  const {t} = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={title ?? t('errorTitle')}
      message={message}>
      <Button icon="refresh" label={t('retry')} isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
