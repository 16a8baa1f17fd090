import type {Language} from '../../lib/language.ts';

const en = {
  title: 'Proof of handover',
  formatIssued: (time: string) => `Issued ${time}, Tanzanian time`,
  formatPageNumber: (page: number, pageCount: number) => `Page ${page} of ${pageCount}`,
  scanToCheck: 'Scan to check this record',
  holder: {
    with_seller: 'No handover is confirmed. It was last recorded with the seller.',
    with_carrier: 'It was last confirmed with the carrier. The buyer has not confirmed receipt.',
    with_buyer: "Receipt was confirmed with the PIN sent to the buyer's phone.",
  },
  disputeOpen: 'A dispute about this parcel is under review.',
  formatDisputeOutcome: (outcome: string) => `A dispute was closed. Outcome: ${outcome}.`,
  registered: 'Registered',
  pinConfirmed: 'PIN confirmed',
  details: {
    title: 'Parcel details',
    contents: 'Contents',
    seller: 'Seller',
    buyer: 'Buyer',
    value: 'Declared value',
    destination: 'Destination',
    carrier: 'Carrier',
    selfCarry: 'Carried by the seller',
    office: 'Office',
    waybill: 'Waybill number',
    eta: 'Expected arrival',
  },
  guideTitle: 'How to read this record',
  guide: [
    "At each handover Kabidhi sends a 6-digit PIN by SMS to the receiver's phone. A handover is confirmed only when the seller enters that PIN. All times are recorded by Kabidhi.",
    "The phone numbers, contents, value, condition and photos are the seller's own entries. The QR code opens the current record, which shows any later event.",
    'Kabidhi records handovers. It does not hold money, carry parcels or insure them.',
  ],
  historyTitle: 'History, oldest first',
  facts: {
    formatPinRecipient: (phone: string) => `PIN sent to ${phone}`,
    formatSender: (phone: string) => `SMS from ${phone}`,
    formatPhone: (phone: string) => `Phone ${phone}`,
    formatAttempt: (attempt: number) => `Attempt ${attempt}`,
    formatResend: (resend: number) => `Resend ${resend}`,
    formatChange: (oldValue: string, newValue: string) => `From ${oldValue} to ${newValue}`,
    formatNewValue: (newValue: string) => `Set to ${newValue}`,
    formatPhotos: (positions: number[]) =>
      `${positions.length === 1 ? 'Photo' : 'Photos'} ${positions.join(', ')}`,
  },
  purposes: {pickup: 'Pickup', collection: 'Collection', carrier_change: 'New carrier'},
  openedBy: {seller: 'By the seller', buyer: 'By the buyer', carrier: 'By a carrier'},
  noShowReasons: {
    buyer_absent: 'The buyer did not come',
    carrier_absent: 'The carrier did not come',
    parcel_lost: 'The parcel was lost',
  },
  outcomes: {
    delivery_confirmed: 'Delivery confirmed',
    not_delivered: 'Not delivered',
    damaged_in_transit: 'Damaged in transit',
    settled: 'Settled between the parties',
    inconclusive: 'Not enough evidence',
  },
  photos: {
    title: 'Photos',
    hashNote:
      'Each SHA-256 is the fingerprint of the photo that Kabidhi stores. The copy here may be smaller.',
    camera: 'Taken with the camera',
    gallery: 'Chosen from the gallery',
    formatUploaded: (time: string) => `Uploaded ${time}`,
    missing: 'This photo is not available',
  },
  omissionNote: 'Emoji are left out, and […] stands for text that cannot be printed here.',
};

export type ProofTexts = typeof en;

