import type {DisplayEventType, DisplayStatus} from '../../modules/parcels/displayTypes.ts';
import type {IconName} from './Icon.tsx';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const statusAppearances: Record<DisplayStatus, Appearance> = {
  registered: {icon: 'time', tone: 'warning'},
  in_transit: {icon: 'bus', tone: 'accent'},
  delivered: {icon: 'checkmark-circle', tone: 'success'},
  delivered_damaged: {icon: 'warning', tone: 'warning'},
  cancelled: {icon: 'ban', tone: 'neutral'},
  failed: {icon: 'alert-circle', tone: 'danger'},
};

export const eventAppearances: Record<DisplayEventType, Appearance> = {
  registered: {icon: 'cube', tone: 'neutral'},
  pickup_confirmed: {icon: 'shield-checkmark', tone: 'success'},
  collection_confirmed: {icon: 'shield-checkmark', tone: 'success'},
  collection_damaged: {icon: 'warning', tone: 'warning'},
  pin_wrong: {icon: 'close', tone: 'danger'},
  pin_resent: {icon: 'refresh', tone: 'neutral'},
  sms_failed: {icon: 'chatbubble-ellipses', tone: 'warning'},
  carrier_change_started: {icon: 'swap-horizontal', tone: 'neutral'},
  carrier_change_abandoned: {icon: 'arrow-undo', tone: 'neutral'},
  carrier_changed: {icon: 'swap-horizontal', tone: 'accent'},
  office_changed: {icon: 'business', tone: 'neutral'},
  eta_changed: {icon: 'calendar', tone: 'neutral'},
  buyer_phone_changed: {icon: 'call', tone: 'warning'},
  cancel_requested: {icon: 'help', tone: 'warning'},
  cancel_confirmed: {icon: 'ban', tone: 'neutral'},
  cancel_denied: {icon: 'hand-left', tone: 'accent'},
  cancel_expired: {icon: 'time', tone: 'neutral'},
  no_show: {icon: 'alert', tone: 'danger'},
  dispute_opened: {icon: 'flag', tone: 'danger'},
  problem_reported: {icon: 'chatbubble-ellipses', tone: 'danger'},
  dispute_closed: {icon: 'checkmark-done', tone: 'neutral'},
};
