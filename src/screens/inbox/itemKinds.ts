import type {IconName} from '../../components';
import type {InboxItem, NotificationKind} from '../../services/generatedApi';
import type {Tone} from '../../theme';

interface ItemKind {
  icon: IconName;
  tone: Tone;
  /** A path of navigation/linking.ts. Without one, the item opens its parcel. */
  path?: string;
}

export const ITEM_KINDS: Record<NotificationKind, ItemKind> = {
  cancel_confirmed: {icon: 'ban', tone: 'neutral'},
  cancel_denied: {icon: 'chatbubble-ellipses', tone: 'warning'},
  cancel_expired: {icon: 'hourglass', tone: 'warning'},
  pin_expired: {icon: 'timer', tone: 'danger'},
  sms_failed: {icon: 'alert-circle', tone: 'danger'},
  dispute_opened: {icon: 'flag', tone: 'warning'},
  dispute_closed: {icon: 'checkmark-done', tone: 'accent'},
  quota_warning: {icon: 'speedometer', tone: 'neutral', path: '/plan'},
  quota_reached: {icon: 'speedometer', tone: 'warning', path: '/plan'},
  plan_activated: {icon: 'wallet', tone: 'accent', path: '/plan'},
  plan_expiring: {icon: 'calendar', tone: 'warning', path: '/plan'},
  plan_expired: {icon: 'wallet', tone: 'neutral', path: '/plan'},
  payment_failed: {icon: 'card', tone: 'danger', path: '/plan'},
  trusted_earned: {icon: 'ribbon', tone: 'success', path: '/account'},
  verification_approved: {icon: 'id-card', tone: 'success', path: '/account/verification'},
  verification_rejected: {icon: 'id-card', tone: 'danger', path: '/account/verification'},
};

/** False for a kind that the server gained after this version of the app. */
export function isKnownItem({kind}: InboxItem): boolean {
  return kind in ITEM_KINDS;
}

export function getTargetPath({kind, targetParcelId}: InboxItem): string {
  return ITEM_KINDS[kind].path ?? `/parcels/${targetParcelId}`;
}
