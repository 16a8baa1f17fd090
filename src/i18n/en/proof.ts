export const proof = {
  documentTitle: 'Proof of handover (PDF)',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  explanation:
    'For a buyer, a bus office or the police. It includes your photos and notes. Phone numbers are partly hidden.',
  language: 'Language of the PDF',
  share: 'Share PDF',
  preparing: 'Preparing the PDF…',
  offline: 'The proof is made from the latest record, so it needs a connection.',
  shareFailed: "The PDF couldn't be shared. Try again.",
};
