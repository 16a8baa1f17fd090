export type CustodyLinkState = 'confirmed' | 'pending' | 'broken';

export type CustodyNode = {
  party: 'seller' | 'carrier' | 'buyer';
  label: string;
  caption?: string;
  /** The state of the handover to this party. */
  state: CustodyLinkState;
  /** Marks a confirmed handover of a damaged parcel. */
  isDamaged?: boolean;
};
