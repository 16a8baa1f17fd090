import type {EventType, Parcel, ParcelEvent, ParcelStatus} from '../../db/schema/parcels.ts';
import {ApiError, type ErrorCode} from '../../errors.ts';
import {addSeconds, DAY_SECONDS, toLocalDate} from '../../lib/time.ts';

export const MAX_CHANGE_COUNT = 3;
const MAX_CANCEL_REQUESTS_PER_DAY = 3;

export const openStatuses: ParcelStatus[] = ['registered', 'in_transit'];

export const parcelActions = [
  'confirm_pickup',
  'confirm_carrier_change',
  'confirm_collection',
  'change_carrier',
  'abandon_carrier_change',
  'change_office',
  'change_eta',
  'change_buyer_phone',
  'request_cancel',
  'mark_no_show',
  'share_proof',
  'open_dispute',
  'delete',
] as const;
export type ParcelAction = (typeof parcelActions)[number];

export interface ParcelState {
  parcel: Parcel;
  /** Oldest first. */
  events: ParcelEvent[];
  now: Date;
}

export function isOpen({status}: Pick<Parcel, 'status'>): boolean {
  return openStatuses.includes(status);
}

export function hasOpenCancelRequest(
  {cancelRequestExpiresAt}: Pick<Parcel, 'cancelRequestExpiresAt'>,
  now: Date,
): boolean {
  return cancelRequestExpiresAt !== null && cancelRequestExpiresAt > now;
}

export function hasOpenDispute(events: Pick<ParcelEvent, 'type'>[]): boolean {
  return events.findLast(({type}) => type.startsWith('dispute_'))?.type === 'dispute_opened';
}

function hasEvent(events: ParcelEvent[], ...types: EventType[]): boolean {
  return events.some(({type}) => types.includes(type));
}

/** Filling a blank is not a change, so it is allowed at the limit. */
function checkChangeLimit(parcel: Parcel, currentValue: string | null): ErrorCode | null {
  return currentValue !== null && parcel.changeCount >= MAX_CHANGE_COUNT
    ? 'change_limit_reached'
    : null;
}

interface ActionRule {
  /** False when the action has no meaning for the parcel's status or mode. */
  appliesTo(parcel: Parcel): boolean;
  /** The reason that an applicable action is refused at present. */
  getRefusal?(state: ParcelState): ErrorCode | null;
}

const actionRules: Record<ParcelAction, ActionRule> = {
  confirm_pickup: {
    appliesTo: ({mode, status}) => mode === 'carrier' && status === 'registered',
  },
  confirm_carrier_change: {
    appliesTo: parcel => parcel.pendingCarrierPhone !== null,
    getRefusal: ({parcel}) => checkChangeLimit(parcel, parcel.carrierPhone),
  },
  confirm_collection: {
    appliesTo: ({mode, status}) => status === (mode === 'self' ? 'registered' : 'in_transit'),
  },
  change_carrier: {
    appliesTo: parcel => isOpen(parcel) && parcel.mode === 'carrier',
    getRefusal: ({parcel}) =>
      parcel.pendingCarrierPhone
        ? 'carrier_change_pending'
        : checkChangeLimit(parcel, parcel.carrierPhone),
  },
  abandon_carrier_change: {
    appliesTo: parcel => parcel.pendingCarrierPhone !== null,
  },
  change_office: {
    appliesTo: parcel => isOpen(parcel) && parcel.mode === 'carrier',
    getRefusal: ({parcel}) => checkChangeLimit(parcel, parcel.office),
  },
  change_eta: {appliesTo: isOpen},
  change_buyer_phone: {
    appliesTo: isOpen,
    getRefusal: ({parcel, events}) => {
      if (parcel.previousBuyerPhone) return 'buyer_phone_already_changed';
      return hasEvent(events, 'cancel_requested', 'dispute_opened') ? 'buyer_phone_locked' : null;
    },
  },
  request_cancel: {
    appliesTo: isOpen,
    getRefusal: ({parcel, events, now}) => {
      if (hasOpenCancelRequest(parcel, now)) return 'cancel_request_open';
      const windowStart = addSeconds(now, -DAY_SECONDS);
      const requests = events.filter(
        ({type, at}) => type === 'cancel_requested' && at > windowStart,
      );
      return requests.length >= MAX_CANCEL_REQUESTS_PER_DAY ? 'cancel_limit_reached' : null;
    },
  },
  mark_no_show: {
    appliesTo: isOpen,
    getRefusal: ({parcel, now}) => {
      if (!parcel.etaDate) return 'eta_required';
      return toLocalDate(now) > parcel.etaDate ? null : 'no_show_too_early';
    },
  },
  share_proof: {appliesTo: () => true},
  open_dispute: {
    appliesTo: () => true,
    getRefusal: ({events}) => (hasOpenDispute(events) ? 'dispute_open' : null),
  },
  delete: {
    appliesTo: ({status}) => status === 'registered',
    getRefusal: ({parcel, events, now}) => {
      if (hasOpenDispute(events)) return 'dispute_open';
      return hasOpenCancelRequest(parcel, now) ? 'cancel_request_open' : null;
    },
  },
};

export function assertActionAllowed(action: ParcelAction, state: ParcelState): void {
  const rule = actionRules[action];
  const refusal = rule.appliesTo(state.parcel) ? rule.getRefusal?.(state) : 'action_not_available';
  if (refusal) throw new ApiError(refusal);
}

export function listActions(state: ParcelState) {
  const availableActions: ParcelAction[] = [];
  const blockedActions: {action: ParcelAction; reason: ErrorCode}[] = [];
  for (const action of parcelActions) {
    const rule = actionRules[action];
    if (!rule.appliesTo(state.parcel)) continue;
    const reason = rule.getRefusal?.(state);
    if (reason) blockedActions.push({action, reason});
    else availableActions.push(action);
  }
  return {availableActions, blockedActions};
}
