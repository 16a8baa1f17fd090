import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button, Card, IconBox, Text, type IconName, useAnnouncement} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useColors, type Tone} from '../../../theme';
import {formatDuration} from '../../../utils/duration';
import {formatPhone, keepPhonesUnbroken} from '../../../utils/phone';
import {ErrorNotice} from '../../errors/ErrorNotice';
import type {ChallengeControl} from '../useChallenge';
import type {ChallengePhase, ChallengeStatus} from '../useChallengeStatus';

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
  const isOnline = useIsOnline();
  const {phase, needsPin, expiresInSeconds, nextSendInSeconds} = status;
  const {challenge, sendError} = control;
  const phone = keepPhonesUnbroken(formatPhone(recipientPhone));
  const isResent = phase === 'sent' && Boolean(challenge?.resendCount);
  const title = t(isResent ? 'status.resent' : `status.${phase}`, {phone});
  useAnnouncement(title);

  function getSubtitle(): string {
    if (phase === 'sent') return t('expiresIn', {duration: formatDuration(expiresInSeconds)});
    if (phase !== 'locked' && phase !== 'expired') return t(`statusDetail.${phase}`, {phone});
    const count = challenge?.resendsLeft ?? 0;
    const nextStep = count > 0 ? t('resendsLeft', {count}) : t('noResendsLeft');
    return `${t(`statusDetail.${phase}`)} ${nextStep}`;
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

  // A refusal with a delay disappears when that delay ends.
  const isErrorOver = sendError?.retryAfterSeconds !== undefined && nextSendInSeconds === 0;
  const visibleError =
    isOnline && sendError && !isErrorOver
      ? {...sendError, retryAfterSeconds: nextSendInSeconds}
      : undefined;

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
          </View>
        </View>
        {phase === 'sending' && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Card>
      <ErrorNotice error={visibleError} />
    </View>
  );
}
