export const publicEnglish = {
  languageName: 'English',
  footer: {
    disclaimer: 'Kabidhi records handovers. It does not hold money, carry parcels or insure them.',
    lookup: 'Check a parcel',
    privacy: 'Privacy',
  },
  home: {
    title: 'Proof of every handover',
    introduction:
      'Kabidhi records who held a parcel on its way across Tanzania. Enter its code to see each handover.',
    stepsTitle: 'How it works',
    photosCaption: 'Photos',
    pinCaption: 'PIN by SMS',
    steps: {
      register: {
        title: 'The seller registers it',
        body: 'The goods are photographed in the Kabidhi app, and the parcel gets its code.',
      },
      pickup: {
        title: 'The carrier confirms pickup',
        body: 'The carrier gets a PIN by SMS and shows it to the seller. Any phone will do.',
      },
      collection: {
        title: 'The buyer confirms delivery',
        body: 'The buyer gets a PIN by SMS, and gives it only after receiving and checking the parcel.',
      },
    },
  },
  lookup: {
    label: 'Parcel code',
    hint: 'It is on the sticker and in your SMS.',
    submit: 'Check parcel',
    notFoundTitle: 'Parcel not found',
    notFoundBody: 'If the code is right, ask the seller for the link to your parcel.',
    errors: {
      empty: 'Enter the parcel code.',
      tooShort: 'This code is too short. A code has 7 characters, like MWZ-7K4Q.',
      tooLong: 'This code is too long. A code has 7 characters, like MWZ-7K4Q.',
      malformed:
        'A code has 3 letters, then 4 characters that never include A, E, I, O, U, 0 or 1.',
      unknown: 'No parcel has this code. Check each character.',
    },
  },
  parcel: {
    formatDestination: (city: string) => `To ${city}`,
    notHandedOver: 'This parcel has not been handed over yet.',
    pickedUp: 'The carrier confirmed pickup by SMS PIN.',
    oneHandover: 'The buyer confirmed the handover by SMS PIN.',
    twoHandovers: 'Both handovers were confirmed by SMS PIN.',
    allHandovers: 'Every handover was confirmed by SMS PIN.',
    lastWithSeller: 'It was last recorded with the seller.',
    lastWithCarrier: 'It was last confirmed with the carrier.',
    history: 'History',
    timeZone: 'Tanzanian time',
    formatWrongPinCount: (count: number) => `${count} wrong PINs`,
    deletedSeller: 'The seller has closed their account.',
    disputeOpen: 'A dispute about this parcel is under review.',
    releasedPhotos: 'Photos released for the dispute',
    releasedPhotosBody: 'A Kabidhi reviewer made these public until the dispute is closed.',
    formatPhotoLabel: (position: number) => `Released photo ${position}`,
    problemTitle: 'A problem with this parcel?',
    problemInstruction: 'If you are its buyer or carrier, text',
    problemKeyword: 'PROBLEM',
    formatProblemRecipient: (replyNumber: string) =>
      `and what happened to ${replyNumber}, from the phone that got our SMS.`,
    writeSms: 'Write the SMS',
  },
  seller: {
    formatMemberSince: (month: string) => `Member since ${month}`,
    formatDeliveries: (count: number): string =>
      count === 1 ? 'Confirmed delivery' : 'Confirmed deliveries',
    formatBuyers: (count: number): string => (count === 1 ? 'Buyer' : 'Different buyers'),
    countsExplanation:
      'A delivery counts when the buyer confirms it with a PIN sent by SMS. Buyers are counted by phone number.',
    badgesTitle: 'What the badges mean',
    formatTrustedMeaning: (deliveryCount: number, damagedPercent: number) =>
      `At least ${deliveryCount} confirmed deliveries, with no more than ${damagedPercent}% damaged.`,
    verifiedMeaning:
      "A Kabidhi reviewer checked the seller's national ID number, selfie and business licence.",
    hasBadge: 'This seller has it',
    lacksBadge: 'This seller does not have it',
    imageDescription: 'The Kabidhi custody chain: seller, carrier and buyer',
  },
  errors: {
    sellerNotFound: {
      title: 'Seller not found',
      body: 'No seller has this link. They may have changed their name or closed their account, so ask them for a new link.',
    },
    pageNotFound: {
      title: 'Page not found',
      body: 'The link may be incomplete. You can still find a parcel by its code.',
    },
    rateLimited: {
      title: 'Too many lookups',
      formatBody: (minuteCount: number) =>
        `Many codes that do not exist were tried from your network. Try again in ${minuteCount} min.`,
    },
    serverError: {
      title: 'Something went wrong',
      body: 'We could not load this page. Your parcel record is not affected. Try again in a moment.',
    },
    retry: 'Try again',
  },
};
