import {View} from 'react-native';
import {Icon, Text} from '../../../components';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {TONES} from '../../../theme';
import {PAYMENT_STAGE_STYLES, type PaymentStage} from '../../plan/paymentStage';

const ICONS = {
  prompt: 'phone-portrait-outline',
  unanswered: 'hourglass-outline',
  paid: 'checkmark',
  failed: 'close',
} as const;

type StageHeadingProps = {stage: PaymentStage; title: string; message: string};

export function StageHeading({stage, title, message}: StageHeadingProps) {
  const {tone} = PAYMENT_STAGE_STYLES[stage];
  useAnnouncement(title);
  return (
    <View className="items-center gap-2 px-2 pb-2 pt-3">
      <View className={`mb-2 rounded-full p-4 ${TONES[tone].tintClass}`}>
        <View
          className={`h-20 w-20 items-center justify-center rounded-full ${TONES[tone].fillClass}`}>
          <Icon name={ICONS[stage]} size={44} color="on-fill" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
