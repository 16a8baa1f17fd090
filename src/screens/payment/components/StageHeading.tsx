import {StatusHeading} from '../../../components';
import {PAYMENT_STAGE_STYLES, type PaymentStage} from '../../plan/paymentStage';

const ICONS = {
  prompt: 'phone-portrait-outline',
  unanswered: 'hourglass-outline',
  paid: 'checkmark',
  failed: 'close',
} as const;

type StageHeadingProps = {stage: PaymentStage; title: string; message: string};

export function StageHeading({stage, ...texts}: StageHeadingProps) {
  return <StatusHeading icon={ICONS[stage]} tone={PAYMENT_STAGE_STYLES[stage].tone} {...texts} />;
}
