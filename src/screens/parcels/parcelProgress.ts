import type {CustodyLinkState} from '../../components';
import {i18n} from '../../i18n';
import type {CustodyNode, ParcelSummary} from '../../services/generatedApi';
import type {Tone} from '../../theme';
import {getEventTitle} from '../parcelDetail/timeline/eventTitle';

const ROLES_BY_MODE = {
  carrier: ['seller', 'carrier', 'buyer'],
  self: ['seller', 'buyer'],
} as const;

/** Returns the custody chain as far as a card knows it: one node per party, without times. */
export function getCardChain(parcel: ParcelSummary): CustodyNode[] {
  const roles = ROLES_BY_MODE[parcel.mode];
  const holderIndex = roles.findIndex(role => parcel.custodyState === `with_${role}`);
  const isBroken = parcel.status === 'failed' || parcel.status === 'cancelled';
  const brokenIndex = parcel.noShowReason === 'buyer_absent' ? roles.length - 1 : holderIndex + 1;

  function getState(index: number): CustodyNode['state'] {
    if (index <= holderIndex) return 'confirmed';
    return isBroken && index === brokenIndex ? 'broken' : 'pending';
  }

  return roles.map((role, index) => ({role, state: getState(index), at: null, phoneMasked: null}));
}

/** Returns the `CustodyBar` props of a list card. A cancelled parcel's bar shows no fault. */
export function getCustodyBarProps(parcel: ParcelSummary): {
  states: CustodyLinkState[];
  tone: Tone;
} {
  const states = getCardChain(parcel).map(({state}) =>
    state === 'broken' && parcel.status === 'cancelled' ? 'pending' : state,
  );
  return {states, tone: getBarTone(parcel)};
}

function getBarTone({status, condition}: ParcelSummary): Tone {
  if (status === 'delivered') return condition === 'damaged' ? 'warning' : 'success';
  return status === 'cancelled' ? 'neutral' : 'accent';
}

/** Returns the attention reason of `parcel`, or else its last event. */
export function describeProgress(parcel: ParcelSummary): string {
  if (parcel.attentionReason) return i18n.t(`parcels:attention.${parcel.attentionReason}`);
  if (parcel.lastEventType === 'registered') return i18n.t(`parcels:waitingFor.${parcel.mode}`);
  return getEventTitle(parcel.lastEventType, parcel);
}
