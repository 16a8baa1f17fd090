import type {Parcel, ParcelEvent} from '../../db/schema/parcels.ts';
import {maskPhone} from '../../lib/phone.ts';
import {isOpen} from './parcelRules.ts';

export const custodyStates = ['with_seller', 'with_carrier', 'with_buyer'] as const;
export const custodyRoles = ['seller', 'carrier', 'buyer'] as const;
export const linkStates = ['confirmed', 'pending', 'broken'] as const;

export type CustodyState = (typeof custodyStates)[number];

export interface CustodyNode {
  role: (typeof custodyRoles)[number];
  /** The state of the link that leads to this node. */
  state: (typeof linkStates)[number];
  at: string | null;
  phoneMasked: string | null;
}

type CustodyParcel = Pick<
  Parcel,
  | 'mode'
  | 'status'
  | 'noShowReason'
  | 'carrierPhone'
  | 'pendingCarrierPhone'
  | 'buyerPhone'
  | 'createdAt'
>;
type CustodyEvent = Pick<ParcelEvent, 'type' | 'at' | 'actorPhoneMasked' | 'data'>;

export function isCarrierHandover({type, data}: CustodyEvent): boolean {
  return type === 'pickup_confirmed' || (type === 'carrier_changed' && data.isHandover === true);
}

function createConfirmedNode(role: CustodyNode['role'], event: CustodyEvent): CustodyNode {
  return {
    role,
    state: 'confirmed',
    at: event.at.toISOString(),
    phoneMasked: event.actorPhoneMasked,
  };
}

function createPendingNode(role: CustodyNode['role'], phone: string | null): CustodyNode {
  return {role, state: 'pending', at: null, phoneMasked: phone ? maskPhone(phone) : null};
}

/** The last confirmed holder, also after a cancellation or a no-show. */
export function getCustodyState({
  status,
  pickedUpAt,
}: Pick<Parcel, 'status' | 'pickedUpAt'>): CustodyState {
  if (status === 'delivered') return 'with_buyer';
  return pickedUpAt ? 'with_carrier' : 'with_seller';
}

/** The seller, each carrier in order, and the buyer. */
export function buildCustodyChain(parcel: CustodyParcel, events: CustodyEvent[]): CustodyNode[] {
  const seller: CustodyNode = {
    role: 'seller',
    state: 'confirmed',
    at: parcel.createdAt.toISOString(),
    phoneMasked: null,
  };

  const carriers = events
    .filter(isCarrierHandover)
    .map(event => createConfirmedNode('carrier', event));
  if (parcel.mode === 'carrier' && carriers.length === 0)
    carriers.push(createPendingNode('carrier', parcel.carrierPhone));
  if (parcel.pendingCarrierPhone)
    carriers.push(createPendingNode('carrier', parcel.pendingCarrierPhone));

  const collection = events.find(({type}) => type === 'collection_confirmed');
  const buyer = collection
    ? createConfirmedNode('buyer', collection)
    : createPendingNode('buyer', parcel.buyerPhone);

  const chain = [seller, ...carriers, buyer];
  if (isOpen(parcel)) return chain;
  const brokenNode =
    parcel.noShowReason === 'buyer_absent' ? buyer : chain.find(({state}) => state === 'pending');
  return chain.map(node => (node === brokenNode ? {...node, state: 'broken'} : node));
}
