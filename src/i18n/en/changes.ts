export const changes = {
  current: 'Now: {{value}}',
  phonePlaceholder: '0712 345 678',
  unchanged: 'That is already set, so nothing changed',
  notNow: 'Not now',
  discard: {
    title: 'Discard what you typed?',
    message: 'The parcel stays as it was.',
    confirm: 'Discard',
    keepEditing: 'Keep editing',
  },
  counter: {
    title: 'Changes',
    shared: 'Carrier and office changes share this limit.',
    firstCarrier: 'Adding the first carrier uses no change.',
    firstOffice: 'Adding the first office uses no change.',
  },
  carrier: {
    field: "New carrier's phone",
    needsPin:
      "The parcel stays with its current carrier until you confirm the new carrier's PIN and photos. Only then does the change count.",
    saved: 'Carrier saved',
    started: "Now confirm the new carrier's PIN",
  },
  pendingCarrier: {
    title: 'Waiting for the new carrier',
    message: 'The current carrier holds the parcel until the new one confirms by PIN.',
    abandon: 'Abandon this change',
  },
  abandon: {
    title: 'Abandon this change?',
    message:
      'The parcel stays with its current carrier, and no change is used. A PIN sent to the new carrier stops working.',
  },
  office: {
    field: 'New office',
    placeholder: 'Where the buyer collects it',
    required: "Enter the office's name.",
    saved: 'Office saved',
  },
  eta: {
    field: 'Expected arrival',
    placeholder: 'Choose a date',
    required: 'Choose a date.',
    unlimited: 'You can edit the ETA as often as you need. Each edit shows in the history.',
    saved: 'ETA saved',
  },
  buyerPhone: {
    field: 'Correct number',
    onceTitle: 'You can do this only once',
    once: 'Both numbers get an SMS, and the public page shows that it changed. A PIN sent to the old number stops working.',
    saved: "Buyer's number saved",
  },
  cancel: {
    title: 'Ask the buyer to cancel?',
    message: 'Only the buyer can confirm a cancellation. We will ask {{phone}} by SMS.',
    yesTitle: 'If they say yes',
    yes: 'The parcel is cancelled for good.',
    yesInTransit: 'The parcel is cancelled for good, and we tell the carrier.',
    noTitle: 'If they say no',
    no: 'The delivery continues. The same happens after 48 hours with no answer.',
    confirm: 'Ask the buyer',
    sent: 'We are asking the buyer by SMS',
  },
  pendingCancel: {
    title: "Waiting for the buyer's answer",
    timeLeft: '{{duration}} left',
    timeUp: 'The time to answer has ended',
    message:
      'We asked {{phone}} by SMS whether to cancel. Unless they say yes, the delivery continues.',
  },
  noShow: {
    field: 'What happened',
    required: 'Choose what happened.',
    finalTitle: 'This is final',
    final: 'The parcel is marked Failed and can no longer be handed over.',
    confirm: 'Mark as failed',
    saved: 'No-show recorded',
    needsEta:
      'A no-show can be marked from the day after the ETA. Set the day this parcel should arrive.',
    availableFrom: 'You can mark a no-show from {{date}}',
  },
  delete: {
    title: 'Delete this parcel?',
    message: '{{code}} and its photos are removed for good. Its sticker and link stop working.',
    quotaTitle: 'It still counts toward your plan',
    quota: 'Deleting it does not give you another parcel to register.',
    keep: 'Keep parcel',
    deleted: '{{code}} deleted',
  },
};
