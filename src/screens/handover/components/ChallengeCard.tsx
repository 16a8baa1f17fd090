import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button, Card, IconBox, Text, type IconName, useAnnouncement} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useDescribeError} from '../../../services/apiErrors';
import {useColors, type Tone} from '../../../theme';
import {formatDuration} from '../../../utils/duration';
import {formatPhone, keepPhonesUnbroken} from '../../../utils/phone';
import {ErrorNotice} from '../../errors/ErrorNotice';
import type {ChallengeControl} from '../useChallenge';
import type {ChallengePhase, ChallengeStatus} from '../useChallengeStatus';
import {UpgradeLink} from './UpgradeLink';

const APPEARANCES: Record<ChallengePhase, {icon: IconName; tone: Tone}> = {
  offline: {icon: 'cloud-offline', tone: 'neutral'},
  sending: {icon: 'chatbubble-ellipses', tone: 'accent'},
  sent: {icon: 'chatbubble-ellipses', tone: 'success'},
  unsent: {icon: 'alert-circle', tone: 'danger'},
  limited: {icon: 'speedometer', tone: 'warning'},
  failed: {icon: 'alert-circle', tone: 'danger'},
  locked: {icon: 'lock-closed', tone: 'danger'},
  expired: {icon: 'timer', tone: 'warning'},
};

type ChallengeCardProps = {
  recipientPhone: string;
  control: ChallengeControl;
  status: ChallengeStatus;
  isResendDisabled: boolean;
  onResend: () => void;
};

export function ChallengeCard(props: ChallengeCardProps) {
  const {recipientPhone, control, status, isResendDisabled, onResend} = props;
  const {t} = useTranslation('handover');
  const colors = useColors();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const {phase, needsPin, expiresInSeconds, nextSendInSeconds} = status;
  const {challenge, sendError} = control;
  const phone = keepPhonesUnbroken(formatPhone(recipientPhone));
  const isResent = phase === 'sent' && Boolean(challenge?.resendCount);
  const title = t(isResent ? 'status.resent' : `status.${phase}`, {phone});
  useAnnouncement(title);

  function describeNextSend(): string {
    const count = challenge?.resendsLeft ?? 0;
    const duration = formatDuration(nextSendInSeconds);
    if (nextSendInSeconds > 0) return t(count > 0 ? 'resendWait' : 'restartWait', {duration});
    return count > 0 ? t('resendsLeft', {count}) : t('restartReady');
  }

  function getSubtitle(): string {
    const duration = formatDuration(phase === 'sent' ? expiresInSeconds : nextSendInSeconds);
    if (phase === 'unsent') return describeError(sendError).message;
    if (phase === 'limited' && nextSendInSeconds === 0) return t('restartReady');
    const detail = t(`statusDetail.${phase}`, {phone, duration});
    return phase === 'locked' || phase === 'expired' ? `${detail} ${describeNextSend()}` : detail;
  }

  function renderResend() {
    if (!challenge?.resendsLeft) return <Text variant="caption">{t('lastPin')}</Text>;
    if (nextSendInSeconds > 0) {
      return (
        <Text variant="caption">
          {t('resendIn', {duration: formatDuration(nextSendInSeconds)})}
        </Text>
      );
    }
    return (
      <Button
        variant="text"
        label={t('resend')}
        className="-my-3"
        isDisabled={!isOnline || isResendDisabled}
        onPress={onResend}
      />
    );
  }

  // Without a challenge, the card itself shows the error. One with a delay ends with that delay.
  const isErrorOver = sendError?.retryAfterSeconds !== undefined && nextSendInSeconds === 0;
  const resendError = challenge && isOnline && !isErrorOver ? sendError : undefined;

  return (
    <View className="gap-2">
      <Card className="flex-row items-center gap-3">
        <IconBox {...APPEARANCES[phase]} />
        <View className="flex-1">
          <Text role={needsPin ? 'alert' : undefined} weight="bold">
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption" className="shrink">
              {getSubtitle()}
            </Text>
            {phase === 'sent' && renderResend()}
            {phase === 'limited' && <UpgradeLink />}
          </View>
        </View>
        {phase === 'sending' && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Card>
      <ErrorNotice error={resendError} />
    </View>
  );
}