const sw: ProofTexts = {
  title: 'Ushahidi wa makabidhiano',
  formatIssued: time => `Umetolewa ${time}, muda wa Tanzania`,
  formatPageNumber: (page, pageCount) => `Ukurasa ${page} kati ya ${pageCount}`,
  scanToCheck: 'Skani kuhakiki rekodi hii',
  holder: {
    with_seller: 'Hakuna makabidhiano yaliyothibitishwa. Mara ya mwisho ulikuwa kwa muuzaji.',
    with_carrier: 'Mara ya mwisho ulikuwa kwa msafirishaji. Mnunuzi hajathibitisha kuupokea.',
    with_buyer: 'Kupokelewa kumethibitishwa kwa namba iliyotumwa kwenye simu ya mnunuzi.',
  },
  disputeOpen: 'Mgogoro kuhusu mzigo huu unachunguzwa.',
  formatDisputeOutcome: outcome => `Mgogoro umefungwa. Uamuzi: ${outcome}.`,
  registered: 'Amesajili',
  pinConfirmed: 'Amethibitisha',
  details: {
    title: 'Maelezo ya mzigo',
    contents: 'Kilichomo',
    seller: 'Muuzaji',
    buyer: 'Mnunuzi',
    value: 'Thamani ya mzigo',
    destination: 'Unakokwenda',
    carrier: 'Msafirishaji',
    selfCarry: 'Muuzaji mwenyewe',
    office: 'Ofisi',
    waybill: 'Namba ya risiti',
    eta: 'Tarehe ya kufika',
  },
  guideTitle: 'Jinsi ya kusoma rekodi hii',
  guide: [
    'Katika kila makabidhiano Kabidhi hutuma namba ya uthibitisho ya tarakimu 6 kwa SMS kwenye simu ya mpokeaji. Makabidhiano huthibitishwa tu muuzaji anapoingiza namba hiyo. Muda wote hurekodiwa na Kabidhi.',
    'Namba za simu, kilichomo, thamani, hali ya mzigo na picha vimewekwa na muuzaji mwenyewe. Msimbo wa QR hufungua rekodi ya sasa, inayoonyesha pia matukio ya baadaye.',
    'Kabidhi hurekodi makabidhiano. Haishiki pesa, haisafirishi mizigo wala haitoi bima.',
  ],
  historyTitle: 'Historia, kuanzia mwanzo',
  facts: {
    formatPinRecipient: phone => `Namba ilitumwa kwa ${phone}`,
    formatSender: phone => `SMS kutoka ${phone}`,
    formatPhone: phone => `Simu ${phone}`,
    formatAttempt: attempt => `Jaribio la ${attempt}`,
    formatResend: resend => `Mara ya ${resend}`,
    formatChange: (oldValue, newValue) => `Kutoka ${oldValue} hadi ${newValue}`,
    formatNewValue: newValue => `Imewekwa ${newValue}`,
    formatPhotos: positions => `Picha ${positions.join(', ')}`,
  },
  purposes: {pickup: 'Msafirishaji', collection: 'Mnunuzi', carrier_change: 'Msafirishaji mpya'},
  openedBy: {seller: 'Na muuzaji', buyer: 'Na mnunuzi', carrier: 'Na msafirishaji'},
  noShowReasons: {
    buyer_absent: 'Mnunuzi hakufika',
    carrier_absent: 'Msafirishaji hakufika',
    parcel_lost: 'Mzigo umepotea',
  },
  outcomes: {
    delivery_confirmed: 'Imethibitika kuwa ulipokelewa',
    not_delivered: 'Haukufikishwa',
    damaged_in_transit: 'Uliharibika njiani',
    settled: 'Wahusika wameelewana',
    inconclusive: 'Ushahidi hautoshi',
  },
  photos: {
    title: 'Picha',
    hashNote:
      'Kila SHA-256 ni alama ya kipekee ya picha iliyohifadhiwa na Kabidhi. Nakala ya hapa inaweza kuwa ndogo zaidi.',
    camera: 'Imepigwa kwa kamera',
    gallery: 'Imechaguliwa kwenye simu',
    formatUploaded: time => `Imepakiwa ${time}`,
    missing: 'Picha hii haipatikani',
  },
  omissionNote:
    'Emoji zimeachwa, na […] inasimama badala ya maandishi yasiyoweza kuchapishwa hapa.',
};

export const proofTexts: Record<Language, ProofTexts> = {en, sw};
