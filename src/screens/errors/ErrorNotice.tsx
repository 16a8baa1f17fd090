import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {useDescribeError} from '../../services/apiErrors';

type ErrorNoticeProps = {
  /** Nothing is rendered while it is undefined. */
  error: unknown;
  onRetry?: () => void;
};

/** A failed request's message, with the button of its recovery action. */
export function ErrorNotice({error, onRetry}: ErrorNoticeProps) {
  const {t} = useTranslation(['common', 'errors']);
  const navigation = useNavigation();
  const describeError = useDescribeError();
  if (!error) return null;

  const {message, recovery} = describeError(error);
  return (
    <Notice tone="danger" message={message}>
      {recovery === 'retry' && onRetry && (
        <Button isCompact variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
      )}
      {recovery === 'upgrade' && (
        <Button
          isCompact
          variant="secondary"
          label={t('errors:seePlans')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Plan'}, {pop: true})}
        />
      )}
    </Notice>
  );
}
