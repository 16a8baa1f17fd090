import type {IconName} from '../../../components';
import type {EventType, ParcelEvent} from '../../../services/generatedApi';
import type {Tone} from '../../../theme';

export type EventAppearance = {icon: IconName; tone: Tone};

const APPEARANCES: Record<EventType, EventAppearance> = {
  registered: {icon: 'cube', tone: 'neutral'},
  pickup_confirmed: {icon: 'shield-checkmark', tone: 'success'},
  collection_confirmed: {icon: 'shield-checkmark', tone: 'success'},
  pin_wrong: {icon: 'close', tone: 'danger'},
  pin_resent: {icon: 'refresh', tone: 'neutral'},
  sms_failed: {icon: 'chatbubble-ellipses', tone: 'danger'},
  carrier_change_started: {icon: 'swap-horizontal', tone: 'accent'},
  carrier_change_abandoned: {icon: 'arrow-undo', tone: 'neutral'},
  carrier_changed: {icon: 'swap-horizontal', tone: 'neutral'},
  office_changed: {icon: 'business', tone: 'neutral'},
  eta_changed: {icon: 'calendar', tone: 'neutral'},
  buyer_phone_changed: {icon: 'call', tone: 'neutral'},
  cancel_requested: {icon: 'help', tone: 'warning'},
  cancel_confirmed: {icon: 'ban', tone: 'danger'},
  cancel_denied: {icon: 'chatbubble-ellipses', tone: 'warning'},
  cancel_expired: {icon: 'hourglass', tone: 'neutral'},
  no_show: {icon: 'alert', tone: 'danger'},
  dispute_opened: {icon: 'flag', tone: 'warning'},
  problem_reported: {icon: 'chatbubble-ellipses', tone: 'warning'},
  dispute_closed: {icon: 'checkmark-done', tone: 'accent'},
};

export function getEventAppearance({type, data}: ParcelEvent): EventAppearance {
  if (data.condition === 'damaged') return {icon: 'warning', tone: 'warning'};
  return APPEARANCES[data.isHandover ? 'pickup_confirmed' : type];
}
