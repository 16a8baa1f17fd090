export const disputes = {
  explanation:
    'A Kabidhi reviewer checks the history and photos, and may show a photo on the public page. Kabidhi does not refund or insure parcels.',
  reason: 'What went wrong?',
  reasonPlaceholder: 'The office says it never arrived…',
  reasonRequired: 'Tell the reviewer what went wrong.',
  submit: 'Open dispute',
  opened: 'Dispute opened. The outcome will come to your inbox.',
  card: {
    title: 'Dispute in review',
    openedBy: {
      seller: 'Opened by you',
      buyer: 'Opened by the buyer',
      carrier: 'Opened by the carrier',
    },
    message:
      'A Kabidhi reviewer is checking the history and photos. The outcome will come to your inbox.',
  },
};
