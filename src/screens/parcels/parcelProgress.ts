import type {CustodyLinkState} from '../../components';
import {i18n} from '../../i18n';
import type {ParcelSummary} from '../../services/generatedApi';
import type {Tone} from '../../theme';
import {getEventTitle} from '../parcelDetail/timeline/eventTitle';

/** Returns the `CustodyBar` props of a list card: one segment per party. */
export function getCustodyBarProps(parcel: ParcelSummary): {
  states: CustodyLinkState[];
  tone: Tone;
} {
  const holders =
    parcel.mode === 'self'
      ? ['with_seller', 'with_buyer']
      : ['with_seller', 'with_carrier', 'with_buyer'];
  const holderIndex = holders.indexOf(parcel.custodyState);
  const brokenIndex = parcel.noShowReason === 'buyer_absent' ? holders.length - 1 : holderIndex + 1;
  const states = holders.map((_holder, index) => {
    if (index <= holderIndex) return 'confirmed';
    return parcel.status === 'failed' && index === brokenIndex ? 'broken' : 'pending';
  });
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
